import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '@/components/Headline';
import { Screen } from '@/components/Screen';

import { refreshCampfires } from '../api/queries';
import { CampfireList } from '../components/CampfireList';

const refresh = (): void => void refreshCampfires();

export function CampfiresScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useFocusEffect(refresh);
  return (
    <Screen>
      <CampfireList
        heading={<Headline lead={t('campfires.lead')} accent={t('campfires.accent')} />}
        onOpen={(campfireId) => navigation.navigate('Campfire', { campfireId })}
      />
    </Screen>
  );
}
