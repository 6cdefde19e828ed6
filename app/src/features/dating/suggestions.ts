/** Dates worth offering for a photo that needs one. None is ever applied unasked. */

import { dateInName, isSameDate, partialDate, yearsInText, type PartialDate } from '@family/core';

import type { LibraryPhoto } from '@/features/library';

export interface Suggestion {
  reason: 'previous' | 'fileName' | 'album' | 'story';
  date: PartialDate;
}

const MOST_SUGGESTIONS = 4;

/** The day in a chat app's or a scanner's file name is the very guess that needs correcting. */
function namedDates(name: string | null, today: string): PartialDate[] {
  const found = name ? dateInName(name, today) : null;
  return found?.source === 'name' ? [{ date: found.date, precision: found.precision }] : [];
}

export function suggestDates(
  photo: Pick<LibraryPhoto, 'fileName' | 'albumName' | 'story'>,
  previous: PartialDate | null,
  today: string,
): Suggestion[] {
  const yearsIn = (text: string | null): PartialDate[] =>
    yearsInText(text ?? '', today).map((year) => partialDate({ year }));
  const albumDates = namedDates(photo.albumName, today);
  const sources: [Suggestion['reason'], PartialDate[]][] = [
    ['previous', previous ? [previous] : []],
    ['fileName', namedDates(photo.fileName, today)],
    ['album', albumDates.length > 0 ? albumDates : yearsIn(photo.albumName)],
    ['story', yearsIn(photo.story)],
  ];
  return sources
    .flatMap(([reason, dates]) => dates.map((date) => ({ reason, date })))
    .filter(({ date }, index, all) => all.findIndex((s) => isSameDate(s.date, date)) === index)
    .slice(0, MOST_SUGGESTIONS);
}
