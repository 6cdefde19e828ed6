import type { Entry, EntryPage, EntryQuery } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import { requireMember, type Visit } from './access';

const PAGE_LENGTH = 30;
const LONGEST_REREAD = 500;

const selectEntries = (db: Db) =>
  db
    .selectFrom('entries')
    .innerJoin('users', 'users.id', 'entries.authorId')
    .leftJoin('photos', (join) =>
      join
        .onRef('photos.ownerId', '=', 'entries.authorId')
        .onRef('photos.id', '=', 'entries.photoId'),
    )
    .selectAll('entries')
    .select(['users.displayName as authorName', 'storageFileId', 'width', 'height', 'thumbhash'])
    .where('users.deletionState', '=', 'active');

export type StoredEntry = Awaited<ReturnType<ReturnType<typeof selectEntries>['execute']>>[number];

export function asEntry({
  photoId,
  storageFileId,
  width,
  height,
  thumbhash,
  ...row
}: StoredEntry): Entry {
  // The file's id keeps a replaced photo from being drawn out of a cache.
  const imageUrl = (size: string): string =>
    `/entries/${row.id}/photo/${size}?file=${storageFileId}`;
  const photo =
    width === null || height === null || thumbhash === null
      ? null
      : { url: imageUrl('full'), thumbUrl: imageUrl('thumb'), width, height, thumbhash };
  return {
    ...row,
    photo,
    photoRemoved: photoId !== null && photo === null,
    createdAt: new Date(row.createdAt).toISOString(),
    editedAt: row.editedAt === null ? null : new Date(row.editedAt).toISOString(),
  };
}

export function findEntry(db: Db, id: string): Promise<StoredEntry | undefined> {
  return selectEntries(db).where('entries.id', '=', id).executeTakeFirst();
}

export async function requireEntry(db: Db, id: string): Promise<StoredEntry> {
  const entry = await findEntry(db, id);
  if (!entry) throw new Refusal('not_found', 'There is no such entry.');
  return entry;
}

export async function readEntries(
  db: Db,
  visit: Visit,
  { before, from }: EntryQuery,
): Promise<EntryPage> {
  await requireMember(db, visit);
  const newestFirst = selectEntries(db)
    .where('campfireId', '=', visit.campfireId)
    .orderBy('position', 'desc');
  const rows = await newestFirst
    .where('position', '<', before ?? Number.MAX_SAFE_INTEGER)
    .where('position', '>=', from ?? 0)
    .limit(from === undefined ? PAGE_LENGTH : LONGEST_REREAD)
    .execute();
  const oldest = rows.at(-1)?.position ?? from ?? 0;
  const older = await newestFirst.where('position', '<', oldest).limit(1).executeTakeFirst();
  return { entries: rows.reverse().map(asEntry), more: older !== undefined };
}

/** Checked on every fetch, so access ends with the entry, the membership or the photo. */
export async function sharedFileId(db: Db, userId: string, entryId: string): Promise<string> {
  const { campfireId, storageFileId } = await requireEntry(db, entryId);
  await requireMember(db, { campfireId, userId });
  if (storageFileId === null) throw new Refusal('not_found', 'This entry has no photo.');
  return storageFileId;
}
