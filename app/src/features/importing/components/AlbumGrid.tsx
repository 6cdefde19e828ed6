import { Image } from 'expo-image';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import { color, size, space } from '@/lib/tokens';
import { listAlbumPhotos } from '@/platform/albums';
import type { AlbumPhoto } from '@/platform/picking.types';

import { useLoaded } from '../hooks/useLoaded';
import { importedAssetIds } from '../store/imported-assets';
import { AlbumsAbsent } from './AlbumsAbsent';

interface Props {
  albumId: string | null;
  onAdd: (photos: AlbumPhoto[]) => void;
  onRetry: () => void;
}

const FIRST_PAGE = 120;

export function AlbumGrid({ albumId, onAdd, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // Each page reads from the start, so a photo that arrives meanwhile shifts nothing out of sight.
  const [limit, setLimit] = useState(FIRST_PAGE);
  const page = useLoaded(useCallback(() => listAlbumPhotos(albumId, limit), [albumId, limit]));
  const imported = useLoaded(importedAssetIds).value;
  const [chosen, setChosen] = useState<ReadonlyMap<string, AlbumPhoto>>(new Map());
  const photos = page.value;
  if (!photos?.length)
    return <AlbumsAbsent isLoaded={!!photos} hasFailed={page.hasFailed} onRetry={onRetry} />;

  function toggle(photo: AlbumPhoto): void {
    const next = new Map(chosen);
    if (!next.delete(photo.assetId)) next.set(photo.assetId, photo);
    setChosen(next);
  }

  async function chooseAll(): Promise<void> {
    const fresh = (await listAlbumPhotos(albumId)).filter(({ assetId }) => !imported?.has(assetId));
    setChosen(new Map(fresh.reverse().map((photo) => [photo.assetId, photo])));
  }

  return (
    <>
      <List
        data={photos}
        extraData={[chosen, imported]}
        numColumns={3}
        keyExtractor={({ assetId }) => assetId}
        onEndReached={() => photos.length === limit && setLimit(limit * 2)}
        onEndReachedThreshold={2}
        renderItem={({ item: photo }) => {
          const { assetId, fileName } = photo;
          const mark = imported?.has(assetId) ? t('importing.albums.imported') : null;
          const name = fileName ?? t('importing.unnamed');
          return (
            <Touchable
              role="checkbox"
              aria-checked={chosen.has(assetId)}
              aria-label={mark ? `${name}, ${mark}` : name}
              onPress={() => toggle(photo)}
              style={styles.tile}
            >
              <Image source={assetId} recyclingKey={assetId} style={styles.picture} />
              <Tick isChosen={chosen.has(assetId)} />
              {mark && (
                <Text
                  variant="caption"
                  tone="inverse"
                  centered
                  maxFontSizeMultiplier={1.2}
                  style={styles.mark}
                >
                  {mark}
                </Text>
              )}
            </Touchable>
          );
        }}
      />
      <Pinned style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        <Button
          kind="secondary"
          label={t(chosen.size > 0 ? 'importing.albums.selectNone' : 'importing.albums.selectAll')}
          onPress={() => (chosen.size > 0 ? setChosen(new Map()) : void chooseAll().catch(onRetry))}
          style={styles.action}
        />
        <Button
          label={
            chosen.size > 0
              ? t('importing.albums.addChosen', { count: chosen.size })
              : t('importing.add')
          }
          disabled={chosen.size === 0}
          onPress={() => onAdd([...chosen.values()])}
          style={styles.action}
        />
      </Pinned>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: 1 },
  picture: { flex: 1, backgroundColor: color.field },
  mark: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: color.badge },
  footer: {
    flexDirection: 'row',
    padding: space.md,
    gap: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairline,
  },
  action: { flex: 1, paddingHorizontal: space.md },
});
