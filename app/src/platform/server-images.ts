/** Images that need the session's token. On a phone, expo-image fetches and keeps them. */

import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { authHeaders, serverUrl } from '@/lib/http';

/** With `keepAs`, a browser keeps the image for reading offline. */
type UseServerImage = (path?: string, keepAs?: 'thumb' | 'full') => ImageSource | undefined;

export const useServerImage: UseServerImage = (path) =>
  useMemo(() => (path ? { uri: serverUrl + path, headers: authHeaders() } : undefined), [path]);

export async function forgetImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
