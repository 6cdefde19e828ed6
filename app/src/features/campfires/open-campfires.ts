import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/lib/query-client';

import { stakeQuery } from './api/queries';
import { useDrafts } from './store/drafts';
import { startStoring, stopStoring } from './store/stored-queries';

let stopWatchingStake: (() => void) | undefined;

export function openCampfires(accountId: string): void {
  startStoring(accountId);
  // Kept fresh without a screen, since a photo can be deleted before this tab is ever opened.
  stopWatchingStake = new QueryObserver(queryClient, stakeQuery).subscribe(() => undefined);
}

export async function closeCampfires(): Promise<void> {
  stopWatchingStake?.();
  useDrafts.setState({}, true);
  await stopStoring();
}
