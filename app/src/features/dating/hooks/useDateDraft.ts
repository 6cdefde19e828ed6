/** A date chosen on a photo's screen, held until Save. */

import {
  dateProblem,
  isSameDate,
  takenDate,
  type DateProblem,
  type PartialDate,
} from '@family/core';
import { useState } from 'react';

import { setDates, type LibraryPhoto } from '@/features/library';
import { today } from '@/lib/today';

interface Chosen {
  /** Null clears the date. */
  date: PartialDate | null;
  /** What the person saw, so that a date set elsewhere meanwhile is not overwritten unseen. */
  replaces: PartialDate | null;
}

export interface DateDraft {
  /** The person's date: the unsaved one, else the stored one. */
  date: PartialDate | null;
  isDirty: boolean;
  /** Set by a refused save. */
  problem: DateProblem | null;
  choose: (date: PartialDate | null) => void;
  save: () => Promise<'saved' | 'refused' | 'failed'>;
}

export function useDateDraft(photo: LibraryPhoto): DateDraft {
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const [problem, setProblem] = useState<DateProblem | null>(null);
  const stored = takenDate(photo);

  return {
    date: chosen ? chosen.date : stored,
    isDirty: chosen !== null,
    problem,
    choose(date) {
      setProblem(null);
      // An unsaved date hides the stored one, so what was seen before it still counts.
      const replaces = chosen ? chosen.replaces : stored;
      setChosen(isSameDate(date, replaces) ? null : { date, replaces });
    },
    async save() {
      if (!chosen) return 'saved';
      const found = chosen.date && dateProblem(chosen.date, today());
      setProblem(found);
      if (found) return 'refused';
      if (!(await setDates([{ photoId: photo.id, ...chosen }]))) return 'failed';
      setChosen((latest) => (latest === chosen ? null : latest));
      return 'saved';
    },
  };
}
