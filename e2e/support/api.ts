import { createHash, randomUUID } from 'node:crypto';

import type { FeedPage, Photo, SignedIn, UploadMeta } from '@family/core/contract';

import { makeJpeg } from './jpeg';

export interface Credentials {
  displayName: string;
  email: string;
  password: string;
}

export function newCredentials(displayName = 'Test account'): Credentials {
  return { displayName, email: `${randomUUID()}@example.com`, password: 'a long enough password' };
}

export interface Api {
  /** The answer as it came, whatever its status. */
  request(method: string, path: string, body?: unknown): Promise<Response>;
  /** The answer's JSON. Throws on a refusal. */
  call<Answer>(method: string, path: string, body?: unknown): Promise<Answer>;
  /** Uploads a photo, a generated one unless `jpeg` is given. */
  addPhoto(meta?: Partial<UploadMeta>, jpeg?: Buffer): Promise<Photo>;
  /** Every photo that the server holds for the account. */
  photos(): Promise<Photo[]>;
}

export function apiClient(serverUrl: string, token?: string): Api {
  function request(method: string, path: string, body?: unknown): Promise<Response> {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('content-type', 'application/json');
    return fetch(serverUrl + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
  }

  async function call<Answer>(method: string, path: string, body?: unknown): Promise<Answer> {
    const response = await request(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Answer);
  }

  async function addPhoto(meta: Partial<UploadMeta> = {}, jpeg?: Buffer): Promise<Photo> {
    const bytes = jpeg ?? (await makeJpeg());
    const sourceHash = createHash('sha256').update(bytes).digest('hex');
    const form = new FormData();
    form.set('meta', JSON.stringify({ id: randomUUID(), sourceHash, ...meta }));
    form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
    return call('POST', '/photos', form);
  }

  async function photos(since?: string): Promise<Photo[]> {
    const query = since ? `?since=${encodeURIComponent(since)}` : '';
    const page = await call<FeedPage>('GET', `/photos${query}`);
    return page.more ? [...page.photos, ...(await photos(page.cursor))] : page.photos;
  }

  return { request, call, addPhoto, photos };
}

export type Account = Credentials & SignedIn & { api: Api };

export async function createAccount(serverUrl: string, displayName?: string): Promise<Account> {
  const credentials = newCredentials(displayName);
  const signedIn = await apiClient(serverUrl).call<SignedIn>('POST', '/auth/signup', credentials);
  return { ...credentials, ...signedIn, api: apiClient(serverUrl, signedIn.token) };
}
