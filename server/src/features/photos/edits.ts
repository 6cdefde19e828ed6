import { dateEditClashes, takenDate, type DateEdit } from '@family/core';
import type { DateEditResult, Photo, PhotoEdit } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { scheduleJob } from '../../infra/jobs';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { datesAfter, problemWith, requireValidDate, withPaddedDate } from './dates';
import { fileRemoval } from './files';
import {
  asPhoto,
  changeLibrary,
  conflictsOf,
  findPhoto,
  requirePhoto,
  updatePhoto,
  wasDeleted,
  whyMissing,
  type PhotoKey,
} from './records';
import { saveStory } from './stories';

/** What the person had in front of them when they chose to delete. */
interface Seen {
  storyRevision?: number;
  conflictCount?: number;
}

/** The date and the story are judged apart: a clash in one never holds back the other. */
export async function editPhoto(
  { db, now }: Services,
  key: PhotoKey,
  sent: PhotoEdit,
): Promise<Photo> {
  requireValidDate(sent, now());
  const edit = withPaddedDate(sent);
  const { photo, storyClashes, dateClashes } = await changeLibrary(
    db,
    key.ownerId,
    async (trx, version) => {
      const stored = await requirePhoto(trx, key);
      const dateClashes = dateEditClashes(stored, edit);
      const story = await saveStory(trx, stored, edit, now());
      const change = { ...story.change, ...(dateClashes ? {} : datesAfter(stored, edit)) };
      const photo = asPhoto(await updatePhoto(trx, stored, change, version));
      return { photo, storyClashes: story.clashes, dateClashes };
    },
  );
  // Thrown after the commit, which keeps the refused text.
  if (storyClashes) throw new Refusal('story_conflict', 'The story was changed elsewhere.', photo);
  if (dateClashes) throw new Refusal('date_conflict', 'The date was changed elsewhere.', photo);
  return photo;
}

async function editDate(
  trx: Db,
  key: PhotoKey,
  edit: DateEdit,
  version: number,
  nowMs: number,
): Promise<DateEditResult> {
  const { id } = key;
  const stored = await findPhoto(trx, key);
  if (!stored) return { id, refusal: (await whyMissing(trx, key)).code };
  const refusal =
    problemWith(takenDate(edit), nowMs) ?? (dateEditClashes(stored, edit) ? 'date_conflict' : null);
  const row = refusal ? stored : await updatePhoto(trx, stored, datesAfter(stored, edit), version);
  return { id, refusal, photo: asPhoto(row) };
}

export function editDates(
  { db, now }: Services,
  ownerId: string,
  edits: (DateEdit & { id: string })[],
): Promise<DateEditResult[]> {
  const write = async (trx: Db, firstVersion: number): Promise<DateEditResult[]> => {
    const results = [];
    for (const [index, edit] of edits.entries()) {
      const key = { ownerId, id: edit.id };
      results.push(await editDate(trx, key, withPaddedDate(edit), firstVersion + index, now()));
    }
    return results;
  };
  return changeLibrary(db, ownerId, write, edits.length);
}

/** Deleting again succeeds, because the first answer may have been lost. */
export async function deletePhoto(
  { db, jobs, now }: Services,
  key: PhotoKey,
  seen: Seen,
): Promise<void> {
  await changeLibrary(db, key.ownerId, async (trx, version) => {
    if (await wasDeleted(trx, key)) return;
    const stored = await requirePhoto(trx, key);
    const hasUnseenText =
      stored.storyRevision !== (seen.storyRevision ?? stored.storyRevision) ||
      conflictsOf(stored).length > (seen.conflictCount ?? Infinity);
    if (hasUnseenText)
      throw new Refusal(
        'story_changed',
        'The story has changed since it was seen.',
        asPhoto(stored),
      );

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
      .where('id', '=', key.ownerId)
      .execute();
    await scheduleJob(trx, fileRemoval(stored.storageFileId), now());
  });
  void jobs.runDue();
}
