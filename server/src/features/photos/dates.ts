/** The server's side of a photo's dates. The rules themselves are core's. */

import {
  applyDateEdit,
  asTakenAt,
  dateParts,
  dateProblem,
  latestDayOnEarth,
  limits,
  partialDate,
  takenDate,
  type DateEdit,
  type DateProblem,
  type PartialDate,
} from '@family/core';

import { flag, type PhotoRow } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';

export type DateColumns = Pick<
  PhotoRow,
  'takenAt' | 'takenAtPrecision' | 'needsDate' | 'fileDateDoubted'
>;

const messages: Record<DateProblem, string> = {
  date_impossible: 'There is no such date.',
  date_too_early: `Date can't be before ${limits.earliestYear}.`,
  date_in_future: "Date can't be in the future.",
};

/** Pads with 01 below the precision, whatever the caller put there. */
export const padded = (value: PartialDate): PartialDate => partialDate(dateParts(value));

export function problemWith(value: PartialDate | null, nowMs: number): DateProblem | null {
  return value && dateProblem(value, latestDayOnEarth(nowMs));
}

export function requireValidDate(edit: DateEdit, nowMs: number): void {
  const problem = problemWith(takenDate(edit), nowMs);
  if (problem) throw new Refusal(problem, messages[problem]);
}

export function withPaddedDate<Edit extends DateEdit>(edit: Edit): Edit {
  const taken = takenDate(edit);
  return taken ? { ...edit, ...asTakenAt(padded(taken)) } : edit;
}

export function datesAfter(before: DateColumns, edit: DateEdit): DateColumns {
  const after = applyDateEdit(
    {
      ...before,
      needsDate: Boolean(before.needsDate),
      fileDateDoubted: Boolean(before.fileDateDoubted),
    },
    edit,
  );
  return {
    ...after,
    needsDate: flag(after.needsDate),
    fileDateDoubted: flag(after.fileDateDoubted),
  };
}
