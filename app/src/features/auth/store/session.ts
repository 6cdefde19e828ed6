/** Who is signed in. The user is kept on the device, so the app opens with no connection. */

import type { SignedIn, User } from '@family/core/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { setBearerToken } from '@/lib/http';
import { tokenStore } from '@/platform/token';

interface Stored {
  user: User | null;
  /** Has yet to answer the question about AI features. */
  isNewUser: boolean;
  /** Accounts whose data must leave this device. Stored, so that a wipe cut short is finished. */
  wipesOwed: string[];
}

interface Session extends Stored {
  token: string | null;
  /** The address in the sign-in forms, which carries over from one to the next. */
  typedEmail: string;
  /** Why the last session ended, for Welcome to explain. */
  ending: Ending | null;
}

type Ending = 'expired' | 'signedOut' | 'deleted';

const STORAGE_KEY = 'session';
const nobody = { user: null, token: null, isNewUser: false };

export const useSession = create<Session>(() => ({
  ...nobody,
  wipesOwed: [],
  typedEmail: '',
  ending: null,
}));

function apply(change: Partial<Session>): void {
  if (change.token !== undefined) setBearerToken(change.token);
  useSession.setState(change);
}

function store(change: Partial<Stored>): Promise<void> {
  const { user, isNewUser, wipesOwed } = { ...useSession.getState(), ...change };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ user, isNewUser, wipesOwed }));
}

function update(change: Partial<Session>): Promise<void> {
  const stored = store(change);
  apply(change);
  return stored;
}

export async function restoreSession(): Promise<void> {
  const [json, token] = await Promise.all([AsyncStorage.getItem(STORAGE_KEY), tokenStore.read()]);
  const stored = JSON.parse(json ?? '{}') as Partial<Stored>;
  if (stored.user && token) return apply({ ...stored, token });
  apply({ ...stored, ...nobody });
  // The keychain outlives an uninstall, so a token with no user beside it is someone else's.
  if (token) await tokenStore.clear();
}

export async function beginSession({ token, user, isNewUser }: SignedIn): Promise<void> {
  // Never one account's token beside another's user, wherever the app is killed.
  await tokenStore.clear();
  await store({ user, isNewUser });
  await tokenStore.write(token);
  await update({ token, user, isNewUser, typedEmail: '', ending: null });
}

/** An expired session keeps the account's drafts and waiting work. The other endings do not. */
export async function endSession(ending: Ending): Promise<void> {
  const { user, wipesOwed } = useSession.getState();
  if (!user) return;
  const after =
    ending === 'expired' ? { typedEmail: user.email } : { wipesOwed: [...wipesOwed, user.id] };
  await update({ ...nobody, ...after, ending });
  await tokenStore.clear();
}

export function markWiped(userId: string): Promise<void> {
  return update({ wipesOwed: useSession.getState().wipesOwed.filter((id) => id !== userId) });
}

/** An answer that arrives after its account has left is ignored. */
export async function rememberProfile(user: User): Promise<void> {
  if (useSession.getState().user?.id === user.id) await update({ user });
}

export function finishFirstRun(): Promise<void> {
  return update({ isNewUser: false });
}
