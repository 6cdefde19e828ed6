/** A backup is a data folder, with SQLite and media on disk, and a list of its checksums. */

import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { Db } from '../../infra/database/tables';
import type { MediaFile, MediaStore } from '../../infra/media/store';
import { settleAll } from '../../infra/settle-all';
import { imageSizes, mediaKey } from '../photos/files';
import { inBatches } from './batches';

/** In the form that `sha256sum -c` reads. It is written last, so it also marks a whole backup. */
export const CHECKSUMS_FILE = 'SHA256SUMS';

const PHOTOS_AT_ONCE = 16;

export interface MediaCount {
  photoCount: number;
  /** Files that the store has lost. The rest are still copied. */
  missingKeys: string[];
}

export async function checksumOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** Hands over every photo's files. An account that is being erased may have lost some already. */
export async function readMedia(
  sqlite: Db,
  media: MediaStore,
  take: (files: MediaFile[]) => Promise<void>,
): Promise<MediaCount> {
  const photos = sqlite
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.ownerId')
    .where('users.deletionState', '=', 'active')
    .select('photos.storageFileId')
    // A batch then shares a folder, which is flushed once.
    .orderBy('photos.storageFileId')
    .stream();
  const count: MediaCount = { photoCount: 0, missingKeys: [] };
  async function readOne(key: string): Promise<MediaFile[]> {
    const bytes = await media.read(key);
    if (!bytes) count.missingKeys.push(key);
    return bytes ? [{ key, bytes }] : [];
  }
  for await (const batch of inBatches(photos, PHOTOS_AT_ONCE)) {
    const keys = batch.flatMap((photo) =>
      imageSizes.map((size) => mediaKey(photo.storageFileId, size)),
    );
    await take((await settleAll(keys.map(readOne))).flat());
    count.photoCount += batch.length;
  }
  return count;
}
