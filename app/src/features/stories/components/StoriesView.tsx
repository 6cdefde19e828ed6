/** The stories as a book, oldest first, and search over the whole library. */

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useLibrary, type LibraryPhoto } from '@/features/library';
import { size, space } from '@/lib/tokens';

import { useSearch } from '../hooks/useSearch';
import { BookPage } from './BookPage';
import { SearchResult } from './SearchResult';
import { StrandedTexts } from './StrandedTexts';

interface Props {
  onOpenPhoto: (photoId: string) => void;
}

const keepsNoPosition = { disabled: true };
const idOf = ({ id }: LibraryPhoto): string => id;

export function StoriesView({ onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const photos = useLibrary((state) => state.photos);
  const isOpen = useLibrary((state) => state.status === 'open');
  const book = useMemo(() => photos.filter(({ story }) => story !== null).reverse(), [photos]);
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const { terms, found } = useSearch(photos, useDeferredValue(query), useDeferredValue(wasFocused));
  const results = useRef<FlashListRef<LibraryPhoto>>(null);
  const [newest] = photos;

  function search(text: string): void {
    setQuery(text);
    if (results.current?.getAbsoluteLastScrollOffset())
      results.current.scrollToTop({ animated: false });
  }

  return (
    <View style={styles.view}>
      <View style={styles.search}>
        <TextField
          testID="search-input"
          label={t('stories.search.label')}
          hideLabel
          placeholder={t('stories.search.placeholder')}
          value={query}
          onChangeText={search}
          onFocus={() => setWasFocused(true)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                tone="secondary"
                label={t('stories.search.clear')}
                onPress={() => search('')}
              />
            )
          }
        />
        {!!found?.length && (
          <Text variant="caption" tone="secondary" aria-live="polite" testID="search-count">
            {t('stories.search.found', { total: found.length })}
          </Text>
        )}
      </View>
      {found ? (
        <FlashList
          key="results"
          ref={results}
          data={found}
          keyExtractor={idOf}
          renderItem={({ item }) => (
            <SearchResult photo={item} terms={terms} onOpen={onOpenPhoto} />
          )}
          maintainVisibleContentPosition={keepsNoPosition}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title={t('stories.search.noneTitle')}
              body={t('stories.search.noneBody')}
            />
          }
        />
      ) : (
        <FlashList
          key="book"
          data={book}
          keyExtractor={idOf}
          renderItem={({ item }) => <BookPage photo={item} onOpen={onOpenPhoto} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListHeaderComponent={StrandedTexts}
          ListEmptyComponent={
            isOpen ? (
              <EmptyState
                icon="book-outline"
                title={t('stories.book.emptyTitle')}
                body={t('stories.book.emptyBody')}
              >
                {newest && (
                  <Button
                    label={t('stories.book.start')}
                    compact
                    onPress={() => onOpenPhoto(newest.id)}
                  />
                )}
              </EmptyState>
            ) : null
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  search: {
    width: '100%',
    maxWidth: size.reading,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  list: { paddingBottom: space.xxl },
});
