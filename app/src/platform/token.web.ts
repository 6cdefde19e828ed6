/** The session token in a browser, which has no keychain. */

import type { TokenStore } from './token.types';

const KEY = 'session-token';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  watch: (listener) => window.addEventListener('storage', ({ key }) => key === KEY && listener()),
};
