/** A backup is a data folder, with SQLite and media on disk, and a list of its checksums. */

import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Db } from '../../infra/database/tables';
import { imageSizes, mediaKey } from '../photos/files';

/** In the form that `sha256sum -c` reads. It is written last, so it also marks a whole backup. */
export const CHECKSUMS_FILE = 'SHA256SUMS';

const PHOTOS_AT_ONCE = 8;

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** Returns the number of photos. An account that is being erased may have lost files already. */
export async function forEachMediaKey(
  sqlite: Db,
  visit: (key: string) => Promise<void>,
): Promise<number> {
  const photos = sqlite
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.ownerId')
    .where('users.deletionState', '=', 'active')
    .select('photos.storageFileId')
    .stream();
  let keys: string[] = [];
  let count = 0;
  async function visitAll(): Promise<void> {
    const visits = keys.map(visit);
    keys = [];
    await Promise.allSettled(visits);
    await Promise.all(visits);
  }
  for await (const { storageFileId } of photos) {
    keys.push(...imageSizes.map((size) => mediaKey(storageFileId, size)));
    if (++count % PHOTOS_AT_ONCE === 0) await visitAll();
  }
  await visitAll();
  return count;
}
