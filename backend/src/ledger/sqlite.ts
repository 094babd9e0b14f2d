import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, type SqliteDatabase, SqliteDialect, type SqliteStatement } from 'kysely';
import { type Database, PATIENCE_MS } from './database';
import { migrate, type Tables } from './migrations';

const TRY_AGAIN_MS = 10;

const isLocked = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Preparing a statement takes longer than running it, and the ledger has only a few. */
function withCachedStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    prepare(sql) {
      const statement = statements.get(sql) ?? file.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
    // Without this, Kysely rolls back what a full disk has already undone, and that error hides the cause.
    get inTransaction() {
      return file.inTransaction;
    },
    close: () => file.close(),
  };
}

export async function openSqlite(dataDir: string): Promise<Database> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(path.join(dataDir, 'ledger.sqlite'), { timeout: PATIENCE_MS });
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: withCachedStatements(file) }) });
  try {
    file.pragma('journal_mode = WAL');
    file.pragma('synchronous = NORMAL');
    // Kysely runs SQLite's migrations outside a transaction.
    file.exec('begin immediate');
    await migrate(db);
    file.exec('commit');
  } catch (error) {
    file.close();
    throw error;
  }
  // SQLite's own wait for a lock would stop the whole process, so from here on the waiting is done below.
  file.pragma('busy_timeout = 0');

  return {
    async transact(work) {
      const giveUpAt = performance.now() + PATIENCE_MS;
      for (;;) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          if (!isLocked(error) || performance.now() > giveUpAt) throw error;
          await sleep(TRY_AGAIN_MS);
        }
      }
    },
    close: () => db.destroy(),
  };
}
