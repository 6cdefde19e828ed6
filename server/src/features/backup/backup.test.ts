import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { freshStorage, TestServer, useServer } from '../../../test/harness';
import { withJobsHeld } from '../../infra/jobs';
import { readSettings } from '../../infra/settings';
import { backUp } from './backup';
import { restore } from './restore';

const server = useServer();
const onSqliteAndDisk = useServer(() => ({
  DATABASE_URL: '',
  S3_ENDPOINT: '',
  S3_BUCKET: '',
  S3_ACCESS_KEY_ID: '',
  S3_SECRET_ACCESS_KEY: '',
}));

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'family-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

async function emptySettings() {
  const { environment, dispose } = await freshStorage();
  onTestFinished(dispose);
  return { environment, settings: readSettings(environment) };
}

async function restoredFrom(folder) {
  const { environment, settings } = await emptySettings();
  await restore(settings, folder);
  const restored = Object.assign(new TestServer(), { environment });
  await restored.start();
  onTestFinished(() => restored.stop());
  return restored;
}

it.each([
  ['this kind of install', server],
  ['SQLite and disk', onSqliteAndDisk],
])(
  'restores photos, stories and sign-ins from %s, and tells phones to list afresh',
  async (_, source) => {
    const user = await source.signUp();
    const photo = await user.addPhoto({
      story: 'প্রথম',
      takenAt: '1970-01-01',
      takenAtPrecision: 'year',
    });
    await user.edit(photo.id, { story: 'দ্বিতীয়', storyRevision: 0 });
    const { photos, cursor } = (await user.call('GET', '/photos')).body;
    const folder = await newFolder();
    await backUp(source.services.settings, folder);

    const call = (await restoredFrom(folder)).withToken(user.token);
    expect((await call('GET', `/photos?since=${cursor}`)).body).toMatchObject({
      photos,
      restarted: true,
    });
    expect((await call('GET', photo.url)).bytes).toEqual((await user.call('GET', photo.url)).bytes);
    expect((await call('GET', `/photos/${photo.id}/story-versions`)).body.versions).toMatchObject([
      { text: 'প্রথম' },
    ]);
  },
);

it('is whole when photos come and go while it runs', async () => {
  const user = await server.signUp();
  const photos = await Promise.all(Array.from({ length: 30 }, () => user.addPhoto()));
  const folder = await newFolder();
  const backup = backUp(server.services.settings, folder);
  for (const { id } of photos)
    await Promise.all([user.call('DELETE', `/photos/${id}`), user.addPhoto()]);
  expect((await backup).missingKeys).toEqual([]);

  const call = (await restoredFrom(folder)).withToken(user.token);
  const kept = (await call('GET', '/photos')).body.photos;
  expect(kept.length).toBeGreaterThanOrEqual(29);
  for (const { url } of kept) expect((await call('GET', url)).status).toBe(200);
});

it('holds removals while it runs, and lets them go on afterwards', async () => {
  const user = await server.signUp();
  const { id, storageFileId } = await user.addPhoto();
  const { db, jobs } = server.services;
  const filesLeft = () =>
    jobs
      .runDue()
      .then(async () =>
        (await server.files('media')).filter((file) => file.includes(storageFileId)),
      );
  await withJobsHeld(db, async () => {
    await user.call('DELETE', `/photos/${id}`);
    expect(await filesLeft()).toHaveLength(2);
  });
  expect(await filesLeft()).toEqual([]);
});

it('overwrites nothing, and refuses a damaged or unfinished backup', async () => {
  await (await server.signUp()).addPhoto();
  const folder = await newFolder();
  const { settings } = await emptySettings();
  await expect(restore(settings, folder)).rejects.toThrow('not a finished backup');
  await backUp(server.services.settings, folder);
  await expect(backUp(server.services.settings, folder)).rejects.toThrow('not empty');
  await expect(restore(server.services.settings, folder)).rejects.toThrow('already has accounts');

  const [image] = /media\S+/.exec(await readFile(join(folder, 'SHA256SUMS'), 'utf8'));
  await writeFile(join(folder, image), 'changed');
  await expect(restore(settings, folder)).rejects.toThrow(`${image} is missing or changed`);
});

it('runs as commands', async () => {
  await (await server.signUp()).addPhoto();
  const folder = await newFolder();
  const command = (name, env) =>
    execFileSync(process.execPath, ['dist/cli.js', name, folder], {
      env,
      encoding: 'utf8',
    });
  const [photos] = /Photos: [1-9]\d*/.exec(command('backup', server.environment));
  expect(command('restore', (await emptySettings()).environment)).toContain(photos);
}, 120_000);
