import { authApi } from '../api/auth-api';
import { endSession } from './session';

/** Works with no connection: the server is told if it can be, and the device forgets regardless. */
export function signOut(): Promise<void> {
  authApi.signOut().catch(() => undefined);
  return endSession('signedOut');
}

export async function deleteAccount(): Promise<void> {
  await authApi.deleteAccount();
  await endSession('deleted');
}
