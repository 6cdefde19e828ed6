/** Who may do what. An account that is being erased counts as gone from the moment it is shut. */

import type { CampfireRow, Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';

/** A person at a campfire. Whether they belong there is for this file to check. */
export interface Visit {
  campfireId: string;
  userId: string;
}

export async function isMember(db: Db, visit: Visit): Promise<boolean> {
  const membership = await db
    .selectFrom('memberships')
    .select('userId')
    .where((where) => where.and(visit))
    .executeTakeFirst();
  return membership !== undefined;
}

export function findCampfire(
  db: Db,
  column: 'id' | 'inviteCode',
  value: string,
): Promise<CampfireRow | undefined> {
  return db
    .selectFrom('campfires')
    .innerJoin('users', 'users.id', 'campfires.hostId')
    .selectAll('campfires')
    .where(`campfires.${column}`, '=', value)
    .where('users.deletionState', '=', 'active')
    .executeTakeFirst();
}

export const noSuchCampfire = (): Refusal => new Refusal('not_found', 'There is no such campfire.');

export async function requireMember(db: Db, visit: Visit): Promise<CampfireRow> {
  const campfire = await findCampfire(db, 'id', visit.campfireId);
  if (!campfire) throw noSuchCampfire();
  if (!(await isMember(db, visit))) throw new Refusal('forbidden', 'Only members can do this.');
  return campfire;
}

export function requireHost(campfire: CampfireRow, userId: string): void {
  if (campfire.hostId !== userId) throw new Refusal('forbidden', 'Only the host can do this.');
}

export function requireLit(campfire: CampfireRow): void {
  if (campfire.state === 'closed') throw new Refusal('campfire_closed', 'This campfire is closed.');
}

/** Holds the campfire's row until the commit, so that the transaction may read before it writes. */
export async function holdCampfire(
  trx: Db,
  column: 'id' | 'inviteCode',
  value: string,
): Promise<void> {
  await trx
    .updateTable('campfires')
    .set((row) => ({ changeCount: row('changeCount', '+', 1) }))
    .where(column, '=', value)
    .execute();
}

/** Runs a member's `write` with the campfire held, so that no closing or removal overtakes it. */
export function changeCampfire<Result>(
  db: Db,
  visit: Visit,
  write: (trx: Db, campfire: CampfireRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await holdCampfire(trx, 'id', visit.campfireId);
    return write(trx, await requireMember(trx, visit));
  });
}
