/** The session token, in the phone's keychain. */

import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './token.types';

const KEY = 'session-token';
// Readable while the phone is locked, so that a launch in the background is not a sign-out.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token) => SecureStore.setItemAsync(KEY, token, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
