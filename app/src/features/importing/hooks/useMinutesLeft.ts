import { useEffect, useState } from 'react';

import type { ImportStatus } from './useImportStatus';

/** The pace is taken over this many of the latest finishes, since a mobile link keeps changing. */
const PACE_WINDOW = 30;
const FEWEST_FINISHES = 3;

/** Null until there is a pace to go by. Time spent on hold is no part of it. */
export function useMinutesLeft({ doneCount, waiting, hold }: ImportStatus): number | null {
  const [marks, setMarks] = useState<{ at: number; doneCount: number }[]>([]);
  const isMoving = waiting.length > 0 && (hold === null || hold === 'retrying');
  useEffect(() => {
    const mark = { at: Date.now(), doneCount };
    setMarks((earlier) => (isMoving ? [...earlier.slice(-PACE_WINDOW), mark] : []));
  }, [doneCount, isMoving]);

  const [first, last] = [marks[0], marks.at(-1)];
  if (!first || !last || last.doneCount - first.doneCount < FEWEST_FINISHES) return null;
  const msEach = (last.at - first.at) / (last.doneCount - first.doneCount);
  return Math.round((msEach * waiting.length) / 60_000);
}
