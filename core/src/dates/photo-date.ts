/** Which of a photo's dates counts, and what an edit does to them. */

import { isSameDate, type PartialDate, type Precision } from './partial-date';

export const fileDateSources = [
  'camera',
  'name',
  'received',
  'scanned',
  'edited',
  'library',
] as const;
export type FileDateSource = (typeof fileDateSources)[number];

export interface FileDate extends PartialDate {
  /** Wall-clock `HH:MM:SS`. */
  time?: string;
  source: FileDateSource;
}

export interface TakenAt {
  takenAt: string | null;
  takenAtPrecision: Precision | null;
}

export interface DateStanding extends TakenAt {
  needsDate: boolean;
  /** What `needsDate` goes back to when `takenAt` is cleared. */
  fileDateDoubted: boolean;
}

export interface DatedPhoto extends TakenAt {
  fileDate: FileDate | null;
  addedOn: string;
}

export interface DateEdit extends Partial<TakenAt> {
  needsDate?: boolean;
  /** The date that the person saw. With it, the edit never moves one set elsewhere since. */
  replaces?: TakenAt;
}

export interface ShownDate extends PartialDate {
  time?: string;
  source: FileDateSource | 'person' | 'added';
}

export function isTrusted(fileDate: FileDate | null): boolean {
  return fileDate?.source === 'camera' || fileDate?.source === 'name';
}

export function takenDate({ takenAt, takenAtPrecision }: Partial<TakenAt>): PartialDate | null {
  return takenAt ? { date: takenAt, precision: takenAtPrecision ?? 'day' } : null;
}

export function asTakenAt(value: PartialDate | null): TakenAt {
  return { takenAt: value?.date ?? null, takenAtPrecision: value?.precision ?? null };
}

/** The date that a photo is grouped by: a person's, else the file's, else the day it was added. */
export function shownDate(photo: DatedPhoto): ShownDate {
  const taken = takenDate(photo);
  if (!taken) return photo.fileDate ?? { date: photo.addedOn, precision: 'day', source: 'added' };
  // Confirming the file's day must not move the photo within that day.
  const time = isSameDate(taken, photo.fileDate) ? photo.fileDate?.time : undefined;
  return { ...taken, time, source: 'person' };
}

/** An edit that already landed is no clash, so repeating one is harmless. */
export function dateEditClashes(stored: TakenAt, edit: DateEdit): boolean {
  if (!edit.replaces) return false;
  const current = takenDate(stored);
  const hasLanded = edit.takenAt !== undefined && isSameDate(current, takenDate(edit));
  return !hasLanded && !isSameDate(current, takenDate(edit.replaces));
}

export function applyDateEdit(before: DateStanding, edit: DateEdit): DateStanding {
  const setsDate = edit.takenAt !== undefined;
  const taken = takenDate(setsDate ? edit : before);
  if (!taken) {
    const doubted = edit.needsDate ?? before.fileDateDoubted;
    return { ...asTakenAt(null), needsDate: doubted, fileDateDoubted: doubted };
  }
  return {
    ...asTakenAt(taken),
    needsDate: setsDate ? false : (edit.needsDate ?? before.needsDate),
    fileDateDoubted: before.fileDateDoubted,
  };
}
