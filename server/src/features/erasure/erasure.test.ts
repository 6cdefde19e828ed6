import { readFile } from 'node:fs/promises';

import { sql } from 'kysely';
import { afterEach, expect, it, vi } from 'vitest';

import { PASSWORD, refusal, useServer } from '../../../test/harness';
import { sha256 } from '../../infra/sha256';

const server = useServer();
afterEach(() => void vi.restoreAllMocks());

/** Every row of every table, whatever tables there are. */
async function everyRow() {
  const { db } = server.services;
  const tables = server.environment.DATABASE_URL
    ? sql<{
        name: string;
      }>`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql<{ name: string }>`select name from sqlite_master where type = 'table'`;
  const rows: string[] = [];
  for (const { name } of (await tables.execute(db)).rows) {
    const found = await sql`select * from ${sql.table(name)}`.execute(db);
    rows.push(...found.rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return rows.sort();
}

it('leaves nothing of the user in any table or file, and all of everyone else', async () => {
  const relative = await server.signUp();
  const kept = await relative.addPhoto({ story: 'stays' });
  const before = { rows: await everyRow(), media: await server.files('media') };

  const { id, email, token, call, addPhoto, edit } = await server.signUp();
  await call('PATCH', '/me', { displayName: 'SECRET name', aiConsent: true });
  await addPhoto({ id: kept.id, fileName: 'SECRET.jpg', story: 'SECRET first' });
  await edit(kept.id, { story: 'SECRET second '.repeat(300), storyRevision: 0 });
  await edit(kept.id, { story: 'SECRET refused', storyRevision: 0 });
  await call('DELETE', `/photos/${(await addPhoto({ story: 'SECRET deleted' })).id}`);
  expect((await call('POST', '/reflections', { timeZone: 'UTC' })).status).toBe(200);
  await server.post('/auth/login', { email, password: 'a wrong guess' });
  await server.post('/auth/forgot', { email });
  await vi.waitUntil(() => server.log.includes('a mail was written'), { timeout: 20_000 });
  expect((await everyRow()).filter((row) => row.includes(id)).length).toBeGreaterThanOrEqual(6);

  expect((await call('DELETE', '/me')).status).toBe(204);
  await server.services.jobs.runDue();

  const erasedToken = `erasedTokens ${JSON.stringify({ tokenHash: sha256(token) })}`;
  expect(await everyRow()).toEqual([...before.rows, erasedToken].sort());
  expect(await server.files('media')).toEqual(before.media);
  for (const file of await server.files()) {
    const bytes = await readFile(file);
    expect([file, bytes.includes('SECRET'), bytes.includes(email)]).toEqual([file, false, false]);
  }
});

it('shuts every device out at once, and finishes after a failure and a restart', async () => {
  const { id, email, call, addPhoto } = await server.signUp();
  const tablet = server.withToken(
    (await server.post('/auth/login', { email, password: PASSWORD })).body.token,
  );
  const { url, storageFileId } = await addPhoto();
  const filesLeft = async () =>
    (await server.files('media')).filter((file) => file.includes(storageFileId));
  vi.spyOn(server.services.media, 'remove').mockRejectedValue(new Error('The disk is away.'));

  await call('DELETE', '/me');
  await server.services.jobs.runDue();
  expect(await filesLeft()).toHaveLength(2);
  expect(await tablet('GET', url)).toMatchObject(refusal(401, 'account_deleted'));
  expect(await server.post('/auth/login', { email, password: PASSWORD })).toMatchObject(
    refusal(401, 'wrong_credentials'),
  );
  const afresh = await server.signUp(email);
  expect((await afresh.call('GET', '/photos')).body.photos).toEqual([]);

  await server.stop();
  server.clockOffsetMs += 60_000;
  await server.start();
  await server.services.jobs.runDue();
  expect(await filesLeft()).toEqual([]);
  expect((await everyRow()).join()).not.toContain(id);
  expect(await tablet('GET', '/me')).toMatchObject(refusal(401, 'account_deleted'));
  expect((await afresh.call('GET', '/me')).status).toBe(200);
});

it('leaves nothing of an upload that was in flight', async () => {
  const { id, call, upload } = await server.signUp();
  const before = await server.files('media');
  const { media, jobs } = server.services;
  const { put } = media;
  vi.spyOn(media, 'put').mockImplementationOnce(async (files) => {
    await call('DELETE', '/me');
    await jobs.runDue();
    await put(files);
  });

  expect(await upload()).toMatchObject(refusal(401, 'account_deleted'));
  await jobs.runDue();
  expect(await server.files('media')).toEqual(before);
  expect((await everyRow()).join()).not.toContain(id);
});
