/** A session is a random token, of which only the hash is stored. */

import { randomBytes } from 'node:crypto';

import type { SignedIn } from '@family/core/contract';

import type { Api, Caller } from '../../http/api';
import type { Db, UserRow } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import { sha256 } from '../../infra/sha256';
import { accountDeleted, asUser } from './users';

/** Call it in the transaction that holds the user's row, so that no reset or deletion misses it. */
export async function startSession(
  trx: Db,
  user: UserRow,
  createdAt: number,
  isNewUser = false,
): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  await trx
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: user.id, revoked: 0, createdAt })
    .execute();
  return { token, user: asUser(user), isNewUser };
}

async function identifyCaller(db: Db, authorization = ''): Promise<Caller> {
  const tokenHash = sha256(/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');
  const session = await db
    .selectFrom('sessions')
    .select(['userId', 'revoked'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (session && !session.revoked) return { userId: session.userId, tokenHash };

  const erased = await db
    .selectFrom('erasedTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  throw erased ? accountDeleted() : new Refusal('unauthorized', 'Sign in first.');
}

/** Runs before any body is read, on every route that does not call itself public. */
export function requireSignIn(api: Api, db: Db): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    request.caller = await identifyCaller(db, request.headers.authorization);
  });
}

export async function endSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
