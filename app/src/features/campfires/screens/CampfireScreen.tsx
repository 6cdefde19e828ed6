import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/lib/routes';

import { CampfireFrame } from '../components/CampfireFrame';
import { Conversation } from '../components/Conversation';
import { useRefresh } from '../hooks/useRefresh';

export function CampfireScreen({ route, navigation }: ScreenProps<'Campfire'>): ReactElement {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  const actions = (
    <>
      <IconButton
        icon="refresh-outline"
        label={t('campfires.refresh')}
        onPress={onRefresh}
        disabled={refreshing}
        testID="refresh-feed"
      />
      <IconButton
        icon="people-outline"
        label={t('campfires.details')}
        onPress={() => navigation.navigate('CampfireDetails', route.params)}
        testID="campfire-details"
      />
    </>
  );
  return (
    <CampfireFrame campfireId={route.params.campfireId} actions={actions}>
      {(campfire) => <Conversation key={campfire.id} campfire={campfire} />}
    </CampfireFrame>
  );
}
