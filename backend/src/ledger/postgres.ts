import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { type Database, type LedgerTransaction, PATIENCE_MS } from './database';
import { migrate, type Tables } from './migrations';

function createPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: PATIENCE_MS,
    // By the time that one connection is found dead, the idle ones that died with it have left the pool.
    idleTimeoutMillis: PATIENCE_MS - 500,
  });
  const ignore = (): void => undefined;
  const watchdogs = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  return (
    pool
      // Unheard, a dropped connection would end the process. The query that meets it reports it.
      .on('error', ignore)
      .on('connect', (client) => client.on('error', ignore))
      // pg's `query_timeout` would hand a silent connection back to the pool; ending it does not.
      .on('acquire', (client) =>
        watchdogs.set(
          client,
          setTimeout(() => void client.end(), PATIENCE_MS),
        ),
      )
      .on('release', (_error, client) => clearTimeout(watchdogs.get(client)))
  );
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: createPool(connectionString) }) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  return {
    transact<T>(work: (trx: LedgerTransaction) => Promise<T>): Promise<T> {
      let hasBegun = false;
      const run = (): Promise<T> =>
        db.transaction().execute(async (trx) => {
          // A frozen instance must not keep an account locked. PgBouncer takes this only inside a transaction.
          await sql`set local idle_in_transaction_session_timeout = ${sql.lit(PATIENCE_MS)}`.execute(trx);
          hasBegun = true;
          return work(trx);
        });
      // A connection that died in the pool fails before any work is done, so another can safely be tried.
      return run().catch((error: unknown) => (hasBegun ? Promise.reject(error) : run()));
    },
    close: () => db.destroy(),
  };
}
