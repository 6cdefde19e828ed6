import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { freshStorage, refusal, TestServer, uploadForm, useServer } from './harness';
import { startProcesses } from './processes';

const server = useServer();

async function inProcess(environment, clockOffsetMs = 0) {
  const opened = Object.assign(new TestServer(), { environment, clockOffsetMs });
  await opened.start();
  onTestFinished(() => opened.stop());
  return opened;
}

/** Sends half of an upload. `finish` sends the rest. */
async function halfUpload(url, token) {
  const form = new Response(uploadForm());
  const body = Buffer.from(await form.arrayBuffer());
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': form.headers.get('content-type'),
    'content-length': body.length,
    expect: '100-continue',
  };
  const call = request(`${url}/photos`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  const status = once(call, 'response').then(([answer]) => answer.resume().statusCode);
  await once(call, 'continue');
  const half = body.length >> 1;
  call.write(body.subarray(0, half));
  return { status, finish: () => call.end(body.subarray(half)) };
}

it('loses nothing acknowledged through 20 kills, and clears half-finished uploads', async () => {
  const [running] = await startProcesses(1);
  const user = await running.client.signUp();
  const acknowledged = new Map();
  async function work() {
    for (;;) {
      const { id } = await user.addPhoto();
      acknowledged.set(id, undefined);
      expect((await user.edit(id, { story: `story of ${id}`, storyRevision: 0 })).status).toBe(200);
      acknowledged.set(id, `story of ${id}`);
    }
  }
  for (let round = 0; round < 20; round++) {
    const target = acknowledged.size + 2;
    const workers = Promise.allSettled([work(), work(), work()]);
    await vi.waitUntil(() => acknowledged.size >= target, { timeout: 30_000, interval: 5 });
    await sleep(round);
    await running.stop('SIGKILL');
    // Only the cut connection may have ended a worker.
    for (const { reason } of await workers) expect(reason).toBeInstanceOf(TypeError);
    if (round < 19) await running.start();
  }

  const anHourLater = await inProcess(running.environment, 3_600_000);
  await anHourLater.services.jobs.runDue();
  const call = anHourLater.withToken(user.token);
  const { photos } = (await call('GET', '/photos?limit=2000')).body;
  for (const [id, story] of acknowledged)
    expect(photos.find((photo) => photo.id === id)).toMatchObject(story ? { story } : { id });
  for (const { url } of photos) expect((await call('GET', url)).status).toBe(200);
  expect(await anHourLater.files('media')).toHaveLength(photos.length * 2);
}, 400_000);

it('finishes an upload that is in flight at SIGTERM, and waits for no idle connection', async () => {
  const [running] = await startProcesses(1);
  // Browsers open connections before they have a use for them.
  const unused = connect(Number(new URL(running.url).port), '127.0.0.1').on(
    'error',
    () => undefined,
  );
  await once(unused, 'connect');
  const upload = await halfUpload(running.url, (await running.client.signUp()).token);
  const stopped = running.stop('SIGTERM');
  await vi.waitFor(
    async () =>
      expect((await fetch(`${running.url}/health`).catch(() => null))?.status).not.toBe(200),
    20_000,
  );
  upload.finish();
  expect(await upload.status).toBe(201);
  await vi.waitUntil(() => running.process().exitCode !== null, { timeout: 30_000 });
  await stopped;
  expect(running.process().exitCode).toBe(0);
}, 120_000);

it('refuses an upload that goes silent, and keeps nothing of it', async () => {
  const { token } = await server.signUp();
  // The wait for silence is a minute, so the socket's own timer is shortened.
  server.opened.api.server.once('checkContinue', (incoming, answer) => {
    const setTimer = incoming.setTimeout.bind(incoming);
    incoming.setTimeout = (ms, listener) => setTimer(ms && 200, listener);
    answer.writeContinue();
    server.opened.api.server.emit('request', incoming, answer);
  });
  expect(await (await halfUpload(server.url, token)).status).toBe(408);
  expect(await server.files('media')).toEqual([]);
});

it.runIf(!process.env.TEST_DATABASE_URL)(
  'says so when SQLite is full, and recovers with no restart',
  async () => {
    const { environment, dispose } = await freshStorage();
    onTestFinished(dispose);
    const full = await inProcess(environment);
    const { addPhoto, edit } = await full.signUp();
    const [{ id }, save] = [await addPhoto(), { story: 'মু'.repeat(5000), storyRevision: 0 }];
    const allowPages = (count) =>
      sql.raw(`pragma max_page_count = ${count}`).execute(full.services.db);
    await allowPages(1);
    expect(await edit(id, save)).toMatchObject(refusal(507, 'storage_full'));
    await allowPages(1_000_000);
    expect((await edit(id, save)).body.story).toBe(save.story);
  },
);

/** A loopback relay to one of the test's own services, which can be cut and mended. */
async function relayTo(address) {
  const url = new URL(address);
  const [port, sockets] = [Number(url.port), new Set()];
  const relay = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    for (const socket of [near, far]) sockets.add(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String(relay.address().port);
  const cut = () => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  };
  onTestFinished(cut);
  return {
    address: url.href,
    cut,
    mend: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening'),
  };
}

it.runIf(process.env.TEST_DATABASE_URL).each(['DATABASE_URL', 'S3_ENDPOINT'])(
  'answers 503 while %s is away, and recovers with no restart',
  async (setting) => {
    const { environment, dispose } = await freshStorage();
    onTestFinished(dispose);
    const relay = await relayTo(environment[setting]);
    const user = await (await inProcess({ ...environment, [setting]: relay.address })).signUp();
    const { url } = await user.addPhoto();
    relay.cut();
    await vi.waitFor(
      async () =>
        expect(await user.upload()).toMatchObject({ status: 503, body: { code: 'unavailable' } }),
      20_000,
    );
    expect((await user.call('GET', url)).status).toBe(503);
    await relay.mend();
    await user.addPhoto();
    expect((await user.call('GET', url)).status).toBe(200);
  },
);
