/** What an exported JPEG says beyond the standard tags, which know nothing of a date's standing. */

import { dateProblem, precisions, type PartialDate } from '../dates/partial-date';
import {
  fileDateSources,
  shownDate,
  takenDate,
  type FileDate,
  type TakenAt,
} from '../dates/photo-date';
import type { WallClock } from '../dates/wall-clock';

export interface OwnRecord extends TakenAt {
  fileDate: FileDate | null;
  fileDateDoubted: boolean;
  /** Only where XML cannot hold the story exactly. */
  story?: string;
}

const CLOCK_TIME = /^(?:[01]\d|2[0-3])(?::[0-5]\d){2}$/;
// eslint-disable-next-line no-control-regex -- these are the characters that XML forbids
const NOT_IN_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

export function xmlSafe(text: string): string {
  return text.replace(NOT_IN_XML, ' ');
}

/** The date for the standard tags. The day that a photo was added is no date of the picture. */
export function standardDate(record: Omit<OwnRecord, 'story'>): WallClock | null {
  return takenDate(record) || record.fileDate ? shownDate({ ...record, addedOn: '' }) : null;
}

function isSound(date: PartialDate | null, today: string): boolean {
  return date === null || (precisions.includes(date.precision) && !dateProblem(date, today));
}

/** A record that is damaged, or from the future, is no record. */
export function parseOwnRecord(json: string, today: string): OwnRecord | null {
  try {
    const record = JSON.parse(json) as OwnRecord;
    const { fileDate } = record;
    const isWhole =
      typeof record.fileDateDoubted === 'boolean' &&
      typeof (record.story ?? '') === 'string' &&
      isSound(takenDate(record), today) &&
      isSound(fileDate, today) &&
      (!fileDate ||
        (fileDateSources.includes(fileDate.source) &&
          CLOCK_TIME.test(fileDate.time ?? '00:00:00')));
    return isWhole ? record : null;
  } catch {
    return null;
  }
}
