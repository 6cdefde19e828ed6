import fc from 'fast-check';
import { expect, it } from 'vitest';

import { refusal, useServer } from '../../../test/harness';

const server = useServer();
const textsOf = (items: { text: string }[]) => items.map(({ text }) => text);

async function photoWith(story?: string, account?: Awaited<ReturnType<typeof server.signUp>>) {
  const { addPhoto, edit, call } = account ?? (await server.signUp());
  const { id } = await addPhoto({ story });
  return {
    save: (text: string | null, storyRevision: number | null, more = {}) =>
      edit(id, { story: text, storyRevision, ...more }),
    edit: (fields: object) => edit(id, fields),
    read: async () => (await call('GET', `/photos/${id}`)).body,
    versions: async () =>
      textsOf((await call('GET', `/photos/${id}/story-versions`)).body.versions),
  };
}

it('keeps a story as typed, up to 5,000 characters as a reader counts them', async () => {
  const { save } = await photoWith();
  const longest = ` ${'ক্তি'.repeat(4998)}\n`;
  expect((await save(longest, 0)).body).toMatchObject({ story: longest, storyRevision: 1 });
  expect(await save(`${longest}!`, 1)).toMatchObject(refusal(400, 'text_too_long'));
  expect((await save('a\u0000b', 1)).body.story).toBe('ab');
  expect((await save(' \n', 2)).body).toMatchObject({ story: null, storyRevision: 3 });
});

it('needs the revision that was edited', async () => {
  expect(await (await photoWith()).edit({ story: 'text' })).toMatchObject(
    refusal(400, 'invalid_request'),
  );
});

it('accepts a repeat of a save that landed, even after later ones', async () => {
  const { save } = await photoWith();
  const first = await save('one', 0);
  expect((await save('one', 0)).body).toEqual(first.body);
  await save(null, 1);
  const last = await save('three', 2);
  for (const repeat of [save('one', 0), save(null, 1), save('one', null)]) {
    expect(await repeat).toMatchObject({ status: 200, body: last.body });
  }
});

it('keeps a refused text once, until it is settled', async () => {
  const { save, versions } = await photoWith();
  await save('from Dhaka', 0);
  await save('from Toronto', 0);
  const clash = await save('from Toronto', 0);
  expect(clash).toMatchObject(refusal(409, 'story_conflict'));
  expect(clash.body.photo).toMatchObject({
    story: 'from Dhaka',
    storyConflicts: [{ text: 'from Toronto' }],
  });

  const settles = [clash.body.photo.storyConflicts[0].id];
  expect((await save('both', 1, { settles })).body).toMatchObject({
    story: 'both',
    storyConflicts: [],
  });
  expect((await versions()).sort()).toEqual(['from Dhaka', 'from Toronto']);
  expect(await save('from Toronto', 0)).toMatchObject({
    status: 200,
    body: { story: 'both', storyConflicts: [] },
  });
});

it('settles a conflict by keeping the stored story, but not with a save that itself clashes', async () => {
  const { save, edit, versions } = await photoWith('stored');
  const settles = [(await save('other', null)).body.photo.storyConflicts[0].id];
  expect(textsOf((await save('late', 7, { settles })).body.photo.storyConflicts)).toEqual([
    'other',
    'late',
  ]);
  expect((await edit({ settles })).body).toMatchObject({
    story: 'stored',
    storyRevision: 0,
    storyConflicts: [{ text: 'late' }],
  });
  expect(await versions()).toEqual(['other']);
});

it('fills an empty story with a text written unseen, and never clears one unseen', async () => {
  const { save } = await photoWith();
  expect((await save('typed', null)).body.story).toBe('typed');
  expect((await save(null, 0)).body).toMatchObject({
    code: 'story_conflict',
    photo: { story: 'typed', storyConflicts: [] },
  });
});

it('lets one of several saves at once win, and keeps the rest', async () => {
  const { save, read } = await photoWith();
  const texts = ['a', 'b', 'c', 'd', 'e'];
  const answers = await Promise.all(texts.map((text) => save(text, 0)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  const { story, storyConflicts } = await read();
  expect([story, ...textsOf(storyConflicts)].sort()).toEqual(texts);
});

it('keeps the last 20 versions, newest first, and restores one', async () => {
  const { save, versions } = await photoWith('text 0');
  for (let revision = 0; revision < 23; revision++) await save(`text ${revision + 1}`, revision);
  expect(await versions()).toEqual(Array.from({ length: 20 }, (_, index) => `text ${22 - index}`));
  expect((await save('text 22', 23)).body).toMatchObject({ story: 'text 22', storyRevision: 24 });
});

it('saves a date although the story beside it clashes', async () => {
  const { save } = await photoWith('stored');
  expect((await save('other', null, { takenAt: '1985-06-01' })).body.photo.takenAt).toBe(
    '1985-06-01',
  );
});

it('loses no text, whatever order saves, repeats and settlements come in', async () => {
  const account = await server.signUp();
  const step = fc.record({
    text: fc.constantFrom(...'abcdef', null),
    revision: fc.option(fc.nat(3)),
    settle: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 6, maxLength: 14 }),
    async (steps) => {
      const { save, read, versions } = await photoWith(undefined, account);
      let photo = await read();
      for (const { text, revision, settle } of steps) {
        const settles = settle ? photo.storyConflicts.map(({ id }) => id) : [];
        const { body } = await save(text, revision, { settles });
        photo = body.photo ?? body;
      }
      const kept = [null, photo.story, ...textsOf(photo.storyConflicts), ...(await versions())];
      expect(kept).toEqual(expect.arrayContaining(steps.map(({ text }) => text)));
    },
  );
  await fc.assert(property, { seed: 1971, numRuns: 15 });
});
