/** Reading and writing photo rows. Every query names the owner: an id alone identifies nothing. */

import type { FileDate } from '@family/core';
import type { Photo } from '@family/core/contract';
import { expressionBuilder } from 'kysely';

import type { Db, PhotoRow, Tables } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import { updateUser } from '../accounts/users';

export interface PhotoKey {
  ownerId: string;
  id: string;
}

export interface StoryConflict {
  id: string;
  text: string;
  savedAt: number;
  editedRevision: number | null;
}

export const conflictsOf = (row: PhotoRow): StoryConflict[] =>
  JSON.parse(row.storyConflicts) as StoryConflict[];

export const photoDeleted = (): Refusal =>
  new Refusal('photo_deleted', 'This photo has been deleted.');

export const noSuchPhoto = (): Refusal => new Refusal('not_found', 'There is no such photo.');

/** Field by field: spreading a row costs more than reading it from the database. */
export function asPhoto(row: PhotoRow): Photo {
  // Two people on one phone can hold the same id, so the file's own id keeps their caches apart.
  const imageUrl = (size: string): string => `/photos/${row.id}/${size}?file=${row.storageFileId}`;
  return {
    id: row.id,
    ownerId: row.ownerId,
    version: row.version,
    storageFileId: row.storageFileId,
    sourceHash: row.sourceHash,
    width: row.width,
    height: row.height,
    thumbhash: row.thumbhash,
    takenAt: row.takenAt,
    takenAtPrecision: row.takenAtPrecision,
    fileName: row.fileName,
    albumName: row.albumName,
    addedOn: row.addedOn,
    pickOrder: row.pickOrder,
    story: row.story,
    storyRevision: row.storyRevision,
    url: imageUrl('full'),
    thumbUrl: imageUrl('thumb'),
    uploadState: 'done',
    addedAt: new Date(row.addedAt).toISOString(),
    needsDate: Boolean(row.needsDate),
    fileDateDoubted: Boolean(row.fileDateDoubted),
    fileDate: row.fileDate === null ? null : (JSON.parse(row.fileDate) as FileDate),
    storyConflicts: conflictsOf(row).map(({ id, text }) => ({ id, text })),
  };
}

/**
 * Runs `write` in a transaction that first raises the owner's change counter. That holds their row
 * until the commit, so versions become visible in order and `write` may read before it writes.
 */
export function changeLibrary<Result>(
  db: Db,
  ownerId: string,
  write: (trx: Db, firstVersion: number) => Promise<Result>,
  versionsNeeded = 1,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const { changeCount } = await updateUser(trx, ownerId, {
      changeCount: expressionBuilder<Tables, 'users'>()('changeCount', '+', versionsNeeded),
    });
    return write(trx, changeCount - versionsNeeded + 1);
  });
}

/** The same for many photos in one transaction, each with a version of its own. */
export function changeEach<Item, Result>(
  db: Db,
  ownerId: string,
  items: readonly Item[],
  write: (trx: Db, item: Item, version: number) => Promise<Result>,
): Promise<Result[]> {
  const writeAll = async (trx: Db, firstVersion: number): Promise<Result[]> => {
    const results = [];
    for (const [index, item] of items.entries())
      results.push(await write(trx, item, firstVersion + index));
    return results;
  };
  return changeLibrary(db, ownerId, writeAll, items.length);
}

export function findPhoto(
  db: Db,
  match: PhotoKey | Pick<PhotoRow, 'ownerId' | 'sourceHash'>,
): Promise<PhotoRow | undefined> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where((where) => where.and(match))
    .executeTakeFirst();
}

export async function wasDeleted(db: Db, key: PhotoKey): Promise<boolean> {
  const tombstone = await db
    .selectFrom('deletedPhotos')
    .select('id')
    .where((where) => where.and(key))
    .executeTakeFirst();
  return tombstone !== undefined;
}

export async function whyMissing(db: Db, key: PhotoKey): Promise<Refusal> {
  return (await wasDeleted(db, key)) ? photoDeleted() : noSuchPhoto();
}

export async function requirePhoto(db: Db, key: PhotoKey): Promise<PhotoRow> {
  const photo = await findPhoto(db, key);
  if (!photo) throw await whyMissing(db, key);
  return photo;
}

/** A change that alters nothing is not written, so other devices have nothing to fetch. */
export async function updatePhoto(
  trx: Db,
  stored: PhotoRow,
  change: Partial<PhotoRow>,
  version: number,
): Promise<PhotoRow> {
  const fields = Object.keys(change) as (keyof PhotoRow)[];
  if (fields.every((field) => change[field] === stored[field])) return stored;
  await trx
    .updateTable('photos')
    .set({ ...change, version })
    .where('ownerId', '=', stored.ownerId)
    .where('id', '=', stored.id)
    .execute();
  return { ...stored, ...change, version };
}
