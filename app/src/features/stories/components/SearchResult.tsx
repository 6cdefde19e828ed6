import { memo, useEffect, useState, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PhotoImage, type LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { scaled } from '@/lib/text-scale';
import { color, radius, size, space } from '@/lib/tokens';

import { excerptOf, type ExcerptPart } from '../search/excerpt';
import { storyType } from './story-type';

interface Props {
  photo: LibraryPhoto;
  terms: readonly string[];
  onOpen: (photoId: string) => void;
}

interface RowProps extends Omit<Props, 'terms'> {
  /** Null when only the date matched. */
  excerpt: ExcerptPart[] | null;
}

const THUMB_SIZE = 72;
export const LEAST_ROW_HEIGHT = THUMB_SIZE + 2 * space.md;
/** Longer than the pause between two keys. */
const THUMB_DELAY_MS = 400;

/** A row that the next keystroke replaces never fetches its picture, which saves time and data. */
const Thumb = memo(function Thumb({ photo }: Pick<Props, 'photo'>): ReactElement {
  const [settledId, setSettledId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(photo.id), THUMB_DELAY_MS);
    return () => clearTimeout(timer);
  }, [photo.id]);
  if (settledId !== photo.id) return <View style={styles.thumb} />;
  return <PhotoImage photo={photo} size="thumb" placeholder={null} style={styles.thumb} />;
});

function Row({ photo, excerpt, onOpen }: RowProps): ReactElement {
  const format = useFormat();

  return (
    <Touchable style={styles.row} onPress={() => onOpen(photo.id)} testID="search-result">
      <Thumb photo={photo} />
      <View style={styles.words}>
        <Text variant="smallStrong">{format.date(photo.shown)}</Text>
        <NativeText style={styles.excerpt} numberOfLines={excerpt ? undefined : 2}>
          {excerpt?.map(({ text, isMatch }, position) =>
            isMatch ? (
              <NativeText key={position} style={styles.match} testID="search-match">
                {text}
              </NativeText>
            ) : (
              text
            ),
          ) ?? photo.story}
        </NativeText>
      </View>
    </Touchable>
  );
}

/** Whole words are marked, so one more letter mostly leaves a row as it is. */
const SteadyRow = memo(
  Row,
  (before, now) =>
    before.photo === now.photo &&
    before.onOpen === now.onOpen &&
    JSON.stringify(before.excerpt) === JSON.stringify(now.excerpt),
);

export function SearchResult({ photo, terms, onOpen }: Props): ReactElement {
  const excerpt = excerptOf(photo.story ?? '', terms) ?? excerptOf(photo.fileName ?? '', terms);
  return <SteadyRow photo={photo} excerpt={excerpt} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: size.reading,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    gap: space.md,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.sm,
    backgroundColor: color.field,
  },
  words: { flex: 1 },
  excerpt: { ...storyType, fontSize: scaled(17), lineHeight: scaled(28) },
  match: { backgroundColor: color.highlight },
});
