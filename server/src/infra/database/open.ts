import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import pg from 'pg';

import type { Settings } from '../settings';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

export const SQLITE_FILE = 'family.sqlite';

/** Also how long a query waits for a free connection, so it allows for a burst. */
const CONNECT_TIMEOUT_MS = 20_000;

export interface Database {
  db: Db;
  /** Overwrites what deleted rows left in the engine's own files, where the engine allows it. */
  scrub(): Promise<void>;
}

interface Engine extends Database {
  /** Makes processes that start together migrate one after another. */
  lockSchema(trx: Db): Promise<unknown>;
}

/** Kysely compiles each query anew, which costs SQLite more than running most of them. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(query) {
      // A full disk has rolled back already, and the error of doing it again would hide that one.
      if (query === 'rollback' && !database.inTransaction) return database.prepare('select 1');
      const known = statements.get(query);
      if (known && !known.busy) return known;
      const statement = database.prepare(query);
      // A pragma can act when it is compiled, so it is compiled each time.
      if (!query.startsWith('pragma')) statements.set(query, statement);
      return statement;
    },
  };
}

function sqliteEngine(file: string): Engine {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // The default loses acknowledged rows in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: reusingStatements(database) }),
  });
  return {
    db,
    lockSchema: () => Promise.resolve(),
    async scrub() {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
      if (rows[0]?.busy) throw new Error('Another reader holds the write-ahead log.');
    },
  };
}

function postgresEngine(connectionString: string): Engine {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a dropped connection would end the process. Its query fails, and the pool replaces it.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return {
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    lockSchema: (trx) => sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(trx),
    scrub: () => Promise.resolve(),
  };
}

export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> {
  const engine = DATABASE_URL
    ? postgresEngine(DATABASE_URL)
    : sqliteEngine(join(DATA_DIR, SQLITE_FILE));
  try {
    await engine.db.transaction().execute(async (trx) => {
      await engine.lockSchema(trx);
      await migrate(trx);
    });
    return engine;
  } catch (error) {
    await engine.db.destroy();
    throw error;
  }
}
