import { useCallback, useEffect, useState } from 'react';

import { useConnectivity } from './connectivity';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

interface Retries {
  /** Rises when it is time to load again. */
  retryCount: number;
  onFailure: () => void;
}

/** A weak signal drops requests while the device still calls itself online, so time counts too. */
export function useRetries(path: string | undefined): Retries {
  const [retryCount, setRetryCount] = useState(0);
  const [failedPath, setFailedPath] = useState<string>();
  const hasFailed = path !== undefined && path === failedPath;

  useEffect(() => {
    if (!hasFailed) return;
    function retry(): void {
      setFailedPath(undefined);
      setRetryCount(retryCount + 1);
    }
    const pause = setTimeout(retry, Math.min(FIRST_PAUSE_MS * 2 ** retryCount, LONGEST_PAUSE_MS));
    const unsubscribe = useConnectivity.subscribe(({ online }) => online && retry());
    return () => {
      clearTimeout(pause);
      unsubscribe();
    };
  }, [hasFailed, retryCount]);

  return { retryCount, onFailure: useCallback(() => setFailedPath(path), [path]) };
}
