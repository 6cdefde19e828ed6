import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';

import { openDatabase } from '../src/infra/database/open';
import { PASSWORD, TestServer } from './harness';

const dump = await readFile(new URL('format-1/database.sql', import.meta.url), 'utf8');

it('brings the sample to the very schema that a new server has', async () => {
  async function schemaAfter(sqlText) {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'family-format-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    new Sqlite(join(DATA_DIR, 'family.sqlite'))
      .exec(`pragma foreign_keys = off; ${sqlText}`)
      .close();
    const { db } = await openDatabase({ DATA_DIR });
    const schema = db.selectFrom('sqlite_master').select('sql').orderBy('name');
    return schema.execute().finally(() => db.destroy());
  }
  expect(await schemaAfter(dump)).toEqual(await schemaAfter(''));
});

it('opens a kept sample of format 1 whole', async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'family-format-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await cp(new URL('format-1/media', import.meta.url), join(DATA_DIR, 'media'), {
    recursive: true,
  });
  new Sqlite(join(DATA_DIR, 'family.sqlite')).exec(`pragma foreign_keys = off; ${dump}`).close();
  const server = Object.assign(new TestServer(), { environment: { DATA_DIR } });
  await server.start();
  onTestFinished(() => server.stop());

  const { token } = (
    await server.post('/auth/login', { email: 'sample@example.com', password: PASSWORD })
  ).body;
  const get = async (path) => (await server.withToken(token)('GET', path)).body;
  const [photo] = (await get('/photos')).photos;
  expect(photo).toMatchObject({
    story: 'দ্বিতীয়',
    storyConflicts: [{ text: 'From abroad' }],
    takenAt: '1970-01-01',
    takenAtPrecision: 'year',
    fileDate: { date: '2019-05-04', source: 'received' },
  });
  expect((await server.withToken(token)('GET', photo.url)).status).toBe(200);
  expect((await get(`/photos/${photo.id}/story-versions`)).versions).toMatchObject([
    { text: 'প্রথম' },
  ]);
  const [campfire] = (await get('/campfires')).campfires;
  expect((await get(`/campfires/${campfire.id}/entries`)).entries).toMatchObject([
    { text: 'He kept pigeons.', photoRemoved: false },
  ]);
  expect((await get('/reflections')).reflections).toMatchObject([{ photoId: photo.id }]);
});
