/** Counts guesses in the database, so that a limit holds across processes and restarts. */

import type { Services } from '../../infra/services';
import { Refusal } from '../../infra/refusal';
import type { Db } from '../../infra/database/tables';
import { sha256 } from '../../infra/sha256';

export interface Allowance {
  /** Whose secret is being guessed, such as an email address. */
  subject: string;
  /** What is guessed and from where. Naming the origin keeps strangers from using it up. */
  scope: string;
  tries?: number;
  windowMs?: number;
}

/** Counts before the guess is checked, so that guesses sent at once cannot pass the limit. */
export async function takeAttempt(
  { db, now }: Services,
  { subject, scope, tries = 10, windowMs = 15 * 60_000 }: Allowance,
): Promise<boolean> {
  await db.deleteFrom('attempts').where('resetsAt', '<=', now()).execute();
  const counted = await db
    .insertInto('attempts')
    .values({ subjectHash: sha256(subject), scope, count: 1, resetsAt: now() + windowMs })
    .onConflict((clash) =>
      clash
        .columns(['subjectHash', 'scope'])
        .doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) }))
        .where('attempts.count', '<', tries),
    )
    .returning('count')
    .executeTakeFirst();
  return counted !== undefined;
}

export async function requireAttempt(services: Services, allowance: Allowance): Promise<void> {
  if (await takeAttempt(services, allowance)) return;
  throw new Refusal('too_many_attempts', 'Too many tries. Wait 15 minutes.');
}

/** Takes back one attempt, and leaves those before it counted. */
export async function refundAttempt(db: Db, { subject, scope }: Allowance): Promise<void> {
  await db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where((where) => where.and({ subjectHash: sha256(subject), scope }))
    .execute();
}

/** With no scope, forgets everything counted about the subject. */
export async function forgetAttempts(
  db: Db,
  { subject, scope }: { subject: string; scope?: string },
): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where((where) => where.and({ subjectHash: sha256(subject), scope }))
    .execute();
}
