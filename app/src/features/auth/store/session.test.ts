import AsyncStorage from '@react-native-async-storage/async-storage';

import { authHeaders } from '@/lib/http';

import {
  beginSession,
  endSession,
  markWiped,
  rememberProfile,
  restoreSession,
  useSession,
} from './session';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

const user = { id: 'first', email: 'first@example.com', displayName: 'First' };

async function relaunch() {
  useSession.setState(useSession.getInitialState(), true);
  await restoreSession();
  return useSession.getState();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await relaunch();
  await beginSession({ token: 'secret', user, isNewUser: false });
});

test('a launch restores the session from the device, with the token only in the keychain', async () => {
  expect(await relaunch()).toMatchObject({ user, token: 'secret' });
  expect(authHeaders()).toEqual({ Authorization: 'Bearer secret' });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('secret');
});

test('a token that an earlier install left in the keychain is dropped', async () => {
  await AsyncStorage.clear();
  expect(await relaunch()).toMatchObject({ user: null, token: null });
  expect(authHeaders()).toEqual({});
  expect(mockKeychain.size).toBe(0);
});

test('an expired session owes no wipe, and offers its address again', async () => {
  await endSession('expired');
  expect(useSession.getState()).toMatchObject({
    user: null,
    wipesOwed: [],
    typedEmail: user.email,
  });
});

test.each(['signedOut', 'deleted'])('once %s, a wipe is owed until it is done', async (ending) => {
  await endSession(ending);
  expect(await relaunch()).toMatchObject({ user: null, wipesOwed: ['first'], typedEmail: '' });
  await markWiped('first');
  expect((await relaunch()).wipesOwed).toEqual([]);
});

test("a late answer for the last account does not replace the next one's profile", async () => {
  await endSession('signedOut');
  await beginSession({ token: 'other', user: { ...user, id: 'second' }, isNewUser: false });
  await rememberProfile(user);
  expect((await relaunch()).user.id).toBe('second');
});
