import { limits } from '@family/core';
import type { Campfire, Member } from '@family/core/contract';

import type { CampfireRow, Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { refundAttempt, requireAttempt } from '../accounts/attempts';
import { activeUser, updateUser } from '../accounts/users';
import {
  changeCampfire,
  findCampfire,
  holdCampfire,
  isMember,
  requireHost,
  requireLit,
  requireMember,
  type Visit,
} from './access';
import { storeChange, unusedInviteCode } from './hosting';
import { readCampfire } from './listing';

const unknownCode = (): Refusal =>
  new Refusal('invite_code_unknown', 'Invite code not recognised.');

async function membersOf(db: Db, { id, hostId }: CampfireRow): Promise<Member[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'joinedAt'])
    .where('campfireId', '=', id)
    .where('deletionState', '=', 'active')
    .orderBy('joinedAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    role: row.userId === hostId ? 'host' : 'participant',
    joinedAt: new Date(row.joinedAt).toISOString(),
  }));
}

export async function listMembers(db: Db, visit: Visit): Promise<Member[]> {
  const campfire = await requireMember(db, visit);
  requireHost(campfire, visit.userId);
  return membersOf(db, campfire);
}

export async function joinCampfire(
  services: Services,
  userId: string,
  code: string,
): Promise<Campfire> {
  const { db, now } = services;
  const allowance = { subject: (await activeUser(db, userId)).email, scope: 'invite code' };
  await requireAttempt(services, allowance);
  if (!(await findCampfire(db, 'inviteCode', code))) throw unknownCode();
  await refundAttempt(db, allowance);

  return db.transaction().execute(async (trx) => {
    await updateUser(trx, userId, {});
    await holdCampfire(trx, 'inviteCode', code);
    const campfire = await findCampfire(trx, 'inviteCode', code);
    if (!campfire) throw unknownCode();
    const visit = { campfireId: campfire.id, userId };
    if (!(await isMember(trx, visit))) {
      requireLit(campfire);
      if ((await membersOf(trx, campfire)).length >= limits.campfireMembers)
        throw new Refusal('campfire_full', `A campfire holds ${limits.campfireMembers} people.`);
      await trx
        .insertInto('memberships')
        .values({ ...visit, joinedAt: now() })
        .execute();
    }
    return readCampfire(trx, visit);
  });
}

async function endMembership(trx: Db, campfire: CampfireRow, userId: string): Promise<boolean> {
  if (userId === campfire.hostId)
    throw new Refusal('host_cannot_leave', 'The host can only delete the campfire.');
  const { numDeletedRows } = await trx
    .deleteFrom('memberships')
    .where((where) => where.and({ campfireId: campfire.id, userId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function leaveCampfire(db: Db, visit: Visit): Promise<void> {
  await changeCampfire(db, visit, (trx, campfire) => endMembership(trx, campfire, visit.userId));
}

/** The code is renewed, or the person could walk back in. */
export function removeMember(db: Db, visit: Visit, memberId: string): Promise<Campfire> {
  return changeCampfire(db, visit, async (trx, campfire) => {
    requireHost(campfire, visit.userId);
    return (await endMembership(trx, campfire, memberId))
      ? storeChange(trx, visit, { inviteCode: await unusedInviteCode(trx) })
      : readCampfire(trx, visit);
  });
}
