/** What campfires know that lower features need before they delete something. */

import type { CampfireStake } from '@family/core/contract';

import { queryClient } from './query-client';

export const stakeKey = ['campfires', 'stake'];

/** As last heard from the server, so it also answers offline. */
export function isAnyShownInCampfire(photoIds: readonly string[]): boolean {
  const shown = new Set(queryClient.getQueryData<CampfireStake>(stakeKey)?.shownPhotoIds);
  return photoIds.some((id) => shown.has(id));
}
