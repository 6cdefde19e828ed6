import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/lib/query-client';
import { openRecords } from '@/platform/records';
import type { Records } from '@/platform/records.types';

import { stakeQuery } from './api/queries';
import { openDrafts } from './store/stored-drafts';
import { startStoring, stopStoring } from './store/stored-queries';

let closers: (() => void | Promise<void>)[] = [];

const recordsOf = (accountId: string): Records => openRecords(`campfires-${accountId}`);

export async function openCampfires(accountId: string): Promise<void> {
  const records = recordsOf(accountId);
  startStoring(records);
  // Kept fresh without a screen, since a photo can be deleted before this tab is ever opened.
  const stopWatchingStake = new QueryObserver(queryClient, stakeQuery).subscribe(() => undefined);
  closers = [stopWatchingStake, stopStoring, await openDrafts(records)];
}

export async function closeCampfires(): Promise<void> {
  await Promise.all(closers.splice(0).map((close) => close()));
}

export function wipeCampfires(accountId: string): Promise<void> {
  return recordsOf(accountId).erase();
}
