/** Saving a story. Every text that arrives ends as the story, an earlier version or an open conflict. */

import { randomUUID } from 'node:crypto';

import { limits, storableStory } from '@family/core';
import type { PhotoEdit, StoryVersion } from '@family/core/contract';

import type { Db, PhotoRow, StoryVersionRow } from '../../infra/database/tables';
import { conflictsOf, requirePhoto, type PhotoKey } from './records';

type RetiredText = Pick<StoryVersionRow, 'id' | 'text' | 'savedAt' | 'editedRevision'>;

interface StoryOutcome {
  change: Partial<PhotoRow>;
  clashes: boolean;
}

/** Whether this very save was taken before, and has since been replaced or settled. */
async function hasLanded(
  trx: Db,
  { ownerId, id }: PhotoRow,
  text: string | null,
  editedRevision: number | null,
): Promise<boolean> {
  const match = await trx
    .selectFrom('storyVersions')
    .select('id')
    .where((where) =>
      where.and({ ownerId, photoId: id, text, editedRevision: editedRevision ?? undefined }),
    )
    .executeTakeFirst();
  return match !== undefined;
}

/** A version is kept for a number of saves, so that settled conflicts push nothing out early. */
async function retire(
  trx: Db,
  { ownerId, id: photoId }: PhotoRow,
  texts: RetiredText[],
  retiredAtRevision: number,
): Promise<void> {
  if (texts.length === 0) return;
  await trx
    .insertInto('storyVersions')
    .values(texts.map((text) => ({ ...text, ownerId, photoId, retiredAtRevision })))
    .execute();
  await trx
    .deleteFrom('storyVersions')
    .where((where) => where.and({ ownerId, photoId }))
    .where('retiredAtRevision', '<=', retiredAtRevision - limits.storyVersionsKept)
    .execute();
}

function refuse(stored: PhotoRow, { text, ...save }: RetiredText): StoryOutcome {
  const conflicts = conflictsOf(stored);
  if (text !== null && !conflicts.some((conflict) => conflict.text === text)) {
    conflicts.push({ ...save, text });
  }
  return { change: { storyConflicts: JSON.stringify(conflicts) }, clashes: true };
}

export async function saveStory(
  trx: Db,
  stored: PhotoRow,
  edit: PhotoEdit,
  nowMs: number,
): Promise<StoryOutcome> {
  const text = edit.story === undefined ? stored.story : storableStory(edit.story);
  const editedRevision = edit.storyRevision ?? null;
  const isNew = text !== stored.story && !(await hasLanded(trx, stored, text, editedRevision));
  const sawStored =
    editedRevision === null ? stored.story === null : editedRevision === stored.storyRevision;
  if (isNew && !sawStored)
    return refuse(stored, { id: randomUUID(), text, savedAt: nowMs, editedRevision });

  const story = isNew ? text : stored.story;
  const storyRevision = stored.storyRevision + Number(isNew);
  const conflicts = conflictsOf(stored);
  const settled = conflicts.filter(
    (conflict) => edit.settles?.includes(conflict.id) || conflict.text === story,
  );
  const open = conflicts.filter((conflict) => !settled.includes(conflict));

  const retired: RetiredText[] = [...settled];
  if (isNew && (stored.story !== null || stored.storyRevision > 0)) {
    retired.push({
      id: randomUUID(),
      text: stored.story,
      savedAt: stored.storySavedAt,
      editedRevision: stored.storyRevision - 1,
    });
  }
  await retire(trx, stored, retired, storyRevision);
  const storySavedAt = isNew ? nowMs : stored.storySavedAt;
  return {
    change: { story, storyRevision, storySavedAt, storyConflicts: JSON.stringify(open) },
    clashes: false,
  };
}

/** Newest first, each text once, and without the current one. */
export async function listStoryVersions(db: Db, key: PhotoKey): Promise<StoryVersion[]> {
  const { story } = await requirePhoto(db, key);
  const rows = await db
    .selectFrom('storyVersions')
    .select(['id', 'text', 'savedAt'])
    .where((where) => where.and({ ownerId: key.ownerId, photoId: key.id }))
    .orderBy('retiredAtRevision', 'desc')
    .orderBy('savedAt', 'desc')
    .execute();
  const seen = new Set([story]);
  return rows.flatMap(({ id, text, savedAt }) => {
    if (text === null || seen.has(text)) return [];
    seen.add(text);
    return { id, text, savedAt: new Date(savedAt).toISOString() };
  });
}
