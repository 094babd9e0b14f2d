import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { claimFor } from '../src/ledger/claim';
import { openDatabase } from '../src/ledger/database';
import { Ledger } from '../src/ledger/ledger';
import { tempFolder } from './support/folders';

const REQUEST = {
  installId: '00000000-0000-4000-8000-000000000001',
  prompt: 'Why nursing?',
  rubric: [{ id: 'why', label: 'Why', description: 'Gives a reason.', weight: 1 }],
  answer: 'I like to look after people.',
};
const NOW = Date.parse('2027-03-15T12:00:00Z');

function openFixture(moreSql = '') {
  const dataDir = tempFolder();
  const dump = readFileSync(new URL('fixtures/ledger-format-1.sql', import.meta.url), 'utf8');
  new Sqlite(path.join(dataDir, 'ledger.sqlite')).exec(dump + moreSql).close();
  return openDatabase({ dataDir, databaseUrl: undefined });
}

it('opens a ledger of format 1 with its counts and replays', async () => {
  const db = await openFixture();
  onTestFinished(() => db.destroy());
  const ledger = new Ledger(db, 3, console.error, () => NOW + 60_000);
  const spend = async (purchaseId: string | null, key?: string, request = REQUEST) =>
    (await ledger.reserve(claimFor(request, { purchaseId, key, now: NOW })))?.settle();

  expect(await spend(null, 'counted')).toEqual({ remaining: 1, month: null });
  expect(await spend(null)).toEqual({ remaining: 0, month: null });
  expect(await spend('google:token')).toEqual({ remaining: 42, month: '2027-03' });
  await expect(spend(null, 'new', { ...REQUEST, installId: 'new' })).rejects.toMatchObject({ code: 'busy' });
});

it('refuses a ledger of a later format', async () => {
  const later = openFixture(`INSERT INTO kysely_migration VALUES('format-999','2099-01-01T00:00:00.000Z');`);
  await expect(later).rejects.toThrow('written by a newer release');
});
