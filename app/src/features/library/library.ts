/** One account's open library: its tables, their storage and their syncing. Its parts are passed in. */

import { failureOf } from '@/lib/http';
import type { Records } from '@/platform/records.types';
import type { StagedFiles } from '@/platform/staged-files';

import type { PhotosApi } from './api/photos-api';
import { uploadOf } from './outbox/uploads';
import type { LibraryState } from './store/library-state';
import { createPublisher } from './store/publisher';
import { createRowWriter } from './store/row-writer';
import {
  applyWrites,
  emptyTables,
  RECORDS_FORMAT,
  type Stamp,
  type Tables,
  type Write,
} from './store/tables';
import { firstScreenOf } from './store/timeline';
import { pullFeed } from './sync/pull-feed';
import { createSender } from './sync/sender';
import type { Upload } from './types';

export interface LibraryParts {
  records: Records;
  staged: StagedFiles;
  api: PhotosApi;
  now(): number;
  newId(): string;
  publish(state: Partial<LibraryState>): void;
}

export interface Permits {
  online: boolean;
  isSender: boolean;
  uploadsAllowed: boolean;
}

export type Transition = (tables: Tables, stamp: Stamp) => Write[];

export interface Library {
  readonly staged: StagedFiles;
  readonly opened: Promise<void>;
  /** Shows a transition's writes at once, and resolves to whether the device stored them. */
  change(transition: Transition): Promise<boolean>;
  /** The same for work that nobody waits to see, which is shown with the next redraw. */
  progress(transition: Transition): Promise<boolean>;
  /** As it is now, which can be ahead of what is published. */
  upload(photoId: string): Upload | undefined;
  refresh(): Promise<void>;
  permit(permits: Partial<Permits>): void;
  close(): Promise<void>;
}

/** Syncing and importing redraw the grid at most this often. */
const PUBLISH_PAUSE_MS = 250;
const FIRST_SCREEN_PAUSE_MS = 1000;
const REFRESH_RETRY_MS = 15_000;

export function createLibrary({
  records,
  staged,
  api,
  now,
  newId,
  ...parts
}: LibraryParts): Library {
  const tables = emptyTables();
  const publisher = createPublisher(tables);
  const permits: Permits = { online: true, isSender: false, uploadsAllowed: false };
  const timers = new Map<() => unknown, ReturnType<typeof setTimeout>>();
  let phase: 'opening' | 'open' | 'closed' = 'opening';
  let lastOrder = 0;
  let shownAt = -Infinity;
  let lastRefresh = Promise.resolve();
  let heardWhileOpening: Write[] = [];

  const publish = (state: Partial<LibraryState>): void => {
    if (phase !== 'closed') parts.publish(state);
  };
  const stamp: Stamp = () => ({
    id: newId(),
    order: (lastOrder = Math.max(lastOrder + 1, now() * 1000)),
  });
  const ports = { tables, api, staged, stamp, commit };
  const writer = createRowWriter(records, (isStored) => publish({ storageFailed: !isStored }));
  const sender = createSender(ports, {
    maySend: (lane) =>
      phase === 'open' &&
      permits.online &&
      permits.isSender &&
      (lane === 'text' || permits.uploadsAllowed),
    onTravel(photoId) {
      publisher.touchPhoto(photoId);
      showSoon();
    },
    onStall: (stall) => publish({ stall }),
  });
  const stopWatching = records.watch((rows) => {
    if (phase === 'opening') heardWhileOpening = heardWhileOpening.concat(rows as Write[]);
    else {
      apply(rows as Write[]);
      sender.pump();
    }
  });

  function later(task: () => unknown, delayMs: number): void {
    if (phase === 'closed' || timers.has(task)) return;
    const run = (): void => {
      timers.delete(task);
      task();
    };
    timers.set(task, setTimeout(run, Math.max(0, delayMs)));
  }

  function showSoon(): void {
    later(show, shownAt + PUBLISH_PAUSE_MS - performance.now());
  }

  function show(): void {
    clearTimeout(timers.get(show));
    timers.delete(show);
    shownAt = performance.now();
    const before = publisher.timeline();
    publish({ ...publisher.collect(sender.busyPhotoIds), status: 'open' });
    if (publisher.timeline() !== before) later(keepFirstScreen, FIRST_SCREEN_PAUSE_MS);
  }

  function keepFirstScreen(): void {
    const value = firstScreenOf(publisher.timeline());
    if (JSON.stringify(value) === JSON.stringify(tables.firstScreen.get('grid'))) return;
    void commit([{ table: 'firstScreen', key: 'grid', value }]);
  }

  function apply(writes: readonly Write[]): void {
    publisher.expect(writes);
    applyWrites(tables, writes);
    showSoon();
  }

  async function commit(writes: readonly Write[]): Promise<boolean> {
    if (phase !== 'open') return false;
    const endedUploads = writes.filter(
      ({ table, key, value }) =>
        table === 'changes' && !value && tables.changes.get(key)?.kind === 'upload',
    );
    apply(writes);
    const isStored = await writer.store(writes);
    // A file that fails to go now is swept at the next launch.
    if (isStored && endedUploads.length > 0)
      await staged.remove(endedUploads.map(({ key }) => key)).catch(() => undefined);
    if (writes.some(({ table }) => table === 'changes')) sender.pump();
    return isStored;
  }

  async function open(): Promise<void> {
    tables.marks = await records.read('marks');
    if (Number(tables.marks.get('format')) > RECORDS_FORMAT) return publish({ status: 'too_new' });
    tables.firstScreen = await records.read('firstScreen');
    publish({ sections: tables.firstScreen.get('grid') ?? [] });
    // Listed before the changes are read, so a file that another tab stages now is no stray.
    const stagedNames = await staged.names();
    tables.changes = await records.read('changes');
    tables.drafts = await records.read('drafts');
    tables.receipts = await records.read('receipts');
    tables.photos = await records.read('photos');
    if (phase === 'closed') return;
    applyWrites(tables, heardWhileOpening);
    for (const { order } of tables.changes.values()) lastOrder = Math.max(lastOrder, order);
    phase = 'open';
    publisher.touchAll();
    show();
    if (!tables.marks.has('format'))
      await commit([{ table: 'marks', key: 'format', value: RECORDS_FORMAT }]);
    await staged
      .remove(stagedNames.filter((name) => !tables.changes.has(name)))
      .catch(() => undefined);
    sender.pump();
  }

  async function pull(): Promise<void> {
    await opened;
    if (phase !== 'open') return;
    publish({ isRefreshing: true });
    try {
      await pullFeed(ports);
      show();
      publish({ isRefreshing: false, refreshFailure: null });
      sender.wake();
    } catch (error) {
      publish({ isRefreshing: false, refreshFailure: failureOf(error).code });
      if (permits.online) later(refresh, REFRESH_RETRY_MS);
    }
  }

  function refresh(): Promise<void> {
    lastRefresh = lastRefresh.then(pull);
    return lastRefresh;
  }

  const opened = open().catch(() => publish({ status: 'unreadable' }));

  return {
    staged,
    opened,
    refresh,
    async change(transition) {
      if (phase === 'opening') await opened;
      if (phase !== 'open') return false;
      const stored = commit(transition(tables, stamp));
      show();
      return stored;
    },
    progress: (transition) => commit(transition(tables, stamp)),
    upload: (photoId) => uploadOf(tables, photoId),
    permit(changed) {
      Object.assign(permits, changed);
      publish({ isSender: permits.isSender });
      sender.wake();
    },
    close() {
      phase = 'closed';
      timers.forEach((timer) => clearTimeout(timer));
      sender.stop();
      stopWatching();
      return writer.close();
    },
  };
}
