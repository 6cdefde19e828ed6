import { randomUUID } from 'node:crypto';

import type { ProfileEdit, User } from '@family/core/contract';
import type { Updateable, UpdateObject } from 'kysely';

import { flag, type Db, type Tables, type UserRow } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';

type NewUser = Pick<
  UserRow,
  'email' | 'emailProved' | 'passwordHash' | 'googleSubject' | 'displayName' | 'createdAt'
>;

export const accountDeleted = (): Refusal =>
  new Refusal('account_deleted', 'This account has been deleted.');

export function asUser(row: UserRow): User {
  return {
    id: row.id,
    authId: row.authId,
    email: row.email,
    displayName: row.displayName,
    aiConsent: Boolean(row.aiConsent),
    aiConsentAt: row.aiConsentAt === null ? null : new Date(row.aiConsentAt).toISOString(),
    createdAt: new Date(row.createdAt).toISOString(),
    deletionState: row.deletionState,
  };
}

export function findUser(db: Db, match: Updateable<UserRow>): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and({ ...match, deletionState: 'active' }))
    .executeTakeFirst();
}

export async function activeUser(db: Db, id: string): Promise<UserRow> {
  const user = await findUser(db, { id });
  if (!user) throw accountDeleted();
  return user;
}

/** Undefined when the address or the Google account is taken. */
export function insertUser(db: Db, user: NewUser): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({
      ...user,
      id: randomUUID(),
      authId: randomUUID(),
      aiConsent: 0,
      aiConsentAt: null,
      deletionState: 'active',
      changeCount: 0,
      photoCount: 0,
    })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** In a transaction this also holds the user's row, so their other writes wait their turn. */
export async function updateUser(
  db: Db,
  id: string,
  change: UpdateObject<Tables, 'users'>,
): Promise<UserRow> {
  const user = await db
    .updateTable('users')
    .set({ deletionState: 'active', ...change })
    .where('id', '=', id)
    .where('deletionState', '=', 'active')
    .returningAll()
    .executeTakeFirst();
  if (!user) throw accountDeleted();
  return user;
}

export async function editProfile(
  { db, now }: Services,
  userId: string,
  { displayName, aiConsent }: ProfileEdit,
): Promise<User> {
  const consent =
    aiConsent === undefined
      ? {}
      : { aiConsent: flag(aiConsent), aiConsentAt: aiConsent ? now() : null };
  return asUser(await updateUser(db, userId, { displayName, ...consent }));
}
