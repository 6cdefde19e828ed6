import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import type { LibraryPhoto } from '@/features/library';

import { SearchResult } from './SearchResult';

interface Props {
  found: readonly LibraryPhoto[];
  terms: readonly string[];
  onOpen: (photoId: string) => void;
}

const keepsNoPosition = { disabled: true };
/** Every keystroke sets each mounted row's text again, so few are kept beyond the screen. */
const DRAW_DISTANCE = 40;

export const SearchResults = memo(function SearchResults({
  found,
  terms,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<LibraryPhoto>>(null);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [terms]);

  return (
    <FlashList
      ref={list}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SearchResult photo={item} terms={terms} onOpen={onOpen} />}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={keepsNoPosition}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('stories.search.noneTitle')}
          body={t('stories.search.noneBody')}
        />
      }
    />
  );
});
