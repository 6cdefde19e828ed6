/** Search over stories, file names and dates: a substring scan of folded keys, made once a photo. */

import {
  dateParts,
  readTypedDate,
  searchKey,
  shownDate,
  type DatedPhoto,
  type DateParts,
} from '@family/core';

import { dateTest, isWithin } from './date-terms';

export interface SearchablePhoto extends DatedPhoto {
  story: string | null;
  fileName: string | null;
}

export interface SearchEntry<Photo> {
  photo: Photo;
  key: string;
  date: DateParts;
}

/** A photo is replaced, never changed, so its entry lasts exactly as long as it does. */
const entries = new WeakMap<SearchablePhoto, Omit<SearchEntry<unknown>, 'photo'>>();

export function searchEntries<Photo extends SearchablePhoto>(
  photos: readonly Photo[],
): SearchEntry<Photo>[] {
  return photos.map((photo) => {
    let entry = entries.get(photo);
    if (!entry) {
      const key = searchKey(`${photo.story ?? ''} ${photo.fileName ?? ''}`);
      entry = { key, date: dateParts(shownDate(photo)) };
      entries.set(photo, entry);
    }
    return { photo, key: entry.key, date: entry.date };
  });
}

/** The words of a query, longest first: a long word rules out the most photos. */
export function searchTerms(query: string): string[] {
  const words = searchKey(query).split(/[ ,।?!"“”]+/);
  return [...new Set(words)].filter(Boolean).sort((a, b) => b.length - a.length);
}

/** A photo matches when each word is in its text or its date, or the query is a date that holds it. */
export function searchPhotos<Photo>(index: readonly SearchEntry<Photo>[], query: string): Photo[] {
  const terms = searchTerms(query).map((text) => ({ text, isInDate: dateTest(text) }));
  if (terms.length === 0) return [];
  const periods = readTypedDate(query).map(dateParts);

  const found: Photo[] = [];
  for (const { photo, key, date } of index) {
    if (
      terms.every(({ text, isInDate }) => isInDate?.(date) || key.includes(text)) ||
      periods.some((period) => isWithin(date, period))
    ) {
      found.push(photo);
    }
  }
  return found;
}
