import type { Entry } from '@family/core/contract';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { authHeaders, serverUrl } from '@/lib/http';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'testID'> {
  photo: NonNullable<Entry['photo']>;
  size: 'thumb' | 'full';
}

export function SharedImage({ photo, size, ...imageProps }: Props): ReactElement {
  const path = size === 'thumb' ? photo.thumbUrl : photo.url;
  // A browser fetches again whenever the source object changes.
  const source = useMemo(() => ({ uri: serverUrl + path, headers: authHeaders() }), [path]);
  const placeholder = useMemo(() => ({ thumbhash: photo.thumbhash }), [photo.thumbhash]);
  return (
    <Image
      key={path}
      source={source}
      placeholder={placeholder}
      placeholderContentFit={imageProps.contentFit}
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
