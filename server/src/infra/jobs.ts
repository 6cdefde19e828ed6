/** Background work is rows in the database, claimed with a lease. Every job is safe to repeat. */

import { randomUUID } from 'node:crypto';

import type { Db, JobKind, JobRow } from './database/tables';

const LEASE_MS = 60_000;
const POLL_MS = 10_000;
const HOLD_MS = 30 * 60_000;

export type JobHandlers = Record<JobKind, (subject: string) => Promise<void>>;
export type Job = Pick<JobRow, 'kind' | 'subject'>;

export interface JobRunner {
  /** Resolves when no job is due. A job that fails is tried again when its lease ends. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

interface RunnerParts {
  db: Db;
  now(): number;
  handlers: JobHandlers;
  onError(error: unknown): void;
}

export async function scheduleJob(db: Db, job: Job, dueAt: number): Promise<void> {
  await db
    .insertInto('jobs')
    .values({ ...job, dueAt, claims: 0 })
    .onConflict((clash) => clash.columns(['kind', 'subject']).doUpdateSet({ dueAt }))
    .execute();
}

/** False when it is too late: a runner has already taken the job. */
export async function cancelJob(db: Db, job: Job): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('jobs')
    .where((where) => where.and({ ...job, claims: 0 }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Every job removes files, so a backup holds them all. The hold of a backup that died runs out. */
export async function withJobsHeld<Result>(db: Db, task: () => Promise<Result>): Promise<Result> {
  const id = randomUUID();
  const lease = (): { expiresAt: number } => ({ expiresAt: Date.now() + HOLD_MS });
  await db
    .insertInto('jobHolds')
    .values({ id, ...lease() })
    .execute();
  // A renewal that fails is made good by the next.
  const renew = (): Promise<unknown> =>
    db
      .updateTable('jobHolds')
      .set(lease())
      .where('id', '=', id)
      .execute()
      .catch(() => undefined);
  const renewal = setInterval(renew, LEASE_MS);
  try {
    return await task();
  } finally {
    clearInterval(renewal);
    await db.deleteFrom('jobHolds').where('id', '=', id).execute();
  }
}

export function startJobRunner({ db, now, handlers, onError }: RunnerParts): JobRunner {
  let isStopped = false;
  let current = Promise.resolve();
  let isQueued = false;

  function nextDue(): Promise<JobRow | undefined> {
    return db
      .selectFrom('jobs')
      .selectAll()
      .where('dueAt', '<=', now())
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('jobHolds').select('id').where('expiresAt', '>', now()))),
      )
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
  }

  async function claimAndRun(seen: JobRow): Promise<void> {
    const claim = { dueAt: now() + LEASE_MS, claims: seen.claims + 1 };
    const { numUpdatedRows } = await db
      .updateTable('jobs')
      .set(claim)
      .where((where) => where.and(seen))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) return;
    try {
      await handlers[seen.kind](seen.subject);
    } catch (error) {
      return onError(error);
    }
    // A job that was scheduled again meanwhile no longer matches, and stays.
    await db
      .deleteFrom('jobs')
      .where((where) => where.and({ ...seen, ...claim }))
      .execute();
  }

  async function drain(): Promise<void> {
    isQueued = false;
    while (!isStopped) {
      const job = await nextDue();
      if (!job) return;
      await claimAndRun(job);
    }
  }

  function runDue(): Promise<void> {
    if (!isQueued) current = current.then(drain).catch(onError);
    isQueued = true;
    return current;
  }

  const poll = setInterval(runDue, POLL_MS).unref();
  void runDue();
  return {
    runDue,
    stop() {
      isStopped = true;
      clearInterval(poll);
      return current;
    },
  };
}
