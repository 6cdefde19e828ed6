import type { RefCallback } from 'react';

/** Gives the ref for a view that can be covered. On a phone, focus is left to the system. */
export const useFocusReturn: (isCovered: boolean) => RefCallback<unknown> | null = () => null;
