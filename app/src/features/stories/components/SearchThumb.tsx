/** A row that the next keystroke replaces never fetches its picture, which saves time and data. */

import {
  createContext,
  memo,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage, type LibraryPhoto } from '@/features/library';
import { color, radius } from '@/lib/tokens';

export const THUMB_SIZE = 72;
/** Longer than the pause between two keys. */
const SETTLE_MS = 400;

const SettledIds = createContext<ReadonlySet<string>>(new Set());

interface Props {
  found: readonly LibraryPhoto[];
  children: ReactNode;
}

export function ThumbsOnceSettled({ found, children }: Props): ReactElement {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  useEffect(() => {
    const timer = setTimeout(() => setIds(new Set(found.map(({ id }) => id))), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [found]);
  return <SettledIds value={ids}>{children}</SettledIds>;
}

export const SearchThumb = memo(function SearchThumb({
  photo,
}: {
  photo: LibraryPhoto;
}): ReactElement {
  if (!use(SettledIds).has(photo.id)) return <View style={styles.thumb} />;
  return <PhotoImage photo={photo} size="thumb" placeholder={null} style={styles.thumb} />;
});

const styles = StyleSheet.create({
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.sm,
    backgroundColor: color.field,
  },
});
