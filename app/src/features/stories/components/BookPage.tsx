import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PhotoImage, type LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { color, size, space } from '@/lib/tokens';

import { readingColumn } from './reading-column';
import { storyType } from './story-type';

interface Props {
  photo: LibraryPhoto;
  onOpen: (photoId: string) => void;
}

/** A taller photo is fitted into a square, so that its story starts on the same screen. */
const NARROWEST_SHAPE = 1;

export const BookPage = memo(function BookPage({ photo, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().date(photo.shown);
  const aspectRatio = Math.max(photo.width / (photo.height || 1), NARROWEST_SHAPE);
  return (
    <View style={styles.page} testID="story-page">
      <Touchable aria-label={t('stories.book.open', { date })} onPress={() => onOpen(photo.id)}>
        <PhotoImage photo={photo} size="full" style={{ aspectRatio }} />
      </Touchable>
      <Text variant="title" accent role="heading">
        {photo.shown.source === 'added' ? t('stories.book.added', { date }) : date}
      </Text>
      {photo.needsDate && photo.shown.source !== 'added' && (
        <Text variant="caption" tone="secondary">
          {t(`dating.origin.${photo.shown.source}`)}
        </Text>
      )}
      <Text selectable style={storyType}>
        {photo.story}
      </Text>
      <View style={styles.rule} />
    </View>
  );
});

const styles = StyleSheet.create({
  page: {
    ...readingColumn,
    paddingVertical: space.lg,
    gap: space.md,
  },
  rule: {
    width: space.xxl,
    height: size.hairline,
    marginTop: space.gutter,
    alignSelf: 'center',
    backgroundColor: color.outline,
  },
});
