import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { useLibrary } from '@/features/library';

import { BookPage } from './BookPage';
import { StrandedTexts } from './StrandedTexts';

interface Props {
  onOpen: (photoId: string) => void;
}

/** Every story, oldest first. */
export const Book = memo(function Book({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const photos = useLibrary((state) => state.photos);
  const isOpen = useLibrary((state) => state.status === 'open' && state.hasSynced);
  const pages = useMemo(() => photos.filter(({ story }) => story !== null).reverse(), [photos]);
  const [newest] = photos;

  return (
    <List
      data={pages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BookPage photo={item} onOpen={onOpen} />}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={StrandedTexts}
      ListEmptyComponent={
        isOpen ? (
          <EmptyState
            icon="book-outline"
            title={t('stories.book.emptyTitle')}
            body={t('stories.book.emptyBody')}
          >
            {newest && (
              <Button label={t('stories.book.start')} compact onPress={() => onOpen(newest.id)} />
            )}
          </EmptyState>
        ) : null
      }
    />
  );
});
