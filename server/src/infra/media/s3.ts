import { AwsClient } from 'aws4fetch';

import type { Settings } from '../settings';
import { settleAll } from '../settle-all';
import type { MediaStore } from './store';

const TIMEOUT_MS = 30_000;

/** The code makes this a 503, which phones wait out. */
function outOfReach(reason: string, cause?: unknown): Error {
  return Object.assign(new Error(`The S3 store ${reason}.`, { cause }), { code: 'ECONNREFUSED' });
}

export function s3Client(settings: Settings): AwsClient {
  return new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    region: settings.S3_REGION,
    service: 's3',
    retries: 2,
  });
}

/** Addresses are path-style, which every S3-compatible store takes. */
export function s3Store(settings: Settings): MediaStore {
  const client = s3Client(settings);
  const root = `${settings.S3_ENDPOINT?.replace(/\/+$/, '')}/${settings.S3_BUCKET}/${settings.S3_PREFIX}`;

  async function call(
    method: 'GET' | 'PUT' | 'DELETE',
    key: string,
    bytes?: Uint8Array,
  ): Promise<Buffer | null> {
    const { status, body } = await client
      .fetch(root + key, {
        method,
        body: bytes && new Uint8Array(bytes),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .then(async (response) => ({
        status: response.status,
        body: Buffer.from(await response.arrayBuffer()),
      }))
      .catch((error: unknown) => {
        throw outOfReach('did not answer', error);
      });
    if (status < 300) return body;
    // A missing bucket is a 404 too, and must not pass for a missing file.
    if (status === 404 && method !== 'PUT' && !body.includes('NoSuchBucket')) return null;
    throw outOfReach(`answered ${method} with status ${status}`);
  }

  return {
    put: async (files) =>
      void (await settleAll(files.map(({ key, bytes }) => call('PUT', key, bytes)))),
    read: (key) => call('GET', key),
    remove: async (key) => void (await call('DELETE', key)),
  };
}
