/** Three reflections in each local day. */

import { limits } from '@family/core';

import type { Db } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';

export interface Allowance {
  localDate: string;
  remaining: number;
}

export const limitReached = (): Refusal =>
  new Refusal('daily_limit_reached', 'Come back tomorrow.');

function dayIn(timeZone: string, nowMs: number): string {
  try {
    // Swedish writes a date as YYYY-MM-DD.
    return new Date(nowMs).toLocaleDateString('sv', { timeZone });
  } catch {
    throw new Refusal('invalid_request', 'timeZone: is not a known time zone');
  }
}

/** The day never moves backwards, so changing zone cannot bring back a day that was used. */
export async function allowanceOf(
  db: Db,
  userId: string,
  timeZone: string,
  nowMs: number,
): Promise<Allowance> {
  const today = dayIn(timeZone, nowMs);
  const quota = await db
    .selectFrom('dailyQuotas')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!quota || quota.localDate < today)
    return { localDate: today, remaining: limits.reflectionsPerDay };
  return { localDate: quota.localDate, remaining: limits.reflectionsPerDay - quota.used };
}

/** Returns how many are left. Both steps are conditional writes, so the limit holds across processes. */
export async function spendOne(trx: Db, userId: string, localDate: string): Promise<number> {
  await trx
    .insertInto('dailyQuotas')
    .values({ userId, localDate, used: 0 })
    .onConflict((clash) =>
      clash
        .column('userId')
        .doUpdateSet({ localDate, used: 0 })
        .where('dailyQuotas.localDate', '<', localDate),
    )
    .execute();
  const spent = await trx
    .updateTable('dailyQuotas')
    .set((row) => ({ used: row('used', '+', 1) }))
    .where('userId', '=', userId)
    .where('used', '<', limits.reflectionsPerDay)
    .returning('used')
    .executeTakeFirst();
  if (!spent) throw limitReached();
  return limits.reflectionsPerDay - spent.used;
}
