import { sql } from 'kysely';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { freshStorage } from '../../test/harness';
import { createFormat1 } from './database/format-1';
import { openDatabase } from './database/open';
import { scheduleJob, startJobRunner } from './jobs';
import { readSettings } from './settings';

vi.mock('./database/format-1', { spy: true });

let storage: Awaited<ReturnType<typeof freshStorage>>;
let database: Awaited<ReturnType<typeof openDatabase>>;
const open = () => openDatabase(readSettings(storage.environment));

beforeEach(async () => {
  storage = await freshStorage();
  database = await open();
}, 60_000);
afterEach(async () => {
  await database.db.destroy();
  await storage.dispose();
}, 60_000);

it('refuses data from a newer version, untouched', async () => {
  const { db } = database;
  const newer = await db
    .updateTable('installation')
    .set({ formatVersion: 99 })
    .returningAll()
    .execute();
  await expect(open()).rejects.toThrow(/format 99/);
  expect(await db.selectFrom('installation').selectAll().execute()).toEqual(newer);
});

it('undoes the whole of a migration that fails', async () => {
  const { db } = database;
  await db.updateTable('installation').set({ formatVersion: 0 }).execute();
  vi.mocked(createFormat1).mockImplementationOnce(async (trx) => {
    await trx.schema.createTable('half').addColumn('id', 'text').execute();
    throw new Error('The step failed.');
  });
  await expect(open()).rejects.toThrow('The step failed.');
  await expect(sql`select * from half`.execute(db)).rejects.toThrow(/half/);
});

it('gives each job to one runner, and a failed one to another when its lease ends', async () => {
  const { db } = database;
  const subjects = Array.from({ length: 20 }, (_, index) => `job ${index}`);
  for (const subject of subjects) await scheduleJob(db, { kind: 'remove_files', subject }, 0);

  let nowMs = 0;
  const handler = vi.fn(async (subject: string) => {
    if (subject === 'job 7' && nowMs === 0) throw new Error('not yet');
  });
  const onError = vi.fn();
  const handlers = { remove_files: handler, erase_account: handler };
  const runners = [1, 2, 3].map(() => startJobRunner({ db, now: () => nowMs, handlers, onError }));
  const runAll = () => Promise.all(runners.map((runner) => runner.runDue()));

  await runAll();
  expect(handler.mock.calls.flat().sort()).toEqual(subjects.sort());
  expect(onError).toHaveBeenCalledOnce();
  nowMs = 60_000;
  await runAll();
  expect(handler.mock.calls.slice(20)).toEqual([['job 7']]);
  expect(await db.selectFrom('jobs').selectAll().execute()).toEqual([]);
  await Promise.all(runners.map((runner) => runner.stop()));
});
