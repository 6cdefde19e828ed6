import { randomUUID } from 'node:crypto';

import { latestDayOnEarth } from '@family/core';
import { describe, expect, it } from 'vitest';

import { refusal, useServer } from '../../../test/harness';

const server = useServer();
const none = { takenAt: null, takenAtPrecision: null };
const june = { takenAt: '1985-06-01', takenAtPrecision: 'month' };
const year = { takenAt: '1970-01-01', takenAtPrecision: 'year' };

describe('dates', () => {
  it('are set, doubted and cleared, and nothing else changes', async () => {
    const { addPhoto, edit } = await server.signUp();
    const { id } = await addPhoto({ story: 'stays' });
    expect((await edit(id, { ...june, takenAt: '1985-06-17' })).body).toMatchObject({
      ...june,
      needsDate: false,
    });
    expect((await edit(id, { needsDate: true })).body).toMatchObject({ ...june, needsDate: true });
    expect((await edit(id, none)).body).toMatchObject({
      ...none,
      needsDate: true,
      story: 'stays',
      storyRevision: 0,
    });
  });

  it('may be any real day from 1850 to today in UTC+14', async () => {
    const { addPhoto, edit } = await server.signUp();
    const { id } = await addPhoto();
    const codeFor = async (takenAt: string) => (await edit(id, { takenAt })).body.code;
    expect(await codeFor('1850-01-01')).toBeUndefined();
    expect(await codeFor(latestDayOnEarth(Date.now()))).toBeUndefined();
    expect(await codeFor(latestDayOnEarth(Date.now() + 25 * 3_600_000))).toBe('date_in_future');
    expect(await codeFor('1849-12-31')).toBe('date_too_early');
    expect(await codeFor('1985-02-30')).toBe('date_impossible');
  });

  it('never move a newer correction, and can be sent twice', async () => {
    const { addPhoto, edit } = await server.signUp();
    const { id } = await addPhoto();
    const first = await edit(id, { ...june, replaces: none });
    expect(await edit(id, { ...june, replaces: none })).toMatchObject({
      status: 200,
      body: first.body,
    });
    expect(await edit(id, { ...year, replaces: none })).toMatchObject({
      status: 409,
      body: { code: 'date_conflict', photo: june },
    });
    expect((await edit(id, { ...year, replaces: june })).body).toMatchObject(year);
  });

  it('are each judged alone in a batch', async () => {
    const { addPhoto, call } = await server.signUp();
    const [plain, dated, deleted] = [await addPhoto(), await addPhoto(year), await addPhoto()];
    await call('DELETE', `/photos/${deleted.id}`);
    const { cursor } = (await call('GET', '/photos')).body;
    const edits = [
      ...[plain.id, dated.id, deleted.id, randomUUID()].map((id) => ({
        id,
        ...june,
        replaces: none,
      })),
      { id: dated.id, takenAt: '2999-01-01' },
      { id: plain.id, ...year, replaces: june },
    ];
    const { results } = (await call('POST', '/photos/dates', { edits })).body;
    expect(results.map((result) => [result.refusal, result.photo?.takenAt])).toEqual([
      [null, june.takenAt],
      ['date_conflict', year.takenAt],
      ['photo_deleted', undefined],
      ['not_found', undefined],
      ['date_in_future', year.takenAt],
      [null, year.takenAt],
    ]);
    expect((await call('GET', `/photos?since=${cursor}`)).body.photos).toEqual([results[5].photo]);
    expect((await call('POST', '/photos/dates', { edits: [] })).body).toEqual({ results: [] });
  });
});

describe('deleting', () => {
  it('removes files and versions, and a late retry cannot bring the photo back', async () => {
    const { id: ownerId, addPhoto, edit, upload, call } = await server.signUp();
    const before = await server.files('media');
    const { id, url, sourceHash } = await addPhoto({ story: 'one' });
    await edit(id, { story: 'two', storyRevision: 0 });

    expect((await call('DELETE', `/photos/${id}?storyRevision=1&conflictCount=0`)).status).toBe(
      204,
    );
    expect((await call('DELETE', `/photos/${id}`)).status).toBe(204);
    for (const late of [upload({ id, sourceHash }), edit(id, june), call('GET', url)]) {
      expect(await late).toMatchObject(refusal(410, 'photo_deleted'));
    }
    await server.services.jobs.runDue();
    expect(await server.files('media')).toEqual(before);
    expect(
      await server.services.db
        .selectFrom('storyVersions')
        .selectAll()
        .where('ownerId', '=', ownerId)
        .execute(),
    ).toEqual([]);
    expect((await upload({ sourceHash })).status).toBe(201);
  });

  it('asks again when text has arrived that the person did not see', async () => {
    const { addPhoto, edit, call } = await server.signUp();
    const { id } = await addPhoto();
    const remove = (seen: string) => call('DELETE', `/photos/${id}?${seen}`);
    await edit(id, { story: 'new', storyRevision: 0 });
    expect(await remove('storyRevision=0')).toMatchObject({
      status: 409,
      body: { code: 'story_changed', photo: { story: 'new' } },
    });
    await edit(id, { story: 'refused', storyRevision: 0 });
    expect(await remove('storyRevision=1&conflictCount=0')).toMatchObject(
      refusal(409, 'story_changed'),
    );
    expect((await remove('storyRevision=1&conflictCount=1')).status).toBe(204);
  });

  it('judges each of many by itself, and lists every one in the feed', async () => {
    const { addPhoto, edit, call } = await server.signUp();
    const theirs = await (await server.signUp()).addPhoto();
    const [first, written, last] = [await addPhoto(), await addPhoto(), await addPhoto()];
    await edit(written.id, { story: 'new', storyRevision: 0 });
    const { cursor } = (await call('GET', '/photos')).body;

    const deletions = [first, written, theirs, first, last].map(({ id }) => ({
      id,
      storyRevision: 0,
    }));
    expect((await call('POST', '/photos/deletions', { deletions })).body.results).toEqual([
      { id: first.id, refusal: null },
      {
        id: written.id,
        refusal: 'story_changed',
        photo: expect.objectContaining({ story: 'new' }),
      },
      { id: theirs.id, refusal: 'not_found' },
      { id: first.id, refusal: null },
      { id: last.id, refusal: null },
    ]);
    const page = (await call('GET', `/photos?since=${cursor}&limit=1`)).body;
    const rest = (await call('GET', `/photos?since=${page.cursor}`)).body;
    expect([page.deletedIds, rest.deletedIds]).toEqual([[first.id], [last.id]]);
  });
});
