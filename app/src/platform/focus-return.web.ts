import { useCallback, useEffect, useRef } from 'react';

import type * as phone from './focus-return';
import { isTextField } from './text-field.web';

/** Without it, Tab would start again from the top of a long grid after every photo. */
export const useFocusReturn: typeof phone.useFocusReturn = (isCovered) => {
  const lastFocused = useRef<EventTarget | null>(null);

  useEffect(() => {
    const control = lastFocused.current;
    if (isCovered || !(control instanceof HTMLElement)) return;
    const isFocusLost = document.activeElement?.matches('body, [aria-hidden="true"] *');
    const wouldOpenKeyboard = isTextField(control);
    if (isFocusLost && !wouldOpenKeyboard) control.focus({ preventScroll: true });
  }, [isCovered]);

  return useCallback((view: unknown) => {
    if (!(view instanceof HTMLElement)) return;
    // React's onFocus would also report controls in a sheet, which are gone by the return.
    view.addEventListener('focusin', ({ target }) => (lastFocused.current = target));
  }, []);
};
