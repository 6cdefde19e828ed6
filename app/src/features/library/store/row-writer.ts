/** Stores writes in order. One that fails is kept and tried again, so a full disk loses nothing yet. */

import type { Records } from '@/platform/records.types';

import type { Write } from './tables';

export interface RowWriter {
  /** Resolves to whether these writes, and all before them, are stored. */
  store(writes: readonly Write[]): Promise<boolean>;
  /** Stores what is waiting, and takes no more. */
  close(): Promise<void>;
}

const RETRY_MS = 3000;

/**
 * A kill can cut a write short. Text therefore reaches its new place before it leaves the old,
 * and the cursor moves last.
 */
function turnOf({ table, value }: Write): number {
  if (table === 'drafts') return value ? 0 : 4;
  return { receipts: 1, changes: 2, photos: 3, firstScreen: 5, marks: 6 }[table];
}

export function createRowWriter(
  records: Records,
  onOutcome: (isStored: boolean) => void,
): RowWriter {
  let waiting: (readonly Write[])[] = [];
  let lastFlush = Promise.resolve(true);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function flush(): Promise<boolean> {
    clearTimeout(retry);
    for (let writes = waiting[0]; writes; writes = waiting[0]) {
      try {
        await records.write(writes);
      } catch {
        if (!isClosed) retry = setTimeout(() => void store([]), RETRY_MS);
        onOutcome(false);
        return false;
      }
      waiting = waiting.slice(1);
    }
    onOutcome(true);
    return true;
  }

  function store(writes: readonly Write[]): Promise<boolean> {
    if (isClosed) return Promise.resolve(false);
    if (writes.length > 0)
      waiting.push([...writes].sort((one, other) => turnOf(one) - turnOf(other)));
    lastFlush = lastFlush.then(flush);
    return lastFlush;
  }

  return {
    store,
    async close() {
      const flushed = store([]);
      isClosed = true;
      await flushed;
    },
  };
}
