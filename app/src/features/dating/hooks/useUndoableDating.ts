import { isSameDate, takenDate, type PartialDate } from '@family/core';
import { useState } from 'react';

import { useLibrary } from '@/features/library';

import { saveDates } from '../save-dates';

interface Dated {
  photoId: string;
  /** The date that a person set, if any. */
  date: PartialDate | null;
}

interface Applied {
  date: PartialDate;
  earlier: readonly Dated[];
}

export interface UndoableDating {
  last: Applied | null;
  /** `seen` are the dates that the person knew of. Any other is kept, and they are asked. */
  apply: (seen: readonly Dated[], date: PartialDate) => void;
  undo: () => void;
  forget: () => void;
}

function currentDate(photoId: string): PartialDate | null {
  return takenDate(useLibrary.getState().byId.get(photoId) ?? {});
}

export function datesOf(photoIds: readonly string[]): Dated[] {
  return photoIds.map((photoId) => ({ photoId, date: currentDate(photoId) }));
}

/** Gives photos one date, and remembers what each had. */
export function useUndoableDating(): UndoableDating {
  const [last, setLast] = useState<Applied | null>(null);
  return {
    last,
    apply(seen, date) {
      setLast({ date, earlier: seen });
      void saveDates(seen.map(({ photoId, date: replaces }) => ({ photoId, date, replaces })));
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
