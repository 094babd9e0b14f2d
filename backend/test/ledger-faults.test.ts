import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Ledger } from '../src/ledger/ledger';
import { openDatabase } from '../src/ledger/open';
import { tempFolder } from './support/folders';
import { noPostgres, useCluster } from './support/postgres';
import { aRequest, post, tally } from './support/requests';
import { testServer } from './support/servers';

const cluster = useCluster();

describe('on SQLite', () => {
  it('a lock holds up only what needs the ledger, is logged, and is waited out', async () => {
    const DATA_DIR = tempFolder();
    const { url, lines } = await testServer({ env: { DATA_DIR } });
    const other = new Sqlite(path.join(DATA_DIR, 'ledger.sqlite')).exec('begin immediate');
    const held = Promise.all([post(url, aRequest()), fetch(`${url}/healthz`)]);
    for (let n = 0; n < 5; n++) expect((await fetch(`${url}/privacy`)).status).toBe(200);
    expect(lines).toEqual([]);
    expect(await held).toMatchObject([{ outcome: '503 busy' }, { status: 503 }]);
    expect(lines.join()).toContain('database is locked');

    const waiting = post(url, aRequest());
    setTimeout(() => other.close(), 200);
    expect((await waiting).outcome).toBe('200');
  });

  it('a full ledger fails the health check with its cause, until there is room', async () => {
    const db = await openDatabase({ dataDir: tempFolder(), databaseUrl: undefined });
    onTestFinished(() => db.close());
    const allowPages = (pages: number) =>
      db.transact((trx) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(trx));
    const ledger = new Ledger(db, 1);
    await allowPages(1);
    await expect(ledger.check()).rejects.toMatchObject({ fault: expect.stringContaining('disk is full') });
    await allowPages(1000);
    await expect(ledger.check()).resolves.toBeUndefined();
  });
});

describe.skipIf(noPostgres)('on PostgreSQL', () => {
  /** A server whose connections to its database pass through this test. */
  async function behindRelay() {
    const url = new URL(cluster.createDatabase());
    const target = path.join(url.searchParams.get('host')!, `.s.PGSQL.${url.port}`);
    const sockets: Socket[] = [];
    const greetings: Buffer[] = [];
    const relay = createServer((near) => {
      const far = connect(target);
      near.once('data', (chunk) => greetings.push(chunk));
      near.pipe(far).pipe(near);
      for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      relay.close();
      for (const socket of sockets) socket.destroy();
    });
    const DATABASE_URL = `postgres://test@127.0.0.1:${(relay.address() as AddressInfo).port}${url.pathname}`;
    return { ...(await testServer({ env: { DATABASE_URL } })), sockets, greetings };
  }

  it('connections that are silently dropped fail no review', async () => {
    const { url, sockets } = await behindRelay();
    const burst = async () =>
      tally(await Promise.all(Array.from({ length: 8 }, () => post(url, aRequest()))));
    await burst();
    for (const socket of sockets) socket.unpipe();
    expect((await post(url, aRequest())).outcome).toBe('200');
    expect(await burst()).toEqual({ 200: 8 });
  });

  it('connects with only the startup parameters that PgBouncer takes', async () => {
    const { greetings } = await behindRelay();
    const fields = greetings[0].subarray(8, -2).toString().split('\0');
    expect(fields.filter((_, index) => index % 2 === 0)).toEqual(['user', 'database', 'client_encoding']);
  });
});
