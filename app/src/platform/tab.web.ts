/** Tells whether the browser tab that picked a file is still open. */

import { newId } from '@/lib/ids';

import type { Source } from './picking.types';

export const tabId = newId();

const lockOf = (id: string): string => `tab/${id}`;
const openedAt = Date.now();
const closings = new Map<string, Promise<void>>();
const never = new Promise<void>(() => undefined);

// The browser frees a lock when its tab closes. A plain-http address has no locks.
if (window.isSecureContext) void navigator.locks.request(lockOf(tabId), () => never);

export function whenClosed({ id, pickedAt }: NonNullable<Source['tab']>): Promise<void> {
  if (id === tabId) return Promise.resolve();
  if (!window.isSecureContext) return pickedAt < openedAt ? Promise.resolve() : never;
  const closing = closings.get(id) ?? navigator.locks.request(lockOf(id), () => undefined);
  closings.set(id, closing);
  return closing;
}
