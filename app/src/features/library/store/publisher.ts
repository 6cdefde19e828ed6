/** Turns the tables into what screens read, redoing only the parts that writes touched. */

import type { LibraryState } from './library-state';
import { byOrder, uploadsOf, type Tables, type Write } from './tables';
import { emptyTimeline, updateTimeline, type Timeline } from './timeline';

export interface Publisher {
  /** Call before the writes are applied: a removed change still has to name its photo. */
  expect(writes: readonly Write[]): void;
  touchPhoto(photoId: string): void;
  touchAll(): void;
  collect(sendingIds: ReadonlySet<string>): Partial<LibraryState>;
  timeline(): Timeline;
}

export function createPublisher(tables: Tables): Publisher {
  const photoIds = new Set<string>();
  const touched = new Set<string>();
  let timeline = emptyTimeline();

  return {
    expect(writes) {
      for (const write of writes) {
        touched.add(write.table);
        if (write.table === 'photos') photoIds.add(write.key);
        if (write.table !== 'changes') continue;
        for (const change of [write.value, tables.changes.get(write.key)])
          if (change) photoIds.add(change.photoId);
      }
    },
    touchPhoto: (photoId) => void photoIds.add(photoId),
    touchAll() {
      for (const name of Object.keys(tables)) touched.add(name);
      for (const id of tables.photos.keys()) photoIds.add(id);
      for (const { photoId } of tables.changes.values()) photoIds.add(photoId);
    },
    collect(sendingIds) {
      timeline = updateTimeline(timeline, tables, photoIds, sendingIds);
      const state: Partial<LibraryState> = { ...timeline, hasSynced: tables.marks.has('cursor') };
      if (touched.has('changes')) {
        state.uploads = uploadsOf(tables);
        state.unsentEditCount = tables.changes.size - state.uploads.length;
      }
      if (touched.has('drafts')) state.drafts = [...tables.drafts.values()].sort(byOrder).reverse();
      if (touched.has('receipts')) state.receipts = [...tables.receipts.values()];
      photoIds.clear();
      touched.clear();
      return state;
    },
    timeline: () => timeline,
  };
}
