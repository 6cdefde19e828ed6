import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { EmptyPage } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { useLibrary, usePhoto } from '@/features/library';
import { StrandedTexts } from '@/features/stories';
import { useErrorText } from '@/lib/error-text';
import type { ScreenProps } from '@/lib/routes';

import { PhotoDetail } from '../components/PhotoDetail';
import { useNeighbours } from '../hooks/useNeighbours';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactElement {
  const { photoId } = route.params;
  const errorText = useErrorText();
  const photo = usePhoto(photoId);
  const neighbours = useNeighbours(photoId);
  const isLoading = useLibrary((state) => state.status === 'opening' || state.isRefreshing);
  const [isEnlarged, setEnlarged] = useState(false);
  const isLeaving = !useIsFocused();
  const sourceHash = useRef<string | null>(null);

  // A photo still being imported can turn out to be one that the library has: stay with that one.
  useEffect(() => {
    if (photo) sourceHash.current = photo.sourceHash;
    else if (sourceHash.current) {
      const { photos } = useLibrary.getState();
      const twin = photos.find((other) => other.sourceHash === sourceHash.current);
      if (twin) navigation.setParams({ photoId: twin.id });
    }
  }, [photo, navigation]);

  return (
    <Screen dark={!!photo || isLoading || isLeaving} testID="photo-screen">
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
            !isLeaving && (
              <EmptyPage
                icon="image-outline"
                title={errorText('not_found')}
                top={<StrandedTexts photoId={photoId} />}
              />
            )
          )}
        </>
      )}
    </Screen>
  );
}
