/** The change feed. A cursor is the server's epoch and a value of the owner's change counter. */

import type { FeedPage } from '@family/core/contract';

import type { Db, PhotoRow } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import { activeUser } from '../accounts/users';
import { asPhoto } from './records';

/** Keeps a page of long stories small enough to arrive over a slow connection. */
const PAGE_TEXT_LENGTH = 500_000;

/** The version of the first photo whose text no longer fits. */
function firstTooLong(photos: PhotoRow[]): number {
  let length = 0;
  for (const { story, storyConflicts, version } of photos) {
    if (length > PAGE_TEXT_LENGTH) return version;
    length += (story?.length ?? 0) + storyConflicts.length;
  }
  return Infinity;
}

/** Null when the cursor belongs to a history that this database does not have. */
function positionOf(cursor: string, epoch: string, changeCount: number): number | null {
  const [, cursorEpoch, position] = /^(\w+)\.(\d+)$/.exec(cursor) ?? [];
  if (!position) throw new Refusal('invalid_request', 'since: is not a cursor from this feed');
  return cursorEpoch === epoch && Number(position) <= changeCount ? Number(position) : null;
}

export async function readFeed(
  db: Db,
  ownerId: string,
  { since, limit }: { since?: string; limit: number },
): Promise<FeedPage> {
  const { epoch } = await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow();
  // Read first and used as a ceiling: a write that lands during this call is left for the next.
  const { changeCount } = await activeUser(db, ownerId);
  const position = since ? positionOf(since, epoch, changeCount) : 0;

  const changesIn = (table: 'photos' | 'deletedPhotos') =>
    db
      .selectFrom(table)
      .selectAll()
      .where('ownerId', '=', ownerId)
      .where('version', '>', position ?? 0)
      .where('version', '<=', changeCount)
      .orderBy('version')
      .limit(limit + 1);
  const photos = await changesIn('photos').$castTo<PhotoRow>().execute();
  const tombstones = await changesIn('deletedPhotos').execute();

  const versions = [...photos, ...tombstones].map(({ version }) => version).sort((a, b) => a - b);
  const firstLeftOut = Math.min(versions[limit] ?? Infinity, firstTooLong(photos));
  const end = Math.min(changeCount, firstLeftOut - 1);
  return {
    photos: photos.filter(({ version }) => version <= end).map(asPhoto),
    deletedIds: tombstones.filter(({ version }) => version <= end).map(({ id }) => id),
    cursor: `${epoch}.${end}`,
    more: end < changeCount,
    restarted: position === null,
  };
}
