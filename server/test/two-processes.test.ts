/** Two server processes on one PostgreSQL and one bucket. Only `test:cluster` has those. */

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { openDatabase } from '../src/infra/database/open';
import { mediaKey } from '../src/features/photos/files';
import { openMedia } from '../src/infra/media/open';
import { readSettings } from '../src/infra/settings';
import { uploadForm } from './harness';
import { startProcesses } from './processes';

const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

describe.runIf(process.env.TEST_DATABASE_URL)('two processes', { timeout: 120_000 }, () => {
  let clients, settings, user;
  /** Runs `count` calls at once, split between the processes. */
  const across = (count, call) =>
    Promise.all(Array.from({ length: count }, (_, index) => call(clients[index % 2], index)));

  beforeEach(async () => {
    const running = await startProcesses(2);
    clients = running.map(({ client }) => client);
    settings = readSettings(running[0].environment);
    user = await clients[0].signUp();
  }, 120_000);

  it('give a feed that misses nothing under concurrent writes', async () => {
    let isWriting = true;
    const writes = across(60, async (client, index) => {
      const call = client.withToken(user.token);
      const { id } = (await call('POST', '/photos', uploadForm())).body;
      await call('PATCH', `/photos/${id}`, { story: `story ${index}`, storyRevision: 0 });
      return [id, `story ${index}`];
    }).finally(() => (isWriting = false));

    const seen = new Map();
    for (let turn = 0, query = '', isLast = false; !isLast; turn++) {
      const wasWriting = isWriting;
      const { body } = await clients[turn % 2].withToken(user.token)(
        'GET',
        `/photos?limit=7${query}`,
      );
      for (const { id, story } of body.photos) seen.set(id, story);
      query = `&since=${body.cursor}`;
      isLast = !wasWriting && !body.more;
    }
    expect(seen).toEqual(new Map(await writes));
  });

  it('give exactly three reflections', async () => {
    await user.call('PATCH', '/me', { aiConsent: true });
    await user.addPhoto();
    const answers = await across(10, (client) =>
      client.withToken(user.token)('POST', '/reflections', { timeZone: 'UTC' }),
    );
    expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([3, 7]);
  });

  it('allow ten wrong passwords between them', async () => {
    const answers = await across(16, (client) =>
      client.post('/auth/login', { email: user.email, password: 'a wrong guess' }),
    );
    expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 6]);
  });

  it('hold a campfire to 200 members', async () => {
    const { inviteCode: code } = (
      await user.call('POST', '/campfires', { title: 'Village', subjectType: 'place' })
    ).body;
    const guests = [];
    while (guests.length < 205) guests.push(...(await across(5, (client) => client.signUp())));
    const answers = await across(205, (client, index) =>
      client.withToken(guests[index].token)('POST', '/campfires/join', { code }),
    );
    expect([countOf(answers, 200), countOf(answers, 409)]).toEqual([199, 6]);
  });

  it('finish every job', async () => {
    const photos = await across(20, () => user.addPhoto());
    await across(20, (client, index) =>
      client.withToken(user.token)('DELETE', `/photos/${photos[index].id}`),
    );
    const { db } = await openDatabase(settings);
    await vi
      .waitFor(
        async () => expect(await db.selectFrom('jobs').selectAll().execute()).toEqual([]),
        60_000,
      )
      .finally(() => db.destroy());
    for (const { storageFileId } of photos)
      expect(await openMedia(settings).read(mediaKey(storageFileId, 'full'))).toBeNull();
  });
});
