/** A real server for one test file: on SQLite, or on PostgreSQL and S3 under `test:cluster`. */

import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import sharp from 'sharp';
import { afterAll, beforeAll, expect } from 'vitest';

import { s3Client } from '../src/infra/media/s3';
import { readSettings, type Settings } from '../src/infra/settings';
import { openServer } from '../src/server';

type Environment = Record<string, string>;

const clusterUrl = process.env.TEST_DATABASE_URL;
const s3Settings = process.env.TEST_S3_SETTINGS;

export const PASSWORD = 'correct horse';

async function onCluster(statement: string) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings that name an empty data folder and an empty database. */
export async function freshStorage() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'family-test-'));
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const environment: Environment = { DATA_DIR };
  if (s3Settings) Object.assign(environment, JSON.parse(s3Settings), { S3_PREFIX: `${schema}/` });
  if (clusterUrl) {
    await onCluster(`create schema ${schema}`);
    const url = new URL(clusterUrl);
    url.searchParams.set('options', `-c search_path=${schema}`);
    environment.DATABASE_URL = url.href;
  }
  async function dispose() {
    await rm(DATA_DIR, { recursive: true, force: true });
    if (clusterUrl) await onCluster(`drop schema ${schema} cascade`);
  }
  return { environment, dispose };
}

async function keysInBucket(settings: Settings, after = ''): Promise<string[]> {
  const query = new URLSearchParams({
    'list-type': '2',
    prefix: settings.S3_PREFIX,
    'start-after': after,
  });
  const listing = await (
    await s3Client(settings).fetch(`${settings.S3_ENDPOINT}/${settings.S3_BUCKET}?${query}`)
  ).text();
  const keys = [...listing.matchAll(/<Key>(.+?)<\/Key>/g)].map(([, key]) => key);
  return listing.includes('<IsTruncated>true')
    ? [...keys, ...(await keysInBucket(settings, keys.at(-1)))]
    : keys;
}

export function picture(width = 64, height = 48) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

const smallJpeg = await picture().jpeg().toBuffer();

export function uploadForm(meta: object = {}, file: Uint8Array = smallJpeg) {
  const form = new FormData();
  const sourceHash = randomBytes(32).toString('hex');
  form.append('meta', JSON.stringify({ id: randomUUID(), sourceHash, ...meta }));
  form.append('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
  return form;
}

export class TestServer {
  url = '';
  log = '';
  /** Added to the real time. */
  clockOffsetMs = 0;
  environment: Environment = {};
  opened!: Awaited<ReturnType<typeof openServer>>;

  get services() {
    return this.opened.services;
  }

  async start() {
    const settings = readSettings({
      LOG_LEVEL: 'info',
      TRUSTED_PROXIES: '127.0.0.1',
      ...this.environment,
    });
    this.opened = await openServer({
      settings,
      webRoot: join(settings.DATA_DIR, 'web'),
      now: () => Date.now() + this.clockOffsetMs,
      logStream: { write: (line) => (this.log += line) },
    });
    this.url = await this.opened.api.listen({ host: '127.0.0.1', port: 0 });
  }

  async stop() {
    const closed = this.opened.api.close();
    this.opened.api.server.closeAllConnections();
    await closed;
  }

  /** Calls the API with these headers. */
  client(headers: Environment = {}) {
    return async (method: string, path: string, sent?: object) => {
      const isJson = sent !== undefined && !(sent instanceof FormData);
      const response = await fetch(this.url + path, {
        method,
        headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
        body: isJson ? JSON.stringify(sent) : (sent as FormData | undefined),
        redirect: 'manual',
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const body = response.headers.get('content-type')?.includes('json')
        ? JSON.parse(bytes.toString())
        : undefined;
      return { status: response.status, headers: response.headers, bytes, body };
    };
  }

  withToken(token: string) {
    return this.client({ authorization: `Bearer ${token}` });
  }

  post(path: string, body: object, address = '192.0.2.1') {
    return this.client({ 'x-forwarded-for': address })('POST', path, body);
  }

  /** A client with the cookie of a device that has signed in, at the address that `post` uses. */
  async deviceOf(email: string) {
    const { headers } = await this.post('/auth/login', { email, password: PASSWORD });
    const [cookie] = headers.get('set-cookie')!.split(';');
    return this.client({ cookie, 'x-forwarded-for': '192.0.2.1' });
  }

  async signUp(email = `${randomUUID()}@example.com`) {
    const { status, body } = await this.post('/auth/signup', {
      email,
      password: PASSWORD,
      displayName: 'Rumana',
    });
    expect(status).toBe(200);
    const call = this.withToken(body.token);
    const upload = (meta?: object, file?: Uint8Array) =>
      call('POST', '/photos', uploadForm(meta, file));
    return {
      email,
      token: body.token as string,
      id: body.user.id as string,
      call,
      upload,
      async addPhoto(meta?: object, file?: Uint8Array) {
        const answer = await upload(meta, file);
        expect(answer.status).toBe(201);
        return answer.body;
      },
      edit: (id: string, edit: object) => call('PATCH', `/photos/${id}`, edit),
    };
  }

  /** Paths of the files under the data folder, or under one of its folders. */
  async files(folder = '') {
    const { settings } = this.services;
    const { DATA_DIR, S3_BUCKET } = settings;
    if (folder === 'media' && S3_BUCKET) return keysInBucket(settings);
    const entries = await readdir(DATA_DIR, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile() && entry.parentPath.startsWith(join(DATA_DIR, folder)))
      .map((entry) => join(entry.parentPath, entry.name))
      .sort();
  }
}

/** Starts a server before the file's tests, and removes all of it afterwards. */
export function useServer(extraSettings: () => Promise<Environment> | Environment = () => ({})) {
  const server = new TestServer();
  let storage: Awaited<ReturnType<typeof freshStorage>>;
  beforeAll(async () => {
    storage = await freshStorage();
    server.environment = { ...storage.environment, ...(await extraSettings()) };
    await server.start();
  }, 60_000);
  afterAll(async () => {
    await server.stop();
    await storage.dispose();
  }, 60_000);
  return server;
}

export const refusal = (status: number, code: string) => ({ status, body: { code } });
