import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { beforeAll, describe, expect, it } from 'vitest';

import { refusal, TestServer, useServer } from '../test/harness';

const server = useServer();
const anyone = server.client();

describe('every route', () => {
  /** From the OpenAPI document, so that a new route is checked without being added here. */
  async function routes() {
    const { paths } = (await anyone('GET', '/openapi.json')).body;
    return Object.keys(paths).flatMap((path) =>
      Object.keys(paths[path]).map((method) => ({
        method: method.toUpperCase(),
        path,
        isPublic: paths[path][method].security?.length === 0,
      })),
    );
  }

  it('is public only if it is listed here', async () => {
    const open = (await routes()).filter(({ isPublic }) => isPublic).map(({ path }) => path);
    expect(open.sort()).toEqual([
      '/auth/forgot',
      '/auth/google',
      '/auth/login',
      '/auth/options',
      '/auth/reset',
      '/auth/signup',
      '/export/tickets/{ticket}',
      '/health',
      '/openapi.json',
    ]);
  });

  it('that is not public refuses a missing or unknown token', async () => {
    const { id } = await (await server.signUp()).addPhoto();
    const guarded = (await routes()).filter(({ isPublic }) => !isPublic);
    expect(guarded.length).toBeGreaterThanOrEqual(13);
    for (const { method, path } of guarded) {
      for (const call of [anyone, server.withToken('unknown')]) {
        expect(await call(method, path.replace(/{\w+}/g, id)), `${method} ${path}`).toMatchObject(
          refusal(401, 'unauthorized'),
        );
      }
    }
  });

  it("keeps one user from another's data", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const photo = await owner.addPhoto({ story: 'SECRET' });
    const { body: campfire } = await owner.call('POST', '/campfires', {
      title: 'SECRET',
      subjectType: 'person',
    });
    const { body: entry } = await owner.call('POST', '/entries', {
      campfireId: campfire.id,
      kind: 'memory',
      text: 'SECRET',
      photoId: photo.id,
    });
    const ownersIds = { photos: photo.id, campfires: campfire.id, entries: entry.id };
    const attempt = {
      campfireId: campfire.id,
      kind: 'memory',
      story: 'taken over',
      title: 'taken over',
      text: 'taken over',
      storyRevision: 0,
      edits: [{ id: photo.id, takenAt: '1999-01-01' }],
      deletions: [{ id: photo.id }],
    };

    for (const { method, path, isPublic } of await routes()) {
      if (isPublic) continue;
      const endsSignIn = path === '/auth/logout' || path === '/me';
      const { call } = endsSignIn ? await server.signUp() : other;
      const answer = await call(
        method,
        path.replace('{id}', ownersIds[path.split('/')[1]]).replace('{userId}', owner.id),
        method === 'GET' ? undefined : attempt,
      );
      expect(answer.bytes.includes('SECRET'), `${method} ${path}`).toBe(false);
      if (path.includes('{')) expect([403, 404], `${method} ${path}`).toContain(answer.status);
    }
    expect(await other.call('GET', photo.url)).toMatchObject(refusal(404, 'not_found'));
    expect((await owner.call('GET', '/photos')).body.photos).toEqual([photo]);
    expect((await owner.call('GET', `/campfires/${campfire.id}/entries`)).body.entries).toEqual([
      entry,
    ]);
  });
});

it('answers a broken request as {code, message}', async () => {
  const broken = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"email":',
  });
  expect(await broken.json()).toEqual({ code: 'invalid_request', message: expect.any(String) });
  expect(await anyone('GET', '/nowhere')).toMatchObject(refusal(404, 'not_found'));
  expect(await anyone('GET', '/photos/%zz')).toMatchObject(refusal(400, 'invalid_request'));
  expect(await server.post('/auth/login', { email: 'x'.repeat(1_100_000) })).toMatchObject(
    refusal(413, 'too_large'),
  );
});

it('names a data folder that cannot be written', async () => {
  const DATA_DIR = join(import.meta.filename, 'under a file');
  await expect(
    Object.assign(new TestServer(), { environment: { DATA_DIR } }).start(),
  ).rejects.toThrow(`${DATA_DIR} cannot be written`);
});

describe('the browser app', () => {
  const script = `index-${'a1'.repeat(16)}.js`;
  beforeAll(async () => {
    const root = join(server.services.settings.DATA_DIR, 'web');
    await mkdir(root);
    await writeFile(join(root, 'index.html'), 'the page');
    await writeFile(join(root, script), 'plain');
    await writeFile(join(root, `${script}.gz`), gzipSync('precompressed'));
  });

  it('is at /app/, for each of its screens, under a policy that allows no other host', async () => {
    expect((await anyone('GET', '/')).headers.get('location')).toBe('/app/');
    for (const path of ['/app/', '/app/photo/123?from=grid']) {
      const { bytes, headers } = await anyone('GET', path);
      expect([bytes.toString(), headers.get('cache-control')]).toEqual(['the page', 'no-cache']);
      expect(headers.get('content-security-policy')).toContain("default-src 'self'");
      expect(headers.get('content-security-policy')).not.toMatch(/https?:|\*|upgrade-insecure/);
    }
  });

  it('has its hashed files served precompressed and cached for good', async () => {
    const { bytes, headers } = await anyone('GET', `/app/${script}`);
    expect(bytes.toString()).toBe('precompressed');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  it('serves no file that is missing or outside its folder', async () => {
    await writeFile(join(server.services.settings.DATA_DIR, 'beside.txt'), 'private');
    expect(await anyone('GET', '/app/gone.js')).toMatchObject(refusal(404, 'not_found'));
    expect([400, 404]).toContain((await anyone('GET', '/app/..%2fbeside.txt')).status);
  });
});
