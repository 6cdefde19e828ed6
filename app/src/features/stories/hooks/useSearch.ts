import { useMemo } from 'react';

import type { LibraryPhoto } from '@/features/library';

import { createSearch, searchTerms } from '../search/search-index';

export interface Search {
  terms: string[];
  /** Null when nothing is being searched for. */
  found: LibraryPhoto[] | null;
}

/** `query` is null until the box is first used, so that someone who only reads never pays for the keys. */
export function useSearch(photos: readonly LibraryPhoto[], query: string | null): Search {
  const needsKeys = query !== null;
  const search = useMemo(() => createSearch(needsKeys ? photos : []), [photos, needsKeys]);
  const terms = useMemo(() => searchTerms(query ?? ''), [query]);
  const found = useMemo(
    () => (query && terms.length > 0 ? search(query) : null),
    [search, terms, query],
  );
  return { terms, found };
}
