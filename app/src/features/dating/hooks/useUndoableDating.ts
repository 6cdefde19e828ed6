import { isSameDate, takenDate, type PartialDate } from '@family/core';
import { useState } from 'react';

import { useLibrary } from '@/features/library';

import { saveDates } from '../save-dates';

interface Applied {
  date: PartialDate;
  earlier: { photoId: string; date: PartialDate | null }[];
}

export interface UndoableDating {
  last: Applied | null;
  apply: (photoIds: readonly string[], date: PartialDate) => void;
  undo: () => void;
  forget: () => void;
}

function currentDate(photoId: string): PartialDate | null {
  return takenDate(useLibrary.getState().byId.get(photoId) ?? {});
}

/** Gives photos one date, and remembers what each had. */
export function useUndoableDating(): UndoableDating {
  const [last, setLast] = useState<Applied | null>(null);
  return {
    last,
    apply(photoIds, date) {
      setLast({
        date,
        earlier: photoIds.map((photoId) => ({ photoId, date: currentDate(photoId) })),
      });
      void saveDates(photoIds.map((photoId) => ({ photoId, date })));
    },
    undo() {
      if (!last) return;
      setLast(null);
      // A photo that was corrected again since keeps that correction.
      void saveDates(
        last.earlier.filter(({ photoId }) => isSameDate(currentDate(photoId), last.date)),
      );
    },
    forget: () => setLast(null),
  };
}
