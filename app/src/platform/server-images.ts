/** Images that need the session's token. On a phone, expo-image fetches and keeps them. */

import { Image, type ImageSource } from 'expo-image';
import { useEffect, useMemo, useRef, type Ref } from 'react';

import { authHeaders, serverUrl } from '@/lib/http';
import { useRetries } from '@/lib/retries';

/** Props for an `Image`. */
interface ServerImage {
  source?: ImageSource;
  ref?: Ref<Image>;
  onError?: () => void;
}

/** With `keepAs`, a browser keeps the image for reading offline. */
type UseServerImage = (path?: string, keepAs?: 'thumb' | 'full') => ServerImage;

export const useServerImage: UseServerImage = (path) => {
  const ref = useRef<Image>(null);
  const { retryCount, onFailure } = useRetries(path);
  useEffect(() => {
    if (retryCount > 0) void ref.current?.reloadAsync();
  }, [retryCount]);
  const source = useMemo(
    () => (path ? { uri: serverUrl + path, headers: authHeaders() } : undefined),
    [path],
  );
  return { source, ref, onError: onFailure };
};

export async function forgetImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
