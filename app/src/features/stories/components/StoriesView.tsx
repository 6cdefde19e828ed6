/** The stories as a book, oldest first, and search over the whole library. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Covered } from '@/components/Covered';
import { Text } from '@/components/Text';
import { useLibrary } from '@/features/library';
import { color, size, space } from '@/lib/tokens';

import { useSearch } from '../hooks/useSearch';
import { Book } from './Book';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';

interface Props {
  onOpenPhoto: (photoId: string) => void;
}

export function StoriesView({ onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const photos = useLibrary((state) => state.photos);
  const [query, setQuery] = useState<string | null>(null);
  const { terms, found } = useSearch(photos, query);
  const isSearching = terms.length > 0;

  return (
    <View style={styles.view}>
      <View style={styles.search}>
        <SearchBox onSearch={setQuery} />
        {found.length > 0 && (
          <Text variant="caption" tone="secondary" aria-live="polite" testID="search-count">
            {t('stories.search.found', { total: found.length })}
          </Text>
        )}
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
    width: '100%',
    maxWidth: size.reading,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    gap: space.sm,
  },
});
