import { randomInt, randomUUID } from 'node:crypto';

import { inviteCodeAlphabet, limits } from '@family/core';
import type { Campfire, NewCampfire } from '@family/core/contract';

import type { CampfireRow, Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { updateUser } from '../accounts/users';
import { changeCampfire, findCampfire, requireHost, requireLit, type Visit } from './access';
import { readCampfire } from './listing';

type HostChange = Partial<Pick<CampfireRow, 'title' | 'inviteCode' | 'state'>>;

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = Array.from({ length: limits.inviteCodeLength }, () =>
    inviteCodeAlphabet.charAt(randomInt(inviteCodeAlphabet.length)),
  ).join('');
  return (await findCampfire(db, 'inviteCode', code)) ? unusedInviteCode(db) : code;
}

export function lightCampfire(
  { db, now }: Services,
  hostId: string,
  sent: NewCampfire,
): Promise<Campfire> {
  return db.transaction().execute(async (trx) => {
    await updateUser(trx, hostId, {});
    const visit = { campfireId: randomUUID(), userId: hostId };
    await trx
      .insertInto('campfires')
      .values({
        ...sent,
        id: visit.campfireId,
        hostId,
        inviteCode: await unusedInviteCode(trx),
        state: 'lit',
        createdAt: now(),
        changeCount: 0,
      })
      .execute();
    await trx
      .insertInto('memberships')
      .values({ ...visit, joinedAt: now() })
      .execute();
    return readCampfire(trx, visit);
  });
}

export async function storeChange(trx: Db, visit: Visit, change: HostChange): Promise<Campfire> {
  await trx.updateTable('campfires').set(change).where('id', '=', visit.campfireId).execute();
  return readCampfire(trx, visit);
}

/** Closing again succeeds, because the first answer may have been lost. */
export function editCampfire(db: Db, visit: Visit, change: HostChange): Promise<Campfire> {
  return changeCampfire(db, visit, (trx, campfire) => {
    requireHost(campfire, visit.userId);
    if (change.state !== 'closed') requireLit(campfire);
    return storeChange(trx, visit, change);
  });
}

export function deleteCampfire(db: Db, visit: Visit): Promise<void> {
  return changeCampfire(db, visit, async (trx, campfire) => {
    requireHost(campfire, visit.userId);
    await trx.deleteFrom('campfires').where('id', '=', campfire.id).execute();
  });
}
