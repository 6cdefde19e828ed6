import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { authHeaders } from '@/lib/http';
import { useRetries } from '@/lib/retries';

import { clearKept, keep, readKept } from './kept-images.web';
import type * as Phone from './server-images';

interface Wanted {
  path: string;
  keepAs?: 'thumb' | 'full';
}

async function load({ path, keepAs }: Wanted, signal: AbortSignal): Promise<Blob> {
  const kept = keepAs && (await readKept(keepAs, path).catch(console.warn));
  if (kept) return kept;
  const headers = authHeaders();
  const image = await (await fetch(path, { headers, signal })).blob();
  // A refusal, or a Wi-Fi sign-in page.
  if (image.type !== 'image/jpeg') throw new Error(`${path} gave no image`);
  const isSameSession = headers.Authorization === authHeaders().Authorization;
  if (keepAs && isSameSession) keep(keepAs, path, image).catch(console.warn);
  return image;
}

export const useServerImage: typeof Phone.useServerImage = (path, keepAs) => {
  const wanted = useMemo(() => (path ? { path, keepAs } : undefined), [path, keepAs]);
  const [shown, setShown] = useState<{ wanted: Wanted; source: ImageSource }>();
  const { retryCount, onFailure } = useRetries(path);

  useEffect(() => {
    if (!wanted) return;
    const interest = new AbortController();
    const { signal } = interest;
    load(wanted, signal).then(
      (image) => {
        if (signal.aborted) return;
        const uri = URL.createObjectURL(image);
        signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
        setShown({ wanted, source: { uri } });
      },
      () => signal.aborted || onFailure(),
    );
    return () => interest.abort();
  }, [wanted, retryCount, onFailure]);

  return { source: shown?.wanted === wanted ? shown?.source : undefined };
};

export const forgetImages: typeof Phone.forgetImages = clearKept;
