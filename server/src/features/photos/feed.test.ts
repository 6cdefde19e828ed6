import { expect, it } from 'vitest';

import { refusal, useServer } from '../../../test/harness';

const server = useServer();
const byId = (photos: { id: string }[]) => new Map(photos.map((photo) => [photo.id, photo]));

it('gives each change once, in pages, and the same after a restart', async () => {
  const { addPhoto, edit, call } = await server.signUp();
  const feed = async (query = '') => (await call('GET', `/photos?${query}`)).body;
  const [first, second, third] = [await addPhoto(), await addPhoto(), await addPhoto()];
  await call('DELETE', `/photos/${second.id}`);
  const edited = (await edit(first.id, { story: 'edited', storyRevision: 0 })).body;

  const page = await feed('limit=2');
  expect(page).toMatchObject({
    photos: [third],
    deletedIds: [second.id],
    more: true,
    restarted: false,
  });
  await server.stop();
  await server.start();
  const last = await feed(`limit=1&since=${page.cursor}`);
  expect(last).toMatchObject({ photos: [edited], deletedIds: [], more: false, restarted: false });
  expect(await feed(`since=${last.cursor}`)).toEqual({ ...last, photos: [] });
});

it('ends a page early when its stories are long, and misses none', async () => {
  const { addPhoto, call } = await server.signUp();
  const story = 'ক্ষ্মী'.repeat(5000);
  const added = await Promise.all(Array.from({ length: 20 }, () => addPhoto({ story })));
  const first = (await call('GET', '/photos')).body;
  const second = (await call('GET', `/photos?since=${first.cursor}`)).body;
  expect([first.photos.length, first.more, second.more]).toEqual([17, true, false]);
  expect(byId([...first.photos, ...second.photos])).toEqual(byId(added));
});

it('misses nothing while other devices write', async () => {
  const { addPhoto, edit, call } = await server.signUp();
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: 20 }, async (_, index) => {
      const { id } = await addPhoto();
      await edit(id, { story: `story ${index}`, storyRevision: 0 });
      if (index % 4 === 0) await call('DELETE', `/photos/${id}`);
    }),
  ).finally(() => (isWriting = false));

  const copy = byId([]);
  for (let cursor = '', goesOn = true; goesOn;) {
    const wasWriting = isWriting;
    const { body } = await call('GET', `/photos?limit=3&since=${cursor}`);
    for (const photo of body.photos) copy.set(photo.id, photo);
    for (const id of body.deletedIds) copy.delete(id);
    cursor = body.cursor;
    goesOn = wasWriting || body.more;
  }
  await writers;

  const whole = await call('GET', '/photos');
  expect(copy.size).toBe(15);
  expect(copy).toEqual(byId(whole.body.photos));
  expect(whole.headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
});

it('starts afresh for a cursor from before a restore', async () => {
  const { id, addPhoto, call } = await server.signUp();
  const { db } = server.services;
  const photo = await addPhoto();
  const feed = async (cursor = '') => (await call('GET', `/photos?since=${cursor}`)).body;

  const { cursor } = await feed();
  await db.updateTable('installation').set({ epoch: 'restored' }).execute();
  expect(await feed(cursor)).toMatchObject({ photos: [photo], restarted: true });

  // A database that was copied back by hand has the same epoch and a lower counter.
  await call('POST', '/photos/dates', { edits: [{ id }] });
  const ahead = (await feed()).cursor;
  await db.updateTable('users').set({ changeCount: photo.version }).where('id', '=', id).execute();
  expect(await feed(ahead)).toMatchObject({ photos: [photo], restarted: true });
});

it('refuses what is not a cursor', async () => {
  const { call } = await server.signUp();
  expect(await call('GET', '/photos?since=yesterday')).toMatchObject(
    refusal(400, 'invalid_request'),
  );
});
