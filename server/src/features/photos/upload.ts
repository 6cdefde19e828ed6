/** Adding a photo. The answer comes only when its files and its row are durable. */

import { randomUUID } from 'node:crypto';

import { isTrusted, limits, storableStory, type FileDate } from '@family/core';
import { uploadMeta, type Photo } from '@family/core/contract';

import { flag, type Db, type PhotoRow } from '../../infra/database/tables';
import { cancelJob, scheduleJob } from '../../infra/jobs';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { datesAfter, padded, problemWith, requireValidDate, withPaddedDate } from './dates';
import { fileRemoval, storeFiles } from './files';
import { prepareImage, type PreparedImage } from './image';
import { asPhoto, changeLibrary, findPhoto, photoDeleted, wasDeleted } from './records';
import type { UploadForm } from './upload-form';

/** Files whose row has not committed by then were left by a crash. */
const ABANDONED_AFTER_MS = 10 * 60_000;

type Meta = UploadForm['meta'];
type NewRow = Omit<PhotoRow, 'version'>;

function validFileDate(sent: unknown, nowMs: number): FileDate | null {
  const { data } = uploadMeta.shape.fileDate.safeParse(sent);
  return data && !problemWith(data, nowMs) ? { ...data, ...padded(data) } : null;
}

function newRow(ownerId: string, meta: Meta, image: PreparedImage, nowMs: number): NewRow {
  const fileDate = validFileDate(meta.fileDate, nowMs);
  const wasDropped = Boolean(meta.fileDate) && !fileDate;
  const doubted = flag(wasDropped || (meta.needsDate ?? !isTrusted(fileDate)));
  const undated = {
    takenAt: null,
    takenAtPrecision: null,
    needsDate: doubted,
    fileDateDoubted: doubted,
  };
  const { takenAt, takenAtPrecision } = withPaddedDate(meta);

  // A phone's clock can be anywhere.
  const addedAt = Math.max(0, Math.min(meta.addedAt ? Date.parse(meta.addedAt) : nowMs, nowMs));
  const localDay = meta.addedOn ?? meta.addedAt?.slice(0, 10);
  const isLocalDayValid = localDay && !problemWith({ date: localDay, precision: 'day' }, nowMs);
  return {
    ownerId,
    id: meta.id,
    storageFileId: randomUUID(),
    sourceHash: meta.sourceHash,
    width: image.width,
    height: image.height,
    fullBytes: image.full.length,
    thumbhash: image.thumbhash,
    ...datesAfter(undated, { takenAt, takenAtPrecision }),
    fileDate: fileDate && JSON.stringify(fileDate),
    fileName: meta.fileName ?? null,
    albumName: meta.albumName ?? null,
    addedAt,
    addedOn: isLocalDayValid ? localDay : new Date(addedAt).toISOString().slice(0, 10),
    pickOrder: meta.pickOrder ?? 0,
    story: storableStory(meta.story ?? null),
    storyRevision: 0,
    storySavedAt: addedAt,
    storyConflicts: '[]',
  };
}

/** The photo that the owner already has under this id or from this file. */
async function findTwin(
  db: Db,
  ownerId: string,
  { id, sourceHash }: Pick<Meta, 'id' | 'sourceHash'>,
): Promise<PhotoRow | undefined> {
  if (await wasDeleted(db, { ownerId, id })) throw photoDeleted();
  return (await findPhoto(db, { ownerId, id })) ?? findPhoto(db, { ownerId, sourceHash });
}

function commit(db: Db, row: NewRow): Promise<PhotoRow> {
  return changeLibrary(db, row.ownerId, async (trx, version) => {
    const twin = await findTwin(trx, row.ownerId, row);
    if (twin) return twin;
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set((user) => ({ photoCount: user('photoCount', '+', 1) }))
      .where('id', '=', row.ownerId)
      .where('photoCount', '<', limits.photosPerAccount)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows)
      throw new Refusal(
        'library_full',
        `An account holds ${limits.photosPerAccount} photos at most.`,
      );
    if (!(await cancelJob(trx, fileRemoval(row.storageFileId)))) {
      throw new Refusal('unavailable', 'Storing the photo took too long. Send it again.');
    }
    await trx
      .insertInto('photos')
      .values({ ...row, version })
      .execute();
    return { ...row, version };
  });
}

/** Asks the database first: a commit whose answer was lost may have landed all the same. */
async function discardUnused(
  { db, jobs, now }: Services,
  { ownerId, id, storageFileId }: NewRow,
): Promise<void> {
  if ((await findPhoto(db, { ownerId, id }))?.storageFileId === storageFileId) return;
  await scheduleJob(db, fileRemoval(storageFileId), now());
  void jobs.runDue();
}

export async function addPhoto(
  services: Services,
  ownerId: string,
  { meta, file }: UploadForm,
): Promise<{ photo: Photo; isNew: boolean }> {
  const { db, media, now } = services;
  const twin = await findTwin(db, ownerId, meta);
  if (twin) return { photo: asPhoto(twin), isNew: false };
  requireValidDate(meta, now());
  const image = await prepareImage(file);
  const row = newRow(ownerId, meta, image, now());

  // The files' removal is on record before they exist, and only the row's commit cancels it.
  await scheduleJob(db, fileRemoval(row.storageFileId), now() + ABANDONED_AFTER_MS);
  let isNew = false;
  try {
    await storeFiles(media, row.storageFileId, image);
    const stored = await commit(db, row);
    isNew = stored.storageFileId === row.storageFileId;
    return { photo: asPhoto(stored), isNew };
  } finally {
    if (!isNew) await discardUnused(services, row);
  }
}
