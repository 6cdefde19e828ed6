/** Copies every table between two databases of one format, a batch at a time. */

import { sql, type Kysely } from 'kysely';

import type { Db } from '../../infra/database/tables';
import { inBatches } from './batches';

type AnyRow = Record<string, unknown>;
type AnyDb = Kysely<Record<string, AnyRow>>;

/** Keeps the widest table's batch under both engines' limit on parameters. */
const BATCH_ROWS = 500;
const OF_ONE_INSTALL = ['installation', 'jobHolds'];

/** In the order they were created, which puts each table after those that it refers to. */
export async function tablesIn(sqlite: Db): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from sqlite_master where type = 'table' order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name).filter((name) => !OF_ONE_INSTALL.includes(name));
}

async function* postgresBatches(trx: Db, table: string): AsyncGenerator<AnyRow[]> {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(BATCH_ROWS)} from copying`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(trx);
}

function sqliteBatches(trx: Db, table: string): AsyncGenerator<AnyRow[]> {
  return inBatches((trx as unknown as AnyDb).selectFrom(table).selectAll().stream(), BATCH_ROWS);
}

/** Reads one moment of `source`, however it changes meanwhile. `target` is a transaction. */
export async function copyTables(
  source: { db: Db; isPostgres: boolean },
  target: Db,
  tables: string[],
): Promise<void> {
  await source.db.transaction().execute(async (snapshot) => {
    if (source.isPostgres)
      await sql`set transaction isolation level repeatable read`.execute(snapshot);
    const batchesOf = source.isPostgres ? postgresBatches : sqliteBatches;
    for (const table of tables) {
      for await (const rows of batchesOf(snapshot, table)) {
        await (target as unknown as AnyDb).insertInto(table).values(rows).execute();
      }
    }
  });
}
