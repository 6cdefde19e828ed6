import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { toBanglaDigits } from '@family/core';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { PASSWORD, refusal, useServer } from '../../../test/harness';
import { sha256 } from '../../infra/sha256';

const NEW_PASSWORD = 'a brand new one';
const codeIn = (letter: string) => /^\d{3} \d{3} \d{3}/m.exec(letter)![0];
const patience = { timeout: 20_000 };

describe('by SMTP', () => {
  const inbox: { to: string; message: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
      done();
    },
  });
  const server = useServer(async () => {
    await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    return { SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}` };
  });
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

  async function accountWithCode() {
    const account = await server.signUp();
    await server.post('/auth/forgot', { email: account.email });
    const { message } = await vi.waitUntil(
      () => inbox.find(({ to }) => to === account.email),
      patience,
    );
    const code = codeIn(message);
    const reset = (typed: string, address?: string) =>
      server.post(
        '/auth/reset',
        { email: account.email, code: typed, password: NEW_PASSWORD },
        address,
      );
    return { ...account, code, wrongCode: '000000', reset };
  }

  it('replaces the password once, and ends the other sign-ins', async () => {
    const { email, code, reset, call } = await accountWithCode();
    const answers = await Promise.all([reset(code), reset(code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);

    const { token } = answers.find(({ status }) => status === 200)!.body;
    expect((await server.withToken(token)('GET', '/me')).body.email).toBe(email);
    expect(await call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
    expect((await server.post('/auth/login', { email, password: PASSWORD })).status).toBe(401);
    expect((await server.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);

    await server.withToken(token)('DELETE', '/me');
    expect(await call('GET', '/me')).toMatchObject(refusal(401, 'account_deleted'));
  });

  it('reads a code typed in Bangla digits, without its spaces', async () => {
    const { code, reset } = await accountWithCode();
    expect((await reset(toBanglaDigits(code.replaceAll(' ', '')))).status).toBe(200);
  });

  it('lets a code expire', async () => {
    const { code, reset } = await accountWithCode();
    server.clockOffsetMs += 60 * 60_000;
    expect(await reset(code)).toMatchObject(refusal(400, 'reset_code_invalid'));
  });

  it("stops a stranger after ten tries, and still takes the owner's", async () => {
    const { code, wrongCode, reset } = await accountWithCode();
    for (let count = 0; count < 10; count++)
      expect((await reset(wrongCode, '198.51.100.7')).status).toBe(400);
    expect(await reset(code, '198.51.100.7')).toMatchObject(refusal(429, 'too_many_attempts'));
    expect((await reset(code)).status).toBe(200);
  });

  it('bounds guesses from many addresses, and still takes a device that has signed in', async () => {
    const { email, code, wrongCode, reset } = await accountWithCode();
    const phone = await server.deviceOf(email);
    await reset(wrongCode);
    await server.services.db
      .updateTable('attempts')
      .set({ count: 199 })
      .where('scope', '=', 'reset')
      .where('subjectHash', '=', sha256(email))
      .execute();
    expect((await reset(wrongCode, '203.0.113.1')).status).toBe(400);
    expect(await reset(code, '203.0.113.2')).toMatchObject(refusal(429, 'too_many_attempts'));
    const answer = await phone('POST', '/auth/reset', { email, code, password: NEW_PASSWORD });
    expect(answer.status).toBe(200);
  });

  it('leaves the owner a working code, however many a stranger asks for', async () => {
    const { email, code, reset } = await accountWithCode();
    const answers = await Promise.all(
      Array.from({ length: 25 }, () => server.post('/auth/forgot', { email })),
    );
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([204]));
    const letters = () => inbox.filter(({ to }) => to === email);
    await vi.waitFor(() => expect(letters()).toHaveLength(3), patience);

    server.clockOffsetMs += 30 * 60_000;
    await server.post('/auth/forgot', { email });
    await vi.waitFor(() => expect(letters()).toHaveLength(4), patience);
    expect((await reset(code)).status).toBe(200);
    expect((await reset(codeIn(letters()[3].message))).status).toBe(400);
  });

  it('answers alike for an address with no account, and mails it nothing', async () => {
    const email = 'nobody@example.com';
    const known = await server.post('/auth/forgot', { email: (await server.signUp()).email });
    const unknown = await server.post('/auth/forgot', { email });
    expect([unknown.status, unknown.bytes]).toEqual([known.status, known.bytes]);
    expect(
      await server.post('/auth/reset', { email, code: '123456', password: NEW_PASSWORD }),
    ).toMatchObject(refusal(400, 'reset_code_invalid'));
    expect(inbox.map(({ to }) => to)).not.toContain(email);
  });
});

describe('with no SMTP server', () => {
  const server = useServer();

  it('writes the letter under the data folder, and logs where but no secret', async () => {
    const { email, token, addPhoto, edit } = await server.signUp();
    await edit((await addPhoto()).id, { story: 'a private story', storyRevision: 0 });
    await server.post('/auth/forgot', { email, language: 'bn' });
    await vi.waitUntil(() => server.log.includes('a mail was written'), patience);

    const [file] = await server.files('mail');
    const letter = await readFile(file, 'utf8');
    const code = codeIn(letter);
    expect(letter).toContain('কোডটি');
    expect((await server.post('/auth/reset', { email, code, password: NEW_PASSWORD })).status).toBe(
      200,
    );

    expect(server.log).toContain(file);
    expect(server.log).not.toMatch(new RegExp(`(?<![\\w.])${code}(?![\\w.])`));
    for (const secret of [token, PASSWORD, NEW_PASSWORD, 'a private story'])
      expect(server.log).not.toContain(secret);
  });
});
