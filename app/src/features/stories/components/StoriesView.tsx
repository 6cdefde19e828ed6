/** The stories as a book, oldest first, and search over the whole library. */

import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useLibrary } from '@/features/library';
import { size, space } from '@/lib/tokens';

import { useSearch } from '../hooks/useSearch';
import { Book } from './Book';
import { SearchResults } from './SearchResults';

interface Props {
  onOpenPhoto: (photoId: string) => void;
}

export function StoriesView({ onOpenPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const photos = useLibrary((state) => state.photos);
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const { terms, found } = useSearch(photos, useDeferredValue(query), useDeferredValue(wasFocused));

  return (
    <View style={styles.view}>
      <View style={styles.search}>
        <TextField
          testID="search-input"
          label={t('stories.search.label')}
          hideLabel
          placeholder={t('stories.search.placeholder')}
          value={query}
          onChangeText={setQuery}
          onFocus={() => setWasFocused(true)}
          autoCapitalize="none"
          maxFontSizeMultiplier={1.5}
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle"
                tone="secondary"
                label={t('stories.search.clear')}
                onPress={() => setQuery('')}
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
        <SearchResults found={found} terms={terms} onOpen={onOpenPhoto} />
      ) : (
        <Book onOpen={onOpenPhoto} />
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
});
