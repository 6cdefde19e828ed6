/** A screen opened by its address has no history, so Back is given the way that leads to it. */

import type { NavigationState, PartialState } from '@react-navigation/native';

import type { RootStackParams, TabParams } from '@/lib/routes';

type State = PartialState<NavigationState>;
type Name = keyof RootStackParams;

const ways: Partial<Record<Name, { tab: keyof TabParams; through?: Name }>> = {
  Campfire: { tab: 'Campfires' },
  CampfireDetails: { tab: 'Campfires', through: 'Campfire' },
  AddToCampfire: { tab: 'Photos', through: 'Photo' },
  AiConsent: { tab: 'Settings' },
  DeleteAccount: { tab: 'Settings' },
};

export function withScreensBehind(state: State | undefined): State | undefined {
  const opened = state?.routes.at(-1);
  const way = opened && ways[opened.name as Name];
  if (!way) return state;
  const tabs = { name: 'Tabs', state: { routes: [{ name: way.tab }] } };
  const between = way.through ? [{ name: way.through, params: opened.params }] : [];
  return { routes: [tabs, ...between, opened] };
}
