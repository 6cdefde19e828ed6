import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { List } from '@/components/List';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/lib/text-scale';
import { color, radius, space } from '@/lib/tokens';
import { listAlbums } from '@/platform/albums';
import type { PhoneAlbum } from '@/platform/picking.types';

import { useLoaded } from '../hooks/useLoaded';
import { AlbumsAbsent } from './AlbumsAbsent';

interface Props {
  onOpen: (album: PhoneAlbum) => void;
  onRetry: () => void;
}

const MOST_SCALE_FOR_TWO = 1.5;

export function AlbumList({ onOpen, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const columns = useTextScale() > MOST_SCALE_FOR_TWO ? 1 : 2;
  const { value: albums, hasFailed } = useLoaded(listAlbums);
  if (!albums?.length)
    return <AlbumsAbsent isLoaded={!!albums} hasFailed={hasFailed} onRetry={onRetry} />;
  return (
    <List
      data={albums}
      numColumns={columns}
      contentContainerStyle={{ padding: space.md, paddingBottom: bottom + space.md }}
      renderItem={({ item: album }) => (
        <Touchable style={styles.album} onPress={() => onOpen(album)}>
          <Image source={album.coverId} recyclingKey={album.coverId} style={styles.cover} />
          <View>
            <Text variant="strong" numberOfLines={2}>
              {album.title ?? t('importing.albums.all')}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('importing.albums.count', { count: album.count })}
            </Text>
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  album: { padding: space.sm, gap: space.sm },
  cover: { aspectRatio: 1, borderRadius: radius.lg, backgroundColor: color.field },
});
