/** A photo's picture: from the staged file until it is stored, then from the server. */

import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';

import { useServerImage } from '@/platform/server-images';

import { currentLibrary } from '../open-library';
import { awaitPicture } from '../store/awaited-pictures';
import type { LibraryPhoto } from '../types';

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  photo: LibraryPhoto;
  size: 'thumb' | 'full';
}

function useStagedSource(photoId: string, isStaged: boolean): ImageSource | undefined {
  const [loaded, setLoaded] = useState<{ photoId: string; source: ImageSource }>();
  useEffect(() => {
    if (!isStaged) return;
    let isWanted = true;
    const preview = currentLibrary()?.staged.preview(photoId);
    void preview?.then((file) => {
      if (file && isWanted) setLoaded({ photoId, source: { uri: file.uri } });
    });
    return () => {
      isWanted = false;
      void preview?.then((file) => file?.release());
    };
  }, [photoId, isStaged]);
  return loaded?.photoId === photoId ? loaded.source : undefined;
}

/** Memoised, because in a browser each drawing of an expo-image measures the page. */
export const PhotoImage = memo(function PhotoImage({
  photo,
  size,
  ...imageProps
}: PhotoImageProps): ReactElement {
  const { id, remote } = photo;
  const path = size === 'thumb' ? remote?.thumbUrl : remote?.url;
  const thumbhash = remote?.thumbhash;
  const isUnshrunk = !remote && photo.width === 0;
  const staged = useStagedSource(id, !remote && !isUnshrunk);
  useEffect(
    () => (isUnshrunk ? awaitPicture(id, size === 'full') : undefined),
    [id, size, isUnshrunk],
  );
  const stored = useServerImage(path, size);
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : undefined), [thumbhash]);
  const fit = size === 'thumb' ? 'cover' : 'contain';
  return (
    <Image
      {...stored}
      source={stored.source ?? staged}
      placeholder={placeholder}
      contentFit={fit}
      placeholderContentFit={fit}
      recyclingKey={id}
      cachePolicy={stored.source ? 'memory-disk' : 'memory'}
      accessibilityLabel=""
      {...imageProps}
    />
  );
});
