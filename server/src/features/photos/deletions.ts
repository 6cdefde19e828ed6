import type { BatchResult, PhotoDeletion } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { scheduleJob } from '../../infra/jobs';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { fileRemoval } from './files';
import { asPhoto, changeEach, conflictsOf, findPhoto, noSuchPhoto, wasDeleted } from './records';

/** Deleting again succeeds, because the first answer may have been lost. */
async function deleteOne(
  trx: Db,
  ownerId: string,
  { id, ...seen }: PhotoDeletion,
  version: number,
  nowMs: number,
): Promise<BatchResult> {
  const key = { ownerId, id };
  const stored = await findPhoto(trx, key);
  if (!stored) return { id, refusal: (await wasDeleted(trx, key)) ? null : 'not_found' };
  const hasUnseenText =
    stored.storyRevision !== (seen.storyRevision ?? stored.storyRevision) ||
    conflictsOf(stored).length > (seen.conflictCount ?? Infinity);
  if (hasUnseenText) return { id, refusal: 'story_changed', photo: asPhoto(stored) };

  await trx
    .deleteFrom('photos')
    .where((where) => where.and(key))
    .execute();
  await trx
    .insertInto('deletedPhotos')
    .values({ ...key, version })
    .execute();
  await trx
    .updateTable('users')
    .set((row) => ({ photoCount: row('photoCount', '-', 1) }))
    .where('id', '=', ownerId)
    .execute();
  await scheduleJob(trx, fileRemoval(stored.storageFileId), nowMs);
  return { id, refusal: null };
}

export async function deletePhotos(
  { db, jobs, now }: Services,
  ownerId: string,
  deletions: PhotoDeletion[],
): Promise<BatchResult[]> {
  const results = await changeEach(db, ownerId, deletions, (trx, deletion, version) =>
    deleteOne(trx, ownerId, deletion, version, now()),
  );
  void jobs.runDue();
  return results;
}

export async function deletePhoto(
  services: Services,
  ownerId: string,
  deletion: PhotoDeletion,
): Promise<void> {
  const [result] = await deletePhotos(services, ownerId, [deletion]);
  if (result?.refusal === 'not_found') throw noSuchPhoto();
  if (result?.refusal)
    throw new Refusal(result.refusal, 'The story has changed since it was seen.', result.photo);
}
