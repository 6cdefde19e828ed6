import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, it, vi } from 'vitest';

import { freshStorage, TestServer } from '../../test/harness';

const storage = await freshStorage();
const DATA_DIR = join(storage.environment.DATA_DIR, 'made at start');
const children: ChildProcess[] = [];
afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await storage.dispose();
});

function serve(PORT = '0') {
  const child = spawn(
    process.execPath,
    ['--import=tsx', join(import.meta.dirname, 'main.ts'), 'serve'],
    {
      env: { ...storage.environment, DATA_DIR, PORT },
    },
  );
  children.push(child);
  const output = { out: '', error: '' };
  child.stdout.on('data', (text) => (output.out += text));
  child.stderr.on('data', (text) => (output.error += text));
  const address = () =>
    vi.waitUntil(
      () => {
        if (child.exitCode !== null) throw new Error(output.error);
        return /http:\S+(?=\n)/.exec(output.out)?.[0];
      },
      { timeout: 60_000 },
    );
  return { child, output, address, ended: once(child, 'close') };
}

it('serves from a private folder, outlives a kill, names a taken port, and stops when asked', async () => {
  const first = serve();
  const remote = new TestServer();
  remote.url = await first.address();
  expect(first.output.out).toContain(DATA_DIR);
  expect((await stat(DATA_DIR)).mode & 0o077).toBe(0);

  const { addPhoto, edit, call } = await remote.signUp();
  const saved = (await edit((await addPhoto()).id, { story: 'kept', storyRevision: 0 })).body;
  first.child.kill('SIGKILL');
  await first.ended;

  const second = serve();
  remote.url = await second.address();
  expect((await call('GET', '/photos')).body.photos).toEqual([saved]);
  expect((await call('GET', saved.url)).status).toBe(200);

  const { port } = new URL(remote.url);
  const third = serve(port);
  expect(await third.ended).toEqual([1, null]);
  expect(third.output.error).toContain(`Port ${port} is taken.`);

  second.child.kill('SIGTERM');
  expect(await second.ended).toEqual([0, null]);
}, 180_000);
