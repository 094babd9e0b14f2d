import { type Kysely, type Migration, Migrator, sql, SqliteAdapter } from 'kysely';
import { StartupError } from '../startup-error';

export interface Tables {
  /** Reviews counted. `period` is "free", a month, or a day for the count over all free users. */
  counts: { account: string; period: string; used: number };
  /** Reviews under way. `replay` is 1 for one that expects no charge; `expires_at` is in epoch milliseconds. */
  holds: { id: string; account: string; digest: string | null; replay: number; expires_at: number };
  /** Counted requests, and how many more times each may be served free. */
  replays: { account: string; digest: string; period: string; times_left: number };
}

/** One entry for each format version. A released entry never changes. */
const MIGRATIONS: Record<string, Migration> = {
  'format-001': {
    async up(db) {
      // Rows live in their key's index, which halves what SQLite writes.
      const layout = db.getExecutor().adapter instanceof SqliteAdapter ? sql`without rowid` : sql``;
      await db.schema
        .createTable('counts')
        .addColumn('account', 'text', (column) => column.notNull())
        .addColumn('period', 'text', (column) => column.notNull())
        .addColumn('used', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('counts_key', ['account', 'period'])
        .modifyEnd(layout)
        .execute();
      await db.schema
        .createTable('holds')
        .addColumn('account', 'text', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('digest', 'text')
        .addColumn('replay', 'integer', (column) => column.notNull())
        .addColumn('expires_at', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('holds_key', ['account', 'id'])
        .modifyEnd(layout)
        .execute();
      await db.schema
        .createTable('replays')
        .addColumn('account', 'text', (column) => column.notNull())
        .addColumn('digest', 'text', (column) => column.notNull())
        .addColumn('period', 'text', (column) => column.notNull())
        .addColumn('times_left', 'integer', (column) => column.notNull())
        .addPrimaryKeyConstraint('replays_key', ['account', 'digest'])
        .modifyEnd(layout)
        .execute();
    },
  },
};

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message))
    throw new StartupError('The ledger was written by a newer release. Upgrade this server.');
  if (error) throw error;
}
