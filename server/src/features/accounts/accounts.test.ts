import { expect, it } from 'vitest';

import { PASSWORD, refusal, useServer } from '../../../test/harness';

const server = useServer();
const signIn = (email: string, password = PASSWORD, address?: string) =>
  server.post('/auth/login', { email, password }, address);

it('matches an email whatever its case or surrounding spaces', async () => {
  const { id } = await server.signUp(' Nanu@Example.com ');
  expect((await signIn('NANU@example.COM  ')).body).toMatchObject({
    isNewUser: false,
    user: { id, email: 'nanu@example.com', aiConsent: false },
  });
  expect(
    await server.post('/auth/signup', {
      email: 'nanu@example.com',
      password: PASSWORD,
      displayName: 'N',
    }),
  ).toMatchObject(refusal(409, 'email_taken'));
});

it.each([
  [{ email: 'nanu@' }, 'invalid_email'],
  [{ password: 'seven77' }, 'password_too_short'],
  [{ displayName: ' \u200d' }, 'text_empty'],
  [{ displayName: 'মু'.repeat(41) }, 'text_too_long'],
  [{ displayName: 7 }, 'invalid_request'],
])('refuses a sign-up with %j as %s', async (field, code) => {
  const body = { email: 'new@example.com', password: PASSWORD, displayName: 'N', ...field };
  expect(await server.post('/auth/signup', body)).toMatchObject(refusal(400, code));
});

it('gives one answer for a wrong password and an unknown address', async () => {
  const { email } = await server.signUp();
  const wrong = await signIn(email, 'not the password');
  expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
  expect((await signIn('nobody\u0000@example.com')).bytes).toEqual(wrong.bytes);
});

it('accepts a Bangla password however the keyboard encodes it', async () => {
  const email = 'bangla@example.com';
  await server.post('/auth/signup', { email, password: 'আমার বা\u09dcি ১৯৭১', displayName: 'নানু' });
  expect((await signIn(email, 'আমার বা\u09a1\u09bcি ১৯৭১')).status).toBe(200);
});

it('stores only hashes of passwords and tokens', async () => {
  const { id, token } = await server.signUp();
  const row = await server.services.db
    .selectFrom('users')
    .innerJoin('sessions', 'userId', 'id')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(token);
});

it('signs out one device and leaves the other', async () => {
  const phone = await server.signUp();
  const tablet = server.withToken((await signIn(phone.email)).body.token);
  expect((await phone.call('POST', '/auth/logout')).status).toBe(204);
  expect(await phone.call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
  expect((await tablet('GET', '/me')).status).toBe(200);
});

it('changes only the profile fields that are sent', async () => {
  const { call } = await server.signUp();
  const patch = async (edit: object) => (await call('PATCH', '/me', edit)).body;
  expect(await patch({ aiConsent: true })).toMatchObject({
    displayName: 'Rumana',
    aiConsentAt: expect.any(String),
  });
  expect(await patch({ displayName: ' রুমানা ' })).toMatchObject({
    displayName: 'রুমানা',
    aiConsent: true,
  });
  expect(await patch({})).toMatchObject({ displayName: 'রুমানা', aiConsent: true });
  expect(await patch({ aiConsent: false })).toMatchObject({ aiConsent: false, aiConsentAt: null });
});

it('allows ten wrong passwords in 15 minutes, without locking the owner out', async () => {
  const { email } = await server.signUp();
  const stranger = '198.51.100.7';
  const guesses = await Promise.all(
    Array.from({ length: 14 }, () => signIn(email, 'a wrong guess', stranger)),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
  expect((await signIn(email)).status).toBe(200);
  expect(await signIn(email, PASSWORD, stranger)).toMatchObject(refusal(429, 'too_many_attempts'));

  server.clockOffsetMs += 15 * 60_000;
  expect((await signIn(email, PASSWORD, stranger)).status).toBe(200);
});

it("keeps a stranger at the owner's own address from locking out the owner's device", async () => {
  const [{ email }, stranger] = [await server.signUp(), await server.signUp()];
  const [ownersPhone, strangersPhone] = [
    await server.deviceOf(email),
    await server.deviceOf(stranger.email),
  ];
  const statusOf = async (phone, password = 'a wrong guess') =>
    (await phone('POST', '/auth/login', { email, password })).status;

  for (let count = 0; count < 10; count++) expect(await statusOf(strangersPhone)).toBe(401);
  expect(await statusOf(strangersPhone)).toBe(429);
  expect((await signIn(email)).status).toBe(429);
  expect(await statusOf(ownersPhone, PASSWORD)).toBe(200);

  for (let count = 0; count < 10; count++) expect(await statusOf(ownersPhone)).toBe(401);
  expect(await statusOf(ownersPhone)).toBe(429);
});

it("counts an IPv6 subscriber's addresses as one", async () => {
  const { email } = await server.signUp();
  for (let host = 1; host <= 10; host++) await signIn(email, 'a wrong guess', `2001:db8::${host}`);
  expect((await signIn(email, PASSWORD, '2001:db8::ffff')).status).toBe(429);
  expect((await signIn(email, PASSWORD, '2001:db8:1::1')).status).toBe(200);
});

it('does not count right passwords', async () => {
  const { email } = await server.signUp();
  for (let count = 0; count < 12; count++) expect((await signIn(email)).status).toBe(200);
});

it('says when Google is not set up', async () => {
  expect((await server.client()('GET', '/auth/options')).body).toEqual({ googleClientIds: {} });
  expect(await server.post('/auth/google', { idToken: 'x' })).toMatchObject(
    refusal(501, 'google_not_configured'),
  );
});
