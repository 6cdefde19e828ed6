import { useMemo } from 'react';

import type { LibraryPhoto } from '@/features/library';

import { createSearch, searchTerms } from '../search/search-index';

export interface Search {
  terms: string[];
  found: LibraryPhoto[];
}

/** `query` is null until the box is first used, so that someone who only reads never pays for the keys. */
export function useSearch(photos: readonly LibraryPhoto[], query: string | null): Search {
  const needsKeys = query !== null;
  const search = useMemo(() => createSearch(needsKeys ? photos : []), [photos, needsKeys]);
  const terms = useMemo(() => searchTerms(query ?? ''), [query]);
  const found = useMemo(() => search(query ?? ''), [search, query]);
  return { terms, found };
}
