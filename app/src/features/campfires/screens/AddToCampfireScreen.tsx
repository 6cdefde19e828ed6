import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/lib/routes';

import { CampfireList } from '../components/CampfireList';
import { changeDraft } from '../store/drafts';

export function AddToCampfireScreen({
  route,
  navigation,
}: ScreenProps<'AddToCampfire'>): ReactElement {
  const { t } = useTranslation();

  function compose(campfireId: string): void {
    changeDraft({ campfireId }, { photoId: route.params.photoId });
    navigation.replace('Campfire', { campfireId });
  }

  return (
    <Screen header={<Header title={t('campfires.addPhoto')} onBack={navigation.goBack} />}>
      <CampfireList
        onlyLit
        heading={<Text tone="secondary">{t('campfires.addPhotoHint')}</Text>}
        onOpen={compose}
      />
    </Screen>
  );
}
