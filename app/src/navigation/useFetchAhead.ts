import { useEffect } from 'react';

import { useSession } from '@/features/auth';
import { useConnectivity } from '@/lib/connectivity';
import { fetchFonts } from '@/platform/font-files';
import { keepApp } from '@/platform/keep-app';
import { fetchZoom } from '@/platform/zoom';

const RETRY_MS = 10_000;

/** Once someone is signed in, a browser fetches what Welcome did without, before it is needed offline. */
export function useFetchAhead(): void {
  const isSignedIn = useSession(({ user }) => Boolean(user));
  const isOnline = useConnectivity(({ online }) => online);

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    const attempt = (): void =>
      void Promise.all([fetchFonts(), fetchZoom()])
        .then(keepApp)
        .then(
          () => clearInterval(timer),
          () => undefined,
        );
    const timer = setInterval(attempt, RETRY_MS);
    attempt();
    return () => clearInterval(timer);
  }, [isSignedIn, isOnline]);
}
