import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useLibrary, usePhoto } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import type { ScreenProps } from '@/lib/routes';

import { Loading } from '../components/NoPhotos';
import { PhotoDetail } from '../components/PhotoDetail';
import { useNeighbours } from '../hooks/useNeighbours';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactElement {
  const { photoId } = route.params;
  const errorText = useErrorText();
  const photo = usePhoto(photoId);
  const neighbours = useNeighbours(photoId);
  const isLoading = useLibrary((state) => state.status === 'opening' || state.isRefreshing);
  const [isEnlarged, setEnlarged] = useState(false);

  return (
    <Screen dark testID="photo-screen">
      {photo ? (
        <PhotoDetail
          key={photoId}
          photo={photo}
          neighbours={neighbours}
          isEnlarged={isEnlarged}
          onEnlarge={setEnlarged}
          onShow={(shownId) => navigation.setParams({ photoId: shownId })}
        />
      ) : (
        <>
          <Header onBack={navigation.goBack} />
          {isLoading ? (
            <Loading />
          ) : (
            <EmptyState icon="image-outline" title={errorText('not_found')} />
          )}
        </>
      )}
    </Screen>
  );
}
