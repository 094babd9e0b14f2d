import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type SqliteStatement } from 'kysely';
import pg from 'pg';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { migrate, type Tables } from './migrations';

export type Database = Kysely<Tables>;

const POSTGRES_TIMEOUT_MS = 5000;

async function openSqlite(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(path.join(dataDir, 'ledger.sqlite'));
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = NORMAL');
  // A checkpoint stalls every request while it lasts, so take short ones often.
  file.pragma('wal_autocheckpoint = 300');
  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    const statement = statements.get(sql) ?? file.prepare(sql);
    statements.set(sql, statement);
    return statement;
  };
  const database = { prepare, close: () => file.close() };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  // Kysely runs SQLite's migrations outside a transaction.
  file.exec('begin immediate');
  await migrateOrClose(db);
  file.exec('commit');
  return db;
}

async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    query_timeout: POSTGRES_TIMEOUT_MS,
    // A frozen instance must not keep an account locked.
    idle_in_transaction_session_timeout: POSTGRES_TIMEOUT_MS,
  });
  // Unheard, a dropped connection would end the process. The query that meets it reports it, and the pool reconnects.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrateOrClose(db);
  return db;
}

async function migrateOrClose(db: Database): Promise<void> {
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** No user text reaches the database, so its errors are safe to print. */
export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

/** Opens the ledger's database at the latest format. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  try {
    return await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir));
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new StartupError(`The ledger ${place} could not be opened: ${describeDatabaseError(error)}`);
  }
}
