import { dateEditClashes, takenDate, type DateEdit } from '@family/core';
import type { BatchResult, Photo, PhotoEdit } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { datesAfter, problemWith, requireValidDate, withPaddedDate } from './dates';
import {
  asPhoto,
  changeEach,
  changeLibrary,
  findPhoto,
  requirePhoto,
  updatePhoto,
  whyMissing,
  type PhotoKey,
} from './records';
import { saveStory } from './stories';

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
): Promise<BatchResult> {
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
): Promise<BatchResult[]> {
  return changeEach(db, ownerId, edits, (trx, edit, version) =>
    editDate(trx, { ownerId, id: edit.id }, withPaddedDate(edit), version, now()),
  );
}
