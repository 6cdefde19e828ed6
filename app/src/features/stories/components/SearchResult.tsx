import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { scaled } from '@/lib/text-scale';
import { color, space } from '@/lib/tokens';

import { excerptOf, type ExcerptPart } from '../search/excerpt';
import { readingColumn } from './reading-column';
import { SearchThumb, THUMB_SIZE } from './SearchThumb';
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

export const LEAST_ROW_HEIGHT = THUMB_SIZE + 2 * space.md;

function Row({ photo, excerpt, onOpen }: RowProps): ReactElement {
  const format = useFormat();

  return (
    <Touchable style={styles.row} onPress={() => onOpen(photo.id)} testID="search-result">
      <SearchThumb photo={photo} />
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

export function SearchResult({ terms, ...props }: Props): ReactElement {
  const { story, fileName } = props.photo;
  const excerpt = excerptOf(story ?? '', terms) ?? excerptOf(fileName ?? '', terms);
  return <SteadyRow {...props} excerpt={excerpt} />;
}

const styles = StyleSheet.create({
  row: {
    ...readingColumn,
    flexDirection: 'row',
    paddingVertical: space.md,
    gap: space.md,
  },
  words: { flex: 1 },
  excerpt: { ...storyType, fontSize: scaled(17), lineHeight: scaled(28) },
  match: { backgroundColor: color.highlight },
});
