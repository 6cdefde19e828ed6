import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { OAuth2Issuer, OAuth2Server } from 'oauth2-mock-server';
import { afterAll, expect, it, vi } from 'vitest';

import { PASSWORD, refusal, useServer } from '../../../test/harness';

const google = new OAuth2Server();
const server = useServer(async () => {
  await google.issuer.keys.generate('RS256', { kid: 'current' });
  await google.start(0, '127.0.0.1');
  google.issuer.url = `http://127.0.0.1:${google.address().port}`;
  return {
    GOOGLE_CLIENT_IDS: 'for-web, ios=for-ios,android=for-android',
    GOOGLE_ISSUER: google.issuer.url,
    GOOGLE_KEYS_URL: `${google.issuer.url}/jwks`,
  };
});
afterAll(() => google.stop());

async function signIn(claims: object = {}, issuer = google.issuer) {
  const usual = {
    sub: randomUUID(),
    aud: 'for-web',
    email: `${randomUUID()}@example.com`,
    email_verified: true,
    name: 'Rumana Akter',
  };
  const idToken = await issuer.buildToken({
    scopesOrTransform: (_, payload) => Object.assign(payload, usual, claims),
  });
  return server.post('/auth/google', { idToken });
}

it("offers each platform's client id", async () => {
  expect((await server.client()('GET', '/auth/options')).body.googleClientIds).toEqual({
    web: 'for-web',
    ios: 'for-ios',
    android: 'for-android',
  });
});

it('makes an account, and finds it again from another platform under a changed address', async () => {
  const { body: first } = await signIn({ sub: 'rumana' });
  expect(first).toMatchObject({
    isNewUser: true,
    user: { displayName: 'Rumana Akter', aiConsent: false },
  });
  const { body: second } = await signIn({ sub: 'rumana', aud: 'for-ios' });
  expect(second.isNewUser).toBe(false);
  expect((await server.withToken(second.token)('GET', '/me')).body.id).toBe(first.user.id);
  expect((await server.post('/auth/login', { email: first.user.email, password: '' })).status).toBe(
    401,
  );
});

it('never uses the address as a display name', async () => {
  const { body } = await signIn({ name: 'rumana@example.com', email: 'rumana@example.com' });
  expect(body.user.displayName).toBe('Family member');
});

it.each([
  { aud: 'another-app' },
  { iss: 'https://example.com' },
  { exp: 1 },
  { exp: undefined },
  { email_verified: false },
  { email: undefined },
])('refuses a token with %o', async (claims) => {
  expect(await signIn(claims)).toMatchObject(refusal(401, 'google_token_invalid'));
});

it('refuses a token signed with another key, and one that is no token', async () => {
  const forger = new OAuth2Issuer();
  forger.url = google.issuer.url;
  await forger.keys.generate('RS256', { kid: 'current' });
  expect(await signIn({}, forger)).toMatchObject(refusal(401, 'google_token_invalid'));
  expect(await server.post('/auth/google', { idToken: 'x' })).toMatchObject(
    refusal(401, 'google_token_invalid'),
  );
});

it('joins a password account only after its address was proved by mail', async () => {
  const { id, email } = await server.signUp();
  expect(await signIn({ email })).toMatchObject(refusal(409, 'email_has_password'));

  await server.post('/auth/forgot', { email });
  await vi.waitUntil(() => server.log.includes('a mail was written'), { timeout: 20_000 });
  const code = /^[\d ]{11}$/m.exec(await readFile((await server.files('mail'))[0], 'utf8'))![0];
  await server.post('/auth/reset', { email, code, password: PASSWORD });
  expect((await signIn({ email })).body).toMatchObject({ isNewUser: false, user: { id } });
  expect(await signIn({ email, sub: 'someone-else' })).toMatchObject(refusal(409, 'email_taken'));
});
