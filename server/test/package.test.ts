import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { startServer } from '../../e2e/support/server';
import { TestServer } from './harness';

const run = promisify(execFile);

/** Only what the package declares is linked in, from the checkout, so no registry is needed. */
async function unpacked() {
  const folder = await mkdtemp(join(tmpdir(), 'family-package-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const packed = await run('npm', [
    'pack',
    '--ignore-scripts',
    '--silent',
    '--pack-destination',
    folder,
  ]);
  await run('tar', ['-xzf', packed.stdout.trim().split('\n').at(-1)], { cwd: folder });
  const manifest = JSON.parse(await readFile(join(folder, 'package/package.json'), 'utf8'));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(resolve('node_modules', name), link);
  }
  return { command: join(folder, 'package', manifest.bin['family-memorial-photo']), manifest };
}

it('runs the main job from the packed tarball, outside the checkout', async () => {
  const { command, manifest } = await unpacked();
  expect((await run(command, ['--version'])).stdout.trim()).toBe(manifest.version);
  expect((await run(command, ['--help'])).stdout).toContain('backup DIR');

  const running = await startServer({}, command);
  onTestFinished(() => running.dispose());
  const { addPhoto, call } = await Object.assign(new TestServer(), { url: running.url }).signUp();
  const photo = await addPhoto({ story: 'নানুর বাড়ি' });
  expect((await call('GET', '/photos')).body.photos).toEqual([photo]);
  expect((await call('GET', '/export')).bytes.includes('photos.json')).toBe(true);

  const page = (await call('GET', '/app/')).bytes.toString();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)];
  expect(scripts).not.toEqual([]);
  for (const [, path] of scripts) expect((await call('GET', path)).status).toBe(200);
}, 180_000);
