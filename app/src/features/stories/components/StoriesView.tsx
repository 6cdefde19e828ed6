/** The stories as a book, oldest first, and search over the whole library. */

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Covered } from '@/components/Covered';
import { useLibrary } from '@/features/library';
import { color, space } from '@/lib/tokens';

import { useSearch } from '../hooks/useSearch';
import { Book } from './Book';
import { readingColumn } from './reading-column';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';

interface Props {
  onOpenPhoto: (photoId: string) => void;
}

export function StoriesView({ onOpenPhoto }: Props): ReactElement {
  const photos = useLibrary((state) => state.photos);
  const [query, setQuery] = useState<string | null>(null);
  const { terms, found } = useSearch(photos, query);
  const isSearching = terms.length > 0;

  return (
    <View style={styles.view}>
      <View style={styles.search}>
        <SearchBox onSearch={setQuery} />
      </View>
      <View style={styles.view}>
        <Covered when={isSearching}>
          <Book onOpen={onOpenPhoto} />
        </Covered>
        {query !== null && (
          <View style={[StyleSheet.absoluteFill, isSearching ? styles.results : styles.idle]}>
            <SearchResults found={found} terms={terms} onOpen={onOpenPhoto} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  results: { backgroundColor: color.page },
  // Empty and behind the book, ready for the first letter.
  idle: { zIndex: -1 },
  search: {
    ...readingColumn,
    paddingVertical: space.sm,
  },
});
