import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/lib/routes';

import { CampfireFrame } from '../components/CampfireFrame';
import { Details } from '../components/Details';

export function CampfireDetailsScreen({
  route,
  navigation,
}: ScreenProps<'CampfireDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CampfireFrame scroll title={t('campfires.details')} campfireId={route.params.campfireId}>
      {(campfire) => (
        <Details
          campfire={campfire}
          onGone={() => navigation.popTo('Tabs', { screen: 'Campfires' })}
        />
      )}
    </CampfireFrame>
  );
}
