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

  function matching(among: SearchEntry<Photo>[], term: string): SearchEntry<Photo>[] {
    const isInDate = dateTest(term);
    return among.filter(({ key, date }) => isInDate?.(date) || key.includes(term));
  }

  /** One more letter can only narrow a word's matches, unless the word becomes a date. */
  function matchingFirst(term: string): SearchEntry<Photo>[] {
    if (term !== latest.term) {
      const isNarrower = term.includes(latest.term) && !dateTest(term);
      latest = { term, found: matching(isNarrower ? latest.found : index, term) };
    }
    return latest.found;
  }

  return (query) => {
    const [first, ...others] = searchTerms(query);
    if (!first) return [];
    let found = others.reduce(matching, matchingFirst(first));
    const periods = readTypedDate(query).map(dateParts);
    if (periods.length > 0) {
      const byWords = new Set(found);
      found = index.filter(
        (entry) => periods.some((period) => isWithin(entry.date, period)) || byWords.has(entry),
      );
    }
    return found.map(({ photo }) => photo);
  };
}
