import { randomUUID } from 'node:crypto';

import type { Entry, EntryEdit, NewEntry } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { requirePhoto } from '../photos/records';
import { changeCampfire, requireHost, requireLit } from './access';
import { asEntry, findEntry, requireEntry } from './feed';

const notTheirs = (): Refusal => new Refusal('forbidden', 'This entry is someone else’s.');

export function postEntry(
  { db, now }: Services,
  userId: string,
  { id = randomUUID(), photoId = null, ...sent }: NewEntry,
): Promise<Entry> {
  return changeCampfire(db, { campfireId: sent.campfireId, userId }, async (trx, campfire) => {
    if (!(await findEntry(trx, id))) {
      requireLit(campfire);
      if (photoId) await requirePhoto(trx, { ownerId: userId, id: photoId });
      await trx
        .insertInto('entries')
        .values({
          ...sent,
          id,
          photoId,
          authorId: userId,
          position: campfire.changeCount,
          createdAt: now(),
          editedAt: null,
        })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
    const stored = await requireEntry(trx, id);
    if (stored.authorId !== userId || stored.campfireId !== campfire.id) throw notTheirs();
    return asEntry(stored);
  });
}

export async function editEntry(
  { db, now }: Services,
  userId: string,
  id: string,
  edit: EntryEdit,
): Promise<Entry> {
  const { campfireId } = await requireEntry(db, id);
  return changeCampfire(db, { campfireId, userId }, async (trx, campfire) => {
    const stored = await requireEntry(trx, id);
    if (stored.authorId !== userId) throw notTheirs();
    const fields = Object.keys(edit) as (keyof EntryEdit)[];
    if (fields.every((field) => edit[field] === stored[field])) return asEntry(stored);
    requireLit(campfire);
    if (edit.photoId) await requirePhoto(trx, { ownerId: userId, id: edit.photoId });
    await trx
      .updateTable('entries')
      .set({ ...edit, editedAt: now() })
      .where('id', '=', id)
      .execute();
    return asEntry(await requireEntry(trx, id));
  });
}

/** A person can take back their own words even once it is closed. Deleting again succeeds. */
export async function deleteEntry(db: Db, userId: string, id: string): Promise<void> {
  const entry = await findEntry(db, id);
  if (!entry) return;
  await changeCampfire(db, { campfireId: entry.campfireId, userId }, async (trx, campfire) => {
    if (entry.authorId !== userId) {
      requireHost(campfire, userId);
      requireLit(campfire);
    }
    await trx.deleteFrom('entries').where('id', '=', id).execute();
  });
}
