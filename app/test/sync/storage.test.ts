/** The library on a phone's storage: its limits, its failures and its format. */

import { randomUUID } from 'node:crypto';

import { partialDate } from '@family/core';
import { expect, it, vi } from 'vitest';

import { putPhoto } from '@/features/library/store/tables';

import { newDevice } from './device';
import format1 from './format-1.json';
import { phoneStorage } from './phone-storage';

const MEGABYTE = 1024 * 1024;

function storedPhoto(index, story = null) {
  const id = randomUUID();
  return {
    id,
    ownerId: id,
    version: index + 1,
    storageFileId: id,
    url: `/photos/${id}/full`,
    thumbUrl: `/photos/${id}/thumb`,
    width: 2048,
    height: 1536,
    takenAt: `${1950 + (index % 70)}-06-01`,
    takenAtPrecision: 'month',
    addedAt: '2024-06-15T10:00:00.000Z',
    addedOn: '2024-06-15',
    pickOrder: index,
    story,
    storyRevision: 0,
    storyConflicts: [],
    uploadState: 'done',
    fileDate: null,
    needsDate: false,
    fileDateDoubted: true,
    fileName: `${index}.jpg`,
    albumName: null,
    sourceHash: 'a'.repeat(64),
    thumbhash: 'YTkGJwaRhWWIt4lYmGh3d4dwiAeH',
  };
}

async function offlineDeviceWith(photos, storage = phoneStorage()) {
  const device = await newDevice(storage, {});
  await device.library.change(() => photos.map(putPhoto));
  await device.kill().then(() => device.launch({ online: false }));
  return device;
}

it('case 22: reads 2,000 full-length Bangla stories after a restart, within Android’s limits', async () => {
  const story = 'মুক্তিযুদ্ধ'.repeat(1250);
  const photos = Array.from({ length: 2000 }, (_, index) => storedPhoto(index, story));
  const device = await offlineDeviceWith(photos, phoneStorage({ totalLimitBytes: 512 * MEGABYTE }));
  expect(device.state.photos.filter((photo) => photo.story === story)).toHaveLength(2000);
});

it('case 21: writes under 64 KB to re-date one photo of 20,000', async () => {
  const storage = phoneStorage();
  const device = await offlineDeviceWith(
    Array.from({ length: 20_000 }, (_, index) => storedPhoto(index)),
    storage,
  );
  const { id } = device.state.photos.at(-1);
  storage.bytesWritten = 0;
  await device.date(id, partialDate({ year: 2024 }));
  await vi.waitUntil(
    () => [...storage.values.keys()].some((key) => key.includes('firstScreen')),
    20_000,
  );
  expect(device.state.photos[0].id).toBe(id);
  expect(storage.bytesWritten).toBeLessThan(64 * 1024);
});

it('reports a write that the phone refused, and stores it once there is room', async () => {
  const storage = phoneStorage();
  const photo = storedPhoto(0);
  const device = await offlineDeviceWith([photo], storage);
  storage.totalLimitBytes = 0;
  expect(await device.write(photo.id, 'Not lost')).toBe(false);
  expect(device.state.storageFailed).toBe(true);
  storage.totalLimitBytes = Infinity;
  await vi.waitUntil(() => !device.state.storageFailed, 20_000);
  await device.kill().then(() => device.launch({ online: false }));
  expect(device.photo(photo.id).story).toBe('Not lost');
});

it('leaves records from a later release untouched', async () => {
  const storage = phoneStorage();
  storage.values.set('account/marks/0', JSON.stringify([['format', 2]]));
  const device = await newDevice(storage, {});
  await device.pick('new.jpg');
  expect(device.state.status).toBe('too_new');
  expect(storage.bytesWritten).toBe(0);
});

it('opens a kept sample of format 1 whole', async () => {
  const storage = phoneStorage();
  for (const [key, text] of Object.entries(format1)) storage.values.set(key, text);
  const { state } = await newDevice(storage, {});
  expect(state).toMatchObject({
    photos: [
      { fileName: 'waiting.jpg', remote: null, shown: { date: '2019-05-04', source: 'received' } },
      {
        fileName: 'stored.jpg',
        story: 'বিয়ের দিন, সিলেটে',
        takenAt: '1970-01-01',
        takenAtPrecision: 'year',
      },
    ],
    drafts: [{ text: 'Half a thought' }],
    unsentEditCount: 3,
  });
});
