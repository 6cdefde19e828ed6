import type { SignedIn, SignInBody, SignUpBody } from '@family/core/contract';
import { hash, verify } from '@node-rs/argon2';

import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { forgetAttempts, requireAttempt } from './attempts';
import type { Origin } from './origins';
import { startSession } from './sessions';
import { findUser, insertUser, updateUser } from './users';

/** Bangla keyboards encode the same letters in different ways. */
const canonical = (password: string): string => password.normalize('NFKC');

const wrongCredentials = (): Refusal =>
  new Refusal('wrong_credentials', 'The email or the password is wrong.');

/** Argon2id, with the library's defaults of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password));
}

async function matches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  // The same work, so that the delay does not tell whether the address has an account.
  await hashPassword(password);
  return false;
}

export async function signUp(
  { db, now }: Services,
  { email, password, displayName }: SignUpBody,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await insertUser(trx, {
      email,
      emailProved: 0,
      passwordHash,
      googleSubject: null,
      displayName,
      createdAt: now(),
    });
    if (!user) throw new Refusal('email_taken', 'This address already has an account.');
    return startSession(trx, user, now(), true);
  });
}

export async function signIn(
  services: Services,
  { email, password }: SignInBody,
  origin: Origin,
): Promise<SignedIn> {
  const { db, now } = services;
  const allowance = { subject: email, scope: `password ${origin.key}` };
  await requireAttempt(services, allowance);
  const found = await findUser(db, { email });
  if (!(await matches(found?.passwordHash, password)) || !found) throw wrongCredentials();

  return db.transaction().execute(async (trx) => {
    const user = await updateUser(trx, found.id, {});
    // A reset may have landed while the old password was being checked.
    if (user.passwordHash !== found.passwordHash) throw wrongCredentials();
    await forgetAttempts(trx, allowance);
    return startSession(trx, user, now());
  });
}
