/** Each rule that keeps two devices and the server in step. */

import { partialDate } from '@family/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { photosApi } from '@/features/library/api/photos-api';

import { newDevice, signUp, storedPhotos, withServer } from './device';

withServer();
beforeEach(signUp);

const inYear = (year) => partialDate({ year });

/** Two devices that hold one photo. `away` is then offline. */
async function twoDevices() {
  const [home, away] = [await newDevice(), await newDevice()];
  const id = await home.pick('wedding.jpg');
  await home.settle();
  await away.settle();
  away.setOnline(false);
  return { home, away, id };
}

describe('uploads', () => {
  it('case 17: after a kill, sends only what was not yet stored', async () => {
    const device = await newDevice();
    for (let index = 0; index < 18; index++) await device.pick(`${index}.jpg`);
    await device.settle();
    device.setOnline(false);
    for (const name of ['late.jpg', 'last.jpg']) await device.pick(name);
    await device.kill().then(() => device.launch({ online: false }));
    expect(device.state.photos.filter(({ uploadState }) => uploadState === 'pending')).toHaveLength(
      2,
    );
    await device.settle();
    expect([device.uploadsSent, (await storedPhotos()).length]).toEqual([20, 20]);
  });

  it('case 18: resumes by itself after passing failures', async () => {
    const device = await newDevice();
    device.faults = [null, null, 'dropped', 'server error'];
    for (let index = 0; index < 5; index++) await device.pick(`${index}.jpg`);
    await vi.waitFor(async () => expect(await storedPhotos()).toHaveLength(5), 20_000);
  });

  it('case 20: parks a lasting failure with its reason and story, and sends the rest', async () => {
    const device = await newDevice();
    device.setOnline(false);
    const [gone, broken] = [
      await device.pick('gone.jpg'),
      await device.pick('broken.jpg'),
      await device.pick('fine.jpg'),
    ];
    await device.write(gone, 'Eid morning');
    device.files.delete(gone);
    device.files.set(broken, new Blob(['not a photo']));
    device.setOnline(true);
    await vi.waitFor(() => {
      expect(
        device.state.photos.map(({ uploadState, uploadFailure, story }) => [
          uploadState,
          uploadFailure,
          story,
        ]),
      ).toEqual([
        ['failed', 'source_gone', 'Eid morning'],
        ['failed', 'not_a_jpeg', null],
        ['done', null, null],
      ]);
    }, 20_000);
  });

  it('fills a twin’s empty date and story, and never refills it from a caption', async () => {
    const { away } = await twoDevices();
    const twin = await away.pick('wedding.jpg', { caption: 'From the file' });
    await away.date(twin, inYear(1972));
    await away.settle();
    expect(await storedPhotos()).toMatchObject([{ takenAt: '1972-01-01', story: null }]);
    away.setOnline(false);
    await away.write(await away.pick('wedding.jpg', { caption: 'From the file' }), 'Typed');
    await away.settle();
    expect(await storedPhotos()).toMatchObject([{ story: 'Typed', storyConflicts: [] }]);
  });

  it('never deletes the stored photo with its local twin', async () => {
    const { away, id } = await twoDevices();
    away.setOnline(true);
    away.faults = ['reply lost'];
    const twin = await away.pick('wedding.jpg');
    await vi.waitUntil(() => away.state.stall, 20_000);
    await away.remove(twin);
    await away.settle();
    expect(await storedPhotos()).toMatchObject([{ id }]);
  });

  it('stores a photo again when it is deleted and picked again offline', async () => {
    const { away, id } = await twoDevices();
    await away.remove(id);
    const again = await away.pick('wedding.jpg');
    await away.settle();
    expect(await storedPhotos()).toMatchObject([{ id: again }]);
  });
});

describe('edits', () => {
  it('case 15: builds a second save on the first, through errors and a kill', async () => {
    const { away, id } = await twoDevices();
    await away.write(id, 'First');
    await away.write(id, 'First and second');
    await away.kill().then(() => away.launch({ online: false }));
    expect(away.photo(id)).toMatchObject({ story: 'First and second', storyUnsent: true });
    away.faults = ['reply lost', 'server error'];
    away.setOnline(true);
    await vi.waitFor(() => expect(away.photo(id).storyUnsent).toBe(false), 20_000);
    expect(await storedPhotos()).toMatchObject([{ story: 'First and second', storyConflicts: [] }]);
  });

  it('lets a date through while the story clashes', async () => {
    const { home, away, id } = await twoDevices();
    await home.write(id, 'From Dhaka').then(() => home.settle());
    await away.write(id, 'From Toronto');
    await away.date(id, inYear(1972));
    await away.settle();
    expect(away.photo(id)).toMatchObject({
      takenAt: '1972-01-01',
      story: 'From Dhaka',
      storyConflicts: [{ text: 'From Toronto' }],
    });
  });

  it('keeps a newer date against an old offline edit, until the person chooses', async () => {
    const { home, away, id } = await twoDevices();
    await away.date(id, inYear(1965));
    await home.date(id, inYear(1972)).then(() => home.settle());
    away.setOnline(true);
    await vi.waitFor(
      () =>
        expect(away.photo(id)).toMatchObject({
          takenAt: '1972-01-01',
          dateConflict: { mine: inYear(1965) },
        }),
      20_000,
    );
    await away.date(id, inYear(1965)).then(() => away.settle());
    expect(await storedPhotos()).toMatchObject([{ takenAt: '1965-01-01' }]);
  });

  it('asks again before deleting a photo whose story changed elsewhere', async () => {
    const { home, away, id } = await twoDevices();
    await away.remove(id);
    await home.write(id, 'Written since').then(() => home.settle());
    away.setOnline(true);
    await vi.waitFor(
      () => expect(away.photo(id)).toMatchObject({ story: 'Written since', deleteRefused: true }),
      20_000,
    );
    await away.remove(id).then(() => away.settle());
    expect(await storedPhotos()).toEqual([]);
  });

  it('deletes many in one call, but for the one whose story has changed', async () => {
    const api = photosApi(new AbortController().signal);
    const remove = vi.fn(api.remove);
    const [home, away] = [await newDevice(), await newDevice(undefined, { ...api, remove })];
    const ids = [await home.pick('1.jpg'), await home.pick('2.jpg'), await home.pick('3.jpg')];
    await home.settle().then(() => away.settle());
    away.setOnline(false);
    for (const id of ids) await away.remove(id);
    await home.write(ids[1], 'Written since').then(() => home.settle());
    await away.library.refresh();
    await away.settle(1);
    expect(away.state.photos).toMatchObject([{ story: 'Written since', deleteRefused: true }]);
    expect(await storedPhotos()).toMatchObject([{ id: ids[1] }]);
    expect(remove).toHaveBeenCalledOnce();
  });

  it('keeps a story that was written for a photo deleted elsewhere', async () => {
    const { home, away, id } = await twoDevices();
    await away.write(id, 'Only here');
    await home.remove(id).then(() => home.settle());
    await away.settle();
    expect(away.state).toMatchObject({ photos: [], drafts: [{ text: 'Only here' }] });
  });
});

it('offers its texts back to a server that was restored without them', async () => {
  const api = photosApi(new AbortController().signal);
  let backup;
  // The listing that a restored server would give: an older story, and one photo missing.
  const feed = async (...args) => {
    const page = backup ?? (await api.feed(...args));
    backup = undefined;
    return page;
  };
  const edit = vi.fn(api.edit);
  const device = await newDevice(undefined, { ...api, feed, edit });
  const id = await device.pick('kept.jpg');
  await device.write(id, 'Old').then(() => device.settle());
  const before = await api.feed(undefined, 10);
  await device.write(id, 'New');
  await device.write(await device.pick('lost.jpg'), 'Of a lost photo').then(() => device.settle());

  backup = { ...before, cursor: (await api.feed(undefined, 10)).cursor, restarted: true };
  await device.settle();
  expect(edit).toHaveBeenLastCalledWith(
    id,
    expect.objectContaining({ story: 'New', storyRevision: null }),
  );
  expect(device.state).toMatchObject({ photos: [{ id }], drafts: [{ text: 'Of a lost photo' }] });
});
