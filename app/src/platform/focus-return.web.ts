import { useCallback, useEffect, useRef } from 'react';

import type * as phone from './focus-return';

/** Without it, Tab would start again from the top of a long grid after every photo. */
export const useFocusReturn: typeof phone.useFocusReturn = (isCovered) => {
  const lastFocused = useRef<EventTarget | null>(null);

  useEffect(() => {
    const control = lastFocused.current;
    if (isCovered || !(control instanceof HTMLElement)) return;
    const isFocusLost = document.activeElement?.matches('body, [aria-hidden="true"] *');
    const wouldOpenKeyboard = control.matches('input, textarea');
    if (isFocusLost && !wouldOpenKeyboard) control.focus({ preventScroll: true });
  }, [isCovered]);

  return useCallback((view: unknown) => {
    if (!(view instanceof HTMLElement)) return;
    view.addEventListener('focusin', ({ target }) => (lastFocused.current = target));
  }, []);
};
