import { createHash } from 'node:crypto';

import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { googleIdToken } from './google-id-token';

jest.mock('expo-application', () => ({ applicationId: 'app.example' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'the-id-token' })),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

function googleAnswers(query) {
  openAuthSessionAsync.mockImplementation(async (url, returnTo) => ({
    type: 'success',
    url: `${returnTo}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
}

test('trades the code for an ID token, with the verifier of its own challenge', async () => {
  googleAnswers('code=the-code');
  expect(await googleIdToken('client')).toBe('the-id-token');

  const asked = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
  const [exchange] = exchangeCodeAsync.mock.lastCall;
  expect(exchange).toMatchObject({ code: 'the-code', redirectUri: 'app.example:/oauthredirect' });
  expect(asked.get('code_challenge')).toBe(
    createHash('sha256').update(exchange.extraParams.code_verifier).digest('base64url'),
  );
});

test('backing out is no error, and a refusal is one', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await googleIdToken('client')).toBeNull();
  googleAnswers('error=access_denied');
  expect(await googleIdToken('client')).toBeNull();
  googleAnswers('error=invalid_request');
  await expect(googleIdToken('client')).rejects.toThrow('Google refused');
});
