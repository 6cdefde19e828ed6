/** Deleting an account: shut at once, then erased by a job that can resume from any point. */

import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Db } from '../../infra/database/tables';
import { scheduleJob } from '../../infra/jobs';
import type { Services } from '../../infra/services';
import { forgetAttempts } from '../accounts/attempts';
import { updateUser } from '../accounts/users';
import { removeFiles } from '../photos/files';

const PHOTOS_PER_STEP = 100;

export async function shutAccount({ db, jobs, now }: Services, userId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const { email } = await updateUser(trx, userId, {});
    // The address and the Google account are free to start afresh straight away.
    await updateUser(trx, userId, {
      deletionState: 'deleting',
      email: userId,
      passwordHash: null,
      googleSubject: null,
    });
    await forgetAttempts(trx, { subject: email });
    await trx
      .insertInto('erasedTokens')
      .columns(['tokenHash'])
      .expression(trx.selectFrom('sessions').select('tokenHash').where('userId', '=', userId))
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    await scheduleJob(trx, { kind: 'erase_account', subject: userId }, now());
  });
  void jobs.runDue();
}

/** Files go before the rows that name them, so a crash between the two leaves no file unnamed. */
async function erasePhotos({ db, media }: Omit<Services, 'jobs'>, ownerId: string): Promise<void> {
  for (;;) {
    const photos = await db
      .selectFrom('photos')
      .select(['id', 'storageFileId'])
      .where('ownerId', '=', ownerId)
      .limit(PHOTOS_PER_STEP)
      .execute();
    if (photos.length === 0) return;
    await Promise.all(photos.map(({ storageFileId }) => removeFiles(media, storageFileId)));
    const ids = photos.map(({ id }) => id);
    await db.deleteFrom('photos').where('ownerId', '=', ownerId).where('id', 'in', ids).execute();
  }
}

/** One at a time, since SQLite serves nobody else while it deletes. */
async function eraseHostedCampfires(db: Db, hostId: string): Promise<void> {
  const hosted = await db
    .selectFrom('campfires')
    .select('id')
    .where('hostId', '=', hostId)
    .execute();
  for (const { id } of hosted) {
    await db.deleteFrom('campfires').where('id', '=', id).execute();
    await nextTurn();
  }
}

export async function eraseAccount(
  services: Omit<Services, 'jobs'>,
  userId: string,
): Promise<void> {
  await erasePhotos(services, userId);
  await eraseHostedCampfires(services.db, userId);
  await services.mail.forget(userId);
  // Every other table that holds a user's data refers to this row with `on delete cascade`.
  await services.db.deleteFrom('users').where('id', '=', userId).execute();
  await services.scrub();
}
