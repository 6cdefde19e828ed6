/** A forgotten password is replaced with a mailed code. No answer tells whether an address exists. */

import { randomInt } from 'node:crypto';

import { toAsciiDigits, type Language } from '@family/core';
import type { SignedIn } from '@family/core/contract';

import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { sha256 } from '../../infra/sha256';
import { forgetAttempts, refundAttempt, requireAttempt, takeAttempt } from './attempts';
import type { Origin } from './origins';
import { hashPassword } from './passwords';
import { resetLetter } from './reset-letter';
import { startSession } from './sessions';
import { findUser, updateUser } from './users';

const CODE_DIGITS = 9;
const CODE_MINUTES = 60;
/**
 * A new code ends no earlier one, and a code outlives this window. So when a stranger has used the
 * window up, the owner's mailbox holds a code that works.
 */
const LETTERS = { scope: 'letters', tries: 3, windowMs: 30 * 60_000 };
/** From all unknown devices together, which bounds guessing from many addresses. */
const STRANGERS_GUESSES = { scope: 'reset', tries: 200 };

const hashOf = (code: string): string => sha256(toAsciiDigits(code).replace(/\D/g, ''));

export async function mailResetCode(
  services: Services,
  email: string,
  language: Language,
): Promise<void> {
  const { db, mail, now } = services;
  const allowance = { subject: email, ...LETTERS };
  const user = await findUser(db, { email });
  if (!user || !(await takeAttempt(services, allowance))) return;

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await db.deleteFrom('resetCodes').where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('resetCodes')
    .values({ userId: user.id, codeHash: hashOf(code), expiresAt: now() + CODE_MINUTES * 60_000 })
    .execute();
  const inThrees = code.replace(/\d{3}\B/g, '$& ');
  try {
    await mail.send(user.id, { to: email, ...resetLetter[language](inThrees, CODE_MINUTES) });
  } catch (error) {
    await refundAttempt(db, allowance);
    throw error;
  }
}

export async function resetPassword(
  services: Services,
  { email, code, password }: { email: string; code: string; password: string },
  origin: Origin,
): Promise<SignedIn> {
  const { db, now } = services;
  await requireAttempt(services, { subject: email, scope: `reset ${origin.key}` });
  if (!origin.isKnownDevice)
    await requireAttempt(services, { subject: email, ...STRANGERS_GUESSES });
  const passwordHash = await hashPassword(password);

  return db.transaction().execute(async (trx) => {
    const found = await findUser(trx, { email });
    // Holding the user's row first makes a second use of the code wait, and find it gone.
    if (found) await updateUser(trx, found.id, {});
    const codes = await trx
      .deleteFrom('resetCodes')
      .where('userId', '=', found?.id ?? '')
      .returningAll()
      .execute();
    // Throwing puts the codes back.
    if (!found || !codes.some((live) => live.codeHash === hashOf(code) && live.expiresAt > now()))
      throw new Refusal('reset_code_invalid', 'The code is wrong, used or out of date.');
    const user = await updateUser(trx, found.id, { passwordHash, emailProved: 1 });
    // Revoked, not removed: if the account is deleted later, those phones must still be told.
    await trx.updateTable('sessions').set({ revoked: 1 }).where('userId', '=', user.id).execute();
    await trx.deleteFrom('knownDevices').where('userId', '=', user.id).execute();
    await forgetAttempts(trx, { subject: email });
    return startSession(trx, user, now());
  });
}
