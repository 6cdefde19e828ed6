/** A forgotten password is replaced with a mailed code. No answer tells whether an address exists. */

import { randomInt } from 'node:crypto';

import { toAsciiDigits, type Language } from '@family/core';
import type { SignedIn } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { forgetAttempts, requireAttempt, takeAttempt } from './attempts';
import { hashPassword } from './passwords';
import { resetLetter } from './reset-letter';
import { sha256, startSession } from './sessions';
import { findUser, updateUser } from './users';

const CODE_DIGITS = 6;
const CODE_MINUTES = 15;
/** From all addresses together: more than one stranger can use up while a code lives. */
const TRIES_PER_CODE = 30;
const LETTERS = { scope: 'letters', tries: 20, windowMs: 24 * 3_600_000 };

const hashOf = (code: string): string => sha256(toAsciiDigits(code).replace(/\D/g, ''));

export async function mailResetCode(
  services: Services,
  email: string,
  language: Language,
): Promise<void> {
  const { db, mail, now } = services;
  const user = await findUser(db, { email });
  if (!user || !(await takeAttempt(services, { subject: email, ...LETTERS }))) return;

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    codeHash: hashOf(code),
    expiresAt: now() + CODE_MINUTES * 60_000,
    triesLeft: TRIES_PER_CODE,
  };
  await db
    .insertInto('resetCodes')
    .values({ userId: user.id, ...fresh })
    .onConflict((clash) => clash.column('userId').doUpdateSet(fresh))
    .execute();
  await mail.send(user.id, { to: email, ...resetLetter[language](code, CODE_MINUTES) });
}

/** Spends a try either way, and the code itself when it is right. */
async function redeem(trx: Db, userId: string, code: string, nowMs: number): Promise<boolean> {
  const live = await trx
    .updateTable('resetCodes')
    .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('userId', '=', userId)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', nowMs)
    .returning('codeHash')
    .executeTakeFirst();
  if (live?.codeHash !== hashOf(code)) return false;
  await trx.deleteFrom('resetCodes').where('userId', '=', userId).execute();
  return true;
}

export async function resetPassword(
  services: Services,
  { email, code, password }: { email: string; code: string; password: string },
  address: string,
): Promise<SignedIn> {
  const { db, now } = services;
  await requireAttempt(services, { subject: email, scope: `reset ${address}` });
  const passwordHash = await hashPassword(password);

  const signedIn = await db.transaction().execute(async (trx) => {
    const found = await findUser(trx, { email });
    if (!found || !(await redeem(trx, found.id, code, now()))) return null;
    const user = await updateUser(trx, found.id, { passwordHash, emailProved: 1 });
    // Revoked, not removed: if the account is deleted later, those phones must still be told.
    await trx.updateTable('sessions').set({ revoked: 1 }).where('userId', '=', user.id).execute();
    await forgetAttempts(trx, { subject: email });
    return startSession(trx, user, now());
  });
  if (!signedIn) throw new Refusal('reset_code_invalid', 'The code is wrong, used or out of date.');
  return signedIn;
}
