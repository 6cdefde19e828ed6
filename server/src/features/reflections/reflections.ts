import { randomUUID } from 'node:crypto';

import { limits } from '@family/core';
import type {
  NewReflection,
  Reflection,
  ReflectionList,
  ReflectionRequest,
} from '@family/core/contract';
import sharp from 'sharp';

import { flag, type Db, type ReflectionRow } from '../../infra/database/tables';
import type { Model } from '../../infra/model/client';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { activeUser } from '../accounts/users';
import { mediaKey } from '../photos/files';
import { changeLibrary, findPhoto } from '../photos/records';
import { allowanceOf, limitReached, spendOne } from './quota';
import { screenedReflection } from './screening';
import { instructionsFor, personaOn, REFLECTION_PROMPT } from './voices';

export interface Writer {
  model: Model;
  onFailure(error: unknown): void;
}

const MODEL_EDGE_PIXELS = 768;

const failed = (): Refusal =>
  new Refusal('reflection_failed', "Couldn't write today's reflection; try again");

function asReflection(row: ReflectionRow): Reflection {
  return { ...row, createdAt: new Date(row.createdAt).toISOString(), isSample: row.isSample === 1 };
}

async function requireConsent(db: Db, userId: string): Promise<void> {
  const { aiConsent } = await activeUser(db, userId);
  if (!aiConsent) throw new Refusal('ai_consent_required', 'AI features are not allowed.');
}

async function newestPhoto(
  { db, media }: Services,
  userId: string,
): Promise<{ photoId: string; jpeg: Buffer }> {
  const photo = await db
    .selectFrom('photos')
    .select(['id', 'storageFileId'])
    .where('ownerId', '=', userId)
    .orderBy('addedAt', 'desc')
    .orderBy('pickOrder', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!photo) throw new Refusal('no_photos', 'Add a photo to get a reflection.');
  const full = await media.read(mediaKey(photo.storageFileId, 'full'));
  if (!full) throw failed();
  const jpeg = await sharp(full)
    .resize(MODEL_EDGE_PIXELS, MODEL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { photoId: photo.id, jpeg };
}

/** Nothing is written before the model has answered, so a failure or a crash costs nothing. */
export async function writeReflection(
  services: Services,
  { model, onFailure }: Writer,
  userId: string,
  { timeZone, language }: ReflectionRequest,
): Promise<NewReflection> {
  const { db, now } = services;
  await requireConsent(db, userId);
  const { localDate, remaining } = await allowanceOf(db, userId, timeZone, now());
  if (remaining <= 0) throw limitReached();
  const { photoId, jpeg } = await newestPhoto(services, userId);
  const persona = personaOn(localDate);

  // Again, because consent can be withdrawn while the photo is being read.
  await requireConsent(db, userId);
  const text = await model
    .ask({ instructions: instructionsFor(persona, language), prompt: REFLECTION_PROMPT, jpeg })
    .then((answer) => screenedReflection(answer, language))
    .catch((error: unknown) => {
      onFailure(error);
      throw failed();
    });

  const row = {
    id: randomUUID(),
    userId,
    photoId,
    persona,
    text,
    localDate,
    createdAt: now(),
    isSample: flag(model.isStandIn),
  };
  // The library's lock keeps the photo and the account from going away before this commits.
  return changeLibrary(db, userId, async (trx) => {
    if (!(await findPhoto(trx, { ownerId: userId, id: photoId }))) throw failed();
    const remaining = await spendOne(trx, userId, localDate);
    await trx.insertInto('reflections').values(row).execute();
    return { reflection: asReflection(row), remaining };
  });
}

export async function listReflections(
  { db, now }: Services,
  userId: string,
  timeZone: string,
): Promise<ReflectionList> {
  const rows = await db
    .selectFrom('reflections')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(limits.reflectionsListed)
    .execute();
  return {
    reflections: rows.map(asReflection),
    ...(await allowanceOf(db, userId, timeZone, now())),
  };
}
