/**
 * Each keystroke changes the first screenful, so that is drawn as plain rows. The recycling list,
 * which measures every row that it sets, takes the rest only once the person scrolls.
 */

import type { FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Text } from '@/components/Text';
import type { LibraryPhoto } from '@/features/library';

import { readingColumn } from './reading-column';
import { LEAST_ROW_HEIGHT, SearchResult } from './SearchResult';
import { ThumbsOnceSettled } from './SearchThumb';

interface Props {
  found: readonly LibraryPhoto[];
  terms: readonly string[];
  onOpen: (photoId: string) => void;
}

/** Of the title, the search box and the tabs. The first rows must overflow the rest, or nothing scrolls. */
const LEAST_BARS_HEIGHT = 180;
const keepsNoPosition = { disabled: true };

/** Reaches the list's header without redrawing the list. */
const FirstRows = createContext<ReactNode>(null);
const Header = (): ReactNode => use(FirstRows);

const NothingFound = memo(function NothingFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('stories.search.noneTitle')}
      body={t('stories.search.noneBody')}
    />
  );
});

/** Inside the list: above it, its coming and going would resize the list and the book behind. */
const FoundCount = memo(function FoundCount({ total }: { total: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      tone="secondary"
      style={readingColumn}
      aria-live="polite"
      testID="search-count"
    >
      {t('stories.search.found', { total })}
    </Text>
  );
});

export const SearchResults = memo(function SearchResults({
  found,
  terms,
  onOpen,
}: Props): ReactElement {
  const list = useRef<FlashListRef<LibraryPhoto>>(null);
  const room = useWindowDimensions().height - LEAST_BARS_HEIGHT;
  const firstCount = Math.max(2, Math.ceil(room / LEAST_ROW_HEIGHT));
  const [scrolledTerms, setScrolledTerms] = useState<Props['terms']>([]);
  const scrolled = scrolledTerms === terms ? found : null;
  const isAtTop = useRef(true);
  const onScroll = useLatestCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    isAtTop.current = nativeEvent.contentOffset.y <= 0;
    if (!isAtTop.current) setScrolledTerms(terms);
  });
  useLayoutEffect(() => {
    if (!isAtTop.current) list.current?.scrollToTop({ animated: false });
  }, [terms]);

  const rest = useMemo(
    () => (
      <List
        ref={list}
        data={scrolled?.slice(firstCount)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResult photo={item} terms={scrolledTerms} onOpen={onOpen} />
        )}
        onScroll={onScroll}
        maintainVisibleContentPosition={keepsNoPosition}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={Header}
      />
    ),
    [scrolled, scrolledTerms, firstCount, onOpen, onScroll],
  );
  const firstRows = (
    <>
      {found.length > 0 ? (
        <FoundCount total={found.length} />
      ) : (
        terms.length > 0 && <NothingFound />
      )}
      {found.slice(0, firstCount).map((photo, position) => (
        <SearchResult key={position} photo={photo} terms={terms} onOpen={onOpen} />
      ))}
    </>
  );
  return (
    <ThumbsOnceSettled found={found}>
      <FirstRows value={firstRows}>{rest}</FirstRows>
    </ThumbsOnceSettled>
  );
});
