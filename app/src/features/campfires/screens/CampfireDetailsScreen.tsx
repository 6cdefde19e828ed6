import type { ReactElement } from 'react';

import type { ScreenProps } from '@/lib/routes';

import { CampfireFrame } from '../components/CampfireFrame';
import { Details } from '../components/Details';

export function CampfireDetailsScreen({
  route,
  navigation,
}: ScreenProps<'CampfireDetails'>): ReactElement {
  return (
    <CampfireFrame scroll campfireId={route.params.campfireId}>
      {(campfire) => (
        <Details
          campfire={campfire}
          onGone={() => navigation.popTo('Tabs', { screen: 'Campfires' })}
        />
      )}
    </CampfireFrame>
  );
}
