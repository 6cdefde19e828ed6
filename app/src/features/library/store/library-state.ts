import { create } from 'zustand';

import type { Failure } from '@/lib/http';

import type { Draft, Receipt, Upload } from '../types';
import { emptyTimeline, type Timeline } from './timeline';

export interface LibraryState extends Timeline {
  accountId: string | null;
  /**
   * While `opening`, `sections` may hold the first screen of tiles and all else is empty.
   * `too_new` records were written by a later release, and are left untouched.
   */
  status: 'opening' | 'open' | 'unreadable' | 'too_new';
  /** This device has heard from the server at least once, so no photos really means none. */
  hasSynced: boolean;
  isRefreshing: boolean;
  refreshFailure: Failure['code'] | null;
  /** Why sending is backing off. */
  stall: Failure['code'] | null;
  /** The device refused a write. It is kept in memory and tried again. */
  storageFailed: boolean;
  /** Of several browser tabs, only one sends. */
  isSender: boolean;
  /** In the order picked. */
  uploads: readonly Upload[];
  /** Dates, stories and deletions that wait. */
  unsentEditCount: number;
  receipts: readonly Receipt[];
  /** Newest first. One whose photo is not in `byId` is the text of a photo that is gone. */
  drafts: readonly Draft[];
}

export function closedState(): LibraryState {
  return {
    ...emptyTimeline(),
    accountId: null,
    status: 'opening',
    hasSynced: false,
    isRefreshing: false,
    refreshFailure: null,
    stall: null,
    storageFailed: false,
    isSender: false,
    uploads: [],
    unsentEditCount: 0,
    receipts: [],
    drafts: [],
  };
}

export const useLibrary = create<LibraryState>(closedState);
