import { type Generated, type Kysely, type Migration, Migrator, sql, SqliteAdapter } from 'kysely';
import { StartupError } from '../startup-error';

export interface Tables {
  /** Reviews counted. `period` is "free", a month, or a day for the count over all free users. */
  counts: { account: string; period: string; used: number; given_back: number };
  /** Reviews under way. */
  holds: {
    id: string;
    account: string;
    digest: string | null;
    key_hash: string | null;
    /** 1 for a review that expects no charge. */
    replay: number;
    /** 1 once the client has said that it no longer waits for the reply. */
    undelivered: Generated<number>;
    /** In epoch milliseconds. */
    expires_at: number;
  };
  /** Counted requests, and how many more times each may be served free. Those of format 1 have no `key_hash`. */
  replays: { account: string; digest: string; key_hash: string | null; period: string; times_left: number };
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
  'format-002': {
    async up(db) {
      for (const table of ['holds', 'replays'])
        await db.schema.alterTable(table).addColumn('key_hash', 'text').execute();
      for (const [table, name] of Object.entries({ counts: 'given_back', holds: 'undelivered' }))
        await db.schema
          .alterTable(table)
          .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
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
