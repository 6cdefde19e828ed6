import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'import';

/** A browser may refuse, and has no wake lock on a plain-http address. The import goes on anyway. */
export function useStayAwake(isNeeded: boolean): void {
  useEffect(() => {
    if (!isNeeded) return;
    const activated = activateKeepAwakeAsync(TAG);
    activated.catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  }, [isNeeded]);
}
