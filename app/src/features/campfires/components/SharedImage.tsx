import type { Entry } from '@family/core/contract';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { useServerImage } from '@/platform/server-images';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'testID'> {
  photo: NonNullable<Entry['photo']>;
  size: 'thumb' | 'full';
}

export function SharedImage({ photo, size, ...imageProps }: Props): ReactElement {
  const path = size === 'thumb' ? photo.thumbUrl : photo.url;
  // Not kept, since access to it can end at any time.
  const image = useServerImage(path);
  const placeholder = useMemo(() => ({ thumbhash: photo.thumbhash }), [photo.thumbhash]);
  return (
    <Image
      key={path}
      {...image}
      placeholder={placeholder}
      placeholderContentFit={imageProps.contentFit}
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
