import type { Campfire, CampfireStake } from '@family/core/contract';

import type { Db } from '../../infra/database/tables';
import { noSuchCampfire, requireMember, type Visit } from './access';

export async function listCampfires(db: Db, userId: string, onlyId?: string): Promise<Campfire[]> {
  const rows = await db
    .selectFrom('memberships as mine')
    .innerJoin('campfires', 'campfires.id', 'mine.campfireId')
    .innerJoin('users as host', 'host.id', 'campfires.hostId')
    .selectAll('campfires')
    .select(({ selectFrom }) => [
      selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('memberships.campfireId', '=', 'campfires.id')
        .where('users.deletionState', '=', 'active')
        .as('memberCount'),
      selectFrom('entries')
        .select('entries.createdAt')
        .whereRef('entries.campfireId', '=', 'campfires.id')
        .orderBy('entries.position', 'desc')
        .limit(1)
        .as('lastEntryAt'),
    ])
    .where((where) => where.and({ 'mine.userId': userId, 'mine.campfireId': onlyId }))
    .where('host.deletionState', '=', 'active')
    .execute();
  return rows
    .sort((a, b) => (b.lastEntryAt ?? b.createdAt) - (a.lastEntryAt ?? a.createdAt))
    .map(({ changeCount, inviteCode, ...row }) => ({
      ...row,
      ...(row.hostId === userId ? { role: 'host', inviteCode } : { role: 'participant' }),
      memberCount: row.memberCount ?? 0,
      createdAt: new Date(row.createdAt).toISOString(),
      lastEntryAt: row.lastEntryAt === null ? null : new Date(row.lastEntryAt).toISOString(),
    }));
}

export async function readCampfire(db: Db, visit: Visit): Promise<Campfire> {
  await requireMember(db, visit);
  const [campfire] = await listCampfires(db, visit.userId, visit.campfireId);
  if (!campfire) throw noSuchCampfire();
  return campfire;
}

export async function readStake(db: Db, userId: string): Promise<CampfireStake> {
  const counts = await db
    .selectFrom('campfires')
    .leftJoin('entries', (join) =>
      join.onRef('entries.campfireId', '=', 'campfires.id').on('entries.authorId', '!=', userId),
    )
    .select(({ fn }) => [
      fn.count<number>('campfires.id').distinct().as('hostedCount'),
      fn.count<number>('entries.id').as('othersEntryCount'),
    ])
    .where('campfires.hostId', '=', userId)
    .executeTakeFirstOrThrow();
  const shown = await db
    .selectFrom('entries')
    .innerJoin('photos', (join) =>
      join
        .onRef('photos.ownerId', '=', 'entries.authorId')
        .onRef('photos.id', '=', 'entries.photoId'),
    )
    .select('photos.id')
    .distinct()
    .where('entries.authorId', '=', userId)
    .execute();
  return { ...counts, shownPhotoIds: shown.map(({ id }) => id) };
}
