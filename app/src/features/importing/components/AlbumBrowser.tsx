/** The app's own way into the phone's library. Unlike Android's picker, it sees file names. */

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Overlay } from '@/components/Overlay';
import { Pinned } from '@/components/Pinned';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { color, space } from '@/lib/tokens';
import { allowMorePhotos, watchLibrary } from '@/platform/albums';
import type { AlbumPhoto, PhoneAlbum } from '@/platform/picking.types';

import type { GridReason } from '../hooks/useAddPhotos';
import { importPicked } from '../imports';
import { AlbumGrid } from './AlbumGrid';
import { AlbumList } from './AlbumList';

interface Props {
  reason: GridReason;
  onClose: () => void;
}

type Opened = Pick<PhoneAlbum, 'id' | 'title'>;

const wholeLibrary: Opened = { id: null, title: null };

export function AlbumBrowser({ reason, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isLimited = reason === 'limited';
  const [album, setAlbum] = useState(isLimited ? wholeLibrary : null);
  const [visit, setVisit] = useState(0);
  const lookAgain = (): void => setVisit((count) => count + 1);
  const back = album && !isLimited ? () => setAlbum(null) : onClose;

  // iOS reports newly allowed photos only as a change to the library.
  useEffect(() => (isLimited ? watchLibrary(lookAgain) : undefined), [isLimited]);

  function add(photos: AlbumPhoto[]): void {
    const albumName = album?.title ?? null;
    onClose();
    void importPicked(
      photos.map(({ assetId, fileName }) => ({ fileName, albumName, source: { assetId } })),
    );
  }

  const title = album ? (album.title ?? t('importing.albums.all')) : t('importing.addAlbum');
  return (
    <Overlay label={title} onClose={back}>
      <Screen header={<Header title={title} onBack={back} />}>
        {reason !== 'chosen' && (
          <Pinned style={styles.notice}>
            <Text variant="small">{t(`importing.albums.${reason}`)}</Text>
            {isLimited && (
              <Button
                compact
                kind="secondary"
                label={t('importing.albums.allowMore')}
                onPress={() => void allowMorePhotos().then(lookAgain, lookAgain)}
              />
            )}
          </Pinned>
        )}
        {album ? (
          <AlbumGrid key={visit} albumId={album.id} onAdd={add} onRetry={lookAgain} />
        ) : (
          <AlbumList key={visit} onOpen={setAlbum} onRetry={lookAgain} />
        )}
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.lg, gap: space.sm, backgroundColor: color.field },
});
