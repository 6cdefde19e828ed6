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

interface SearchEntry<Photo> {
  photo: Photo;
  key: string;
  date: DateParts;
}

/** A photo is replaced, never changed, so its entry lasts exactly as long as it does. */
const entries = new WeakMap<SearchablePhoto, Omit<SearchEntry<unknown>, 'photo'>>();

function searchEntries<Photo extends SearchablePhoto>(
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
export function createSearch<Photo extends SearchablePhoto>(
  photos: readonly Photo[],
): (query: string) => Photo[] {
  const index = searchEntries(photos);
  let latest = { term: '', found: index };

  function matching(
    among: SearchEntry<Photo>[],
    term: string,
    periods: DateParts[],
  ): SearchEntry<Photo>[] {
    const isInDate = dateTest(term);
    if (!isInDate && periods.length === 0) {
      // One more letter can only narrow the photos whose text holds a word.
      const candidates = among === index && term.includes(latest.term) ? latest.found : among;
      const found = candidates.filter(({ key }) => key.includes(term));
      if (among === index) latest = { term, found };
      return found;
    }
    return among.filter(
      ({ key, date }) =>
        isInDate?.(date) || key.includes(term) || periods.some((period) => isWithin(date, period)),
    );
  }

  return (query) => {
    const periods = readTypedDate(query).map(dateParts);
    const terms = searchTerms(query);
    if (terms.length === 0) return [];
    return terms
      .reduce((among, term) => matching(among, term, periods), index)
      .map(({ photo }) => photo);
  };
}
