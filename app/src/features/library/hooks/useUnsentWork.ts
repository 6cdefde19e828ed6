import { useShallow } from 'zustand/react/shallow';

import { useLibrary } from '../store/library-state';

export interface UnsentWork {
  photos: number;
  edits: number;
  drafts: number;
  conflicts: number;
}

export function useUnsentWork(): UnsentWork {
  return useLibrary(
    useShallow((state) => ({
      photos: state.uploads.length,
      edits: state.unsentEditCount,
      drafts: state.drafts.length,
      conflicts: countConflicts(state.photos),
    })),
  );
}

const conflictCounts = new WeakMap<object, number>();

/** Remembered for each list, since the selector also runs on every keystroke of a draft. */
function countConflicts(photos: readonly { storyConflicts: unknown[] }[]): number {
  const count =
    conflictCounts.get(photos) ?? photos.filter((photo) => photo.storyConflicts.length > 0).length;
  conflictCounts.set(photos, count);
  return count;
}
