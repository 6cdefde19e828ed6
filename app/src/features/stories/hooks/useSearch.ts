import { useMemo } from 'react';

import type { LibraryPhoto } from '@/features/library';

import { createSearch, searchTerms } from '../search/search-index';

export interface Search {
  terms: string[];
  /** Null when nothing is being searched for. */
  found: LibraryPhoto[] | null;
}

/** `isExpected` makes the keys ahead of the first keystroke; someone who only reads never pays for them. */
export function useSearch(
  photos: readonly LibraryPhoto[],
  query: string,
  isExpected: boolean,
): Search {
  const needsKeys = isExpected || query !== '';
  const search = useMemo(() => createSearch(needsKeys ? photos : []), [photos, needsKeys]);
  const terms = useMemo(() => searchTerms(query), [query]);
  const found = useMemo(() => (terms.length > 0 ? search(query) : null), [search, terms, query]);
  return { terms, found };
}
