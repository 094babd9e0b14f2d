import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openDatabase } from '../src/ledger/open';
import { readSettings } from '../src/settings';
import { tempFolder } from './support/folders';
import { noPostgres, useCluster } from './support/postgres';
import { aRequest, post, tally } from './support/requests';
import { eventually, heldCoach, launch, testServer } from './support/servers';

vi.setConfig({ testTimeout: 90_000 });
const cluster = useCluster();

async function untilHeld(env: Record<string, string>, count: number) {
  const db = await openDatabase(readSettings(env));
  onTestFinished(() => db.close());
  await eventually(async () =>
    expect(await db.transact((trx) => trx.selectFrom('holds').selectAll().execute())).toHaveLength(count),
  );
}

for (const engine of ['SQLite', 'PostgreSQL'])
  describe.skipIf(engine === 'PostgreSQL' && noPostgres)(`on ${engine}`, () => {
    const newLedger = () => ({
      DATA_DIR: tempFolder(),
      DATABASE_URL: engine === 'PostgreSQL' ? cluster.createDatabase() : '',
    });

    it('200 simultaneous requests from one user over two instances get exactly the quota', async () => {
      const env = { ...newLedger(), STAND_IN: 'delay=100' };
      const urls = await Promise.all([
        launch('stand-in/main', env).url(),
        launch('stand-in/main', env).url(),
      ]);
      const request = aRequest();
      const results = await Promise.all(Array.from({ length: 200 }, (_, n) => post(urls[n % 2], request)));
      expect(tally(results)).toEqual({ 200: 3, '402 quota_spent': 197 });
      expect(results.flatMap(({ reply }) => reply.remaining ?? []).sort()).toEqual([0, 1, 2]);
    });

    it('a server killed mid-review loses no count and holds none back', async () => {
      const env = newLedger();
      const request = aRequest();
      const doomed = launch('stand-in/main', env);
      const url = await doomed.url();
      expect((await post(url, request)).reply.remaining).toBe(2);
      const cutOff = Promise.allSettled([1, 2].map(() => post(url, request, { 'x-stand-in': 'delay' })));
      await untilHeld(env, 2);
      await doomed.stop('SIGKILL');
      expect(await cutOff).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);

      const next = await testServer({ env });
      for (const remaining of [1, 0]) expect((await post(next.url, request)).reply.remaining).toBe(remaining);
      expect((await post(next.url, request)).outcome).toBe('402 quota_spent');
    });
  });

it.skipIf(noPostgres)('a database outage gives 503, costs no review, and ends by itself', async () => {
  const { coach, arrived } = heldCoach();
  const { url } = await testServer({ coach, env: { DATABASE_URL: cluster.createDatabase() } });
  const request = aRequest();
  const caught = post(url, request);
  const underWay = await arrived(0);

  cluster.crash();
  underWay.finish();
  expect((await caught).outcome).toBe('503 busy');
  expect((await post(url, request)).outcome).toBe('503 busy');
  expect((await fetch(`${url}/healthz`)).status).toBe(503);

  cluster.start();
  await eventually(async () => expect((await fetch(`${url}/healthz`)).status).toBe(200));
  const after = post(url, request);
  (await arrived(1)).finish();
  expect((await after).reply.remaining).toBe(2);
});

it('on SIGTERM, finishes the review under way and exits cleanly', async () => {
  const env = { DATA_DIR: tempFolder() };
  const server = launch('stand-in/main', env);
  const underWay = post(await server.url(), aRequest(), { 'x-stand-in': 'delay=3000' });
  await untilHeld(env, 1);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect((await underWay).reply.remaining).toBe(2);
});
