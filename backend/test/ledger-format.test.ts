import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { claimFor } from '../src/ledger/claim';
import { openDatabase } from '../src/ledger/open';
import { Ledger } from '../src/ledger/ledger';
import { tempFolder } from './support/folders';
import { noPostgres, useCluster } from './support/postgres';

const cluster = useCluster();
const REQUEST = {
  installId: '00000000-0000-4000-8000-000000000001',
  prompt: 'Why nursing?',
  rubric: [{ id: 'why', label: 'Why', description: 'Gives a reason.', weight: 1 }],
  answer: 'I like to look after people.',
};
const NOW = Date.parse('2027-03-15T12:00:00Z');

for (const engine of ['SQLite', 'PostgreSQL'])
  describe.skipIf(engine === 'PostgreSQL' && noPostgres)(`on ${engine}`, () => {
    async function openFixture(moreSql = '') {
      const dataDir = tempFolder();
      const dump = readFileSync(new URL('fixtures/ledger-format-1.sql', import.meta.url), 'utf8') + moreSql;
      const databaseUrl = engine === 'PostgreSQL' ? cluster.createDatabase() : undefined;
      if (databaseUrl) {
        const pool = new pg.Pool({ connectionString: databaseUrl });
        await pool.query(dump.replaceAll(' without rowid', ''));
        await pool.end();
      } else new Sqlite(path.join(dataDir, 'ledger.sqlite')).exec(dump).close();
      const db = await openDatabase({ dataDir, databaseUrl });
      onTestFinished(() => db.close());
      return db;
    }

    it('opens a ledger of format 1 with its counts and replays, and can give back on it', async () => {
      const ledger = new Ledger(await openFixture(), 3, () => NOW + 60_000);
      const spend = async (purchaseId: string | null, key?: string, changes = {}) =>
        (await ledger.reserve(claimFor({ ...REQUEST, ...changes }, { purchaseId, key, now: NOW })))?.settle();

      expect(await spend(null, 'counted')).toEqual({ remaining: 1, month: null });
      expect(await spend(null)).toEqual({ remaining: 0, month: null });
      expect(await spend('google:token', 'lost')).toEqual({ remaining: 42, month: '2027-03' });
      expect(await spend('google:token', 'next', { undelivered: ['lost'] })).toMatchObject({ remaining: 42 });
      await expect(spend(null, 'new', { installId: 'new' })).rejects.toMatchObject({ code: 'busy' });
    });

    it('clears lapsed holds as it opens, and no others', async () => {
      const db = await openFixture(
        `DELETE FROM holds; INSERT INTO holds VALUES('a','lapsed',NULL,0,1),('a','live',NULL,0,${Date.now() + 1e6});`,
      );
      expect(await db.transact((trx) => trx.selectFrom('holds').select('id').execute())).toEqual([
        { id: 'live' },
      ]);
    });

    it('refuses a ledger of a later format', async () => {
      const later = openFixture(
        `INSERT INTO kysely_migration VALUES('format-999','2099-01-01T00:00:00.000Z');`,
      );
      await expect(later).rejects.toThrow('written by a newer release');
    });
  });
