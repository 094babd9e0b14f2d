import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { type Claim, claimFor } from '../src/ledger/claim';
import { openDatabase } from '../src/ledger/open';
import { HOLD_MS, Ledger, type Reservation } from '../src/ledger/ledger';
import { tempFolder } from './support/folders';
import { noPostgres, useCluster } from './support/postgres';
import { aRequest } from './support/requests';

const cluster = useCluster();
const SPENT = { code: 'quota_spent' };
const MID_MARCH = '2027-03-15T12:00:00Z';

function user(purchaseId: string | null = null) {
  const request = aRequest();
  return (key?: string, time = MID_MARCH, undelivered: string[] = []) =>
    claimFor({ ...request, undelivered }, { purchaseId, key, now: Date.parse(time) });
}

for (const engine of ['SQLite', 'PostgreSQL'])
  describe.skipIf(engine === 'PostgreSQL' && noPostgres)(`the ledger on ${engine}`, () => {
    async function setUp(freePerDay = 100_000) {
      const databaseUrl = engine === 'PostgreSQL' ? cluster.createDatabase() : undefined;
      const db = await openDatabase({ dataDir: tempFolder(), databaseUrl });
      onTestFinished(() => db.close());
      const clock = { now: Date.parse(MID_MARCH) };
      const ledger = new Ledger(db, freePerDay, () => clock.now);
      const hold = async (claim: Claim) => (await ledger.reserve(claim))!;
      const spend = async (claim: Claim, times = 1) => {
        for (let done = 1; done < times; done++) await (await hold(claim)).settle();
        return (await hold(claim)).settle();
      };
      return { ledger, clock, hold, spend };
    }

    it('gives a free user three reviews, ever', async () => {
      const { spend } = await setUp();
      const claim = user();
      for (const remaining of [2, 1, 0]) expect(await spend(claim())).toEqual({ remaining, month: null });
      await expect(spend(claim(undefined, '2030-01-01'))).rejects.toMatchObject(SPENT);
    });

    it('charges Pro to the earliest current month that has room', async () => {
      const { spend } = await setUp();
      const claim = user('purchase');
      const atTheTurn = claim(undefined, '2027-03-31T20:00:00Z');
      expect(await spend(claim(), 49)).toEqual({ remaining: 1, month: '2027-03' });
      expect(await spend(atTheTurn)).toEqual({ remaining: 0, month: '2027-03' });
      await expect(spend(claim())).rejects.toMatchObject(SPENT);
      expect(await spend(atTheTurn)).toEqual({ remaining: 49, month: '2027-04' });
      expect(await spend(claim(undefined, '2027-04-15'))).toEqual({ remaining: 48, month: '2027-04' });
    });

    it('replays even the last review three times, and no more', async () => {
      const { spend } = await setUp();
      const claim = user();
      await spend(claim(), 2);
      expect(await spend(claim('last'), 4)).toEqual({ remaining: 0, month: null });
      await expect(spend(claim('last'))).rejects.toMatchObject(SPENT);
    });

    it('counts a fourth replay as a new review, and a failed replay as nothing', async () => {
      const { spend, hold } = await setUp();
      const claim = user()('key');
      await spend(claim);
      await (await hold(claim)).release();
      expect((await spend(claim, 3)).remaining).toBe(2);
      expect((await spend(claim)).remaining).toBe(1);
    });

    it('reports a replay against the month that was charged', async () => {
      const { spend } = await setUp();
      const claim = user('purchase');
      await spend(claim('key'));
      expect(await spend(claim('key', '2027-04-15'))).toEqual({ remaining: 49, month: '2027-03' });
    });

    it.each(['settle', 'release'] as const)(
      'charges once for a Retry of the last review when the first try goes on to %s',
      async (end) => {
        const { spend, hold } = await setUp();
        const claim = user();
        await spend(claim(), 2);
        const [first, retry] = [await hold(claim('key')), await hold(claim('key'))];
        const [, balance] = await Promise.all([first[end](), retry.settle()]);
        expect(balance.remaining).toBe(0);
        await expect(spend(claim())).rejects.toMatchObject(SPENT);
      },
    );

    it('lets only three Retries ride on one held review', async () => {
      const { ledger, spend } = await setUp();
      const claim = user();
      await spend(claim(), 2);
      const held = await Promise.all(Array.from({ length: 20 }, () => ledger.reserve(claim('key'))));
      expect(held.filter(Boolean)).toHaveLength(4);
    });

    it('keeps a hold while it is renewed, and stays exact after it lapses', async () => {
      const { ledger, clock, spend, hold } = await setUp();
      const claim = user()();
      await spend(claim, 2);
      const stalled = await hold(claim);
      clock.now += HOLD_MS - 1;
      await stalled.renew();
      clock.now += HOLD_MS - 1;
      expect(await ledger.reserve(claim)).toBeNull();

      clock.now += 1;
      expect((await spend(claim)).remaining).toBe(0);
      await expect(stalled.settle()).rejects.toMatchObject(SPENT);
    });

    it('caps each day’s free reviews without touching a user’s own, a replay or Pro', async () => {
      const { ledger, spend, hold } = await setUp(1);
      const [first, second] = [user(), user()];
      const racing = await hold(second());
      await spend(first('key'));
      await expect(racing.settle()).rejects.toMatchObject({ code: 'busy' });
      await expect(ledger.reserve(second())).rejects.toMatchObject({ code: 'busy' });
      expect((await spend(first('key'))).remaining).toBe(2);
      expect((await spend(user('purchase')())).remaining).toBe(49);
      expect((await spend(second(undefined, '2027-03-16'))).remaining).toBe(2);
    });

    describe('when a request names a reply that never came,', () => {
      it('gives it back before checking the quota, once, and charges its Retry anew', async () => {
        const { spend } = await setUp();
        const claim = user();
        await spend(claim(), 2);
        await spend(claim('lost'));
        expect((await spend(claim('next', MID_MARCH, ['lost', 'lost', 'unknown']))).remaining).toBe(0);
        await expect(spend(claim('again', MID_MARCH, ['lost']))).rejects.toMatchObject(SPENT);
        await expect(spend(claim('lost'))).rejects.toMatchObject(SPENT);
      });

      it('gives it back once to requests that race', async () => {
        const { spend } = await setUp();
        const claim = user('purchase');
        await spend(claim('lost'));
        await Promise.all(Array.from({ length: 8 }, () => spend(claim(undefined, MID_MARCH, ['lost']))));
        expect((await spend(claim())).remaining).toBe(41);
      });

      it.each([
        [null, [2, 2, 2, 2, 1, 0]],
        ['purchase', [49, 49, 49, 49, 49, 49, 48]],
      ])('keeps to the allowance of %s, on which a Retry does not draw', async (purchaseId, expected) => {
        const { spend } = await setUp();
        const claim = user(purchaseId);
        for (const [n, remaining] of expected.entries())
          expect((await spend(claim(`${n}`, MID_MARCH, [`${n - 1}`, `${n}`]), 2)).remaining).toBe(remaining);
      });

      it('renews Pro’s allowance each month, and leaves a past month’s review its free Retry', async () => {
        const { spend } = await setUp();
        const claim = user('purchase');
        await spend(claim('february', '2027-02-15'));
        for (let n = 0; n < 7; n++) await spend(claim(`${n}`, MID_MARCH, [`${n - 1}`]));
        await spend(claim('april', '2027-04-15'));
        expect((await spend(claim('next', '2027-04-15', ['february', 'april']))).remaining).toBe(49);
        expect((await spend(claim('february', '2027-04-15'))).month).toBe('2027-02');
      });

      it('gives it back as it ends, if it was still under way', async () => {
        const { spend, hold } = await setUp();
        const claim = user();
        const lost = await hold(claim('lost'));
        await spend(claim('next', MID_MARCH, ['lost']));
        await lost.settle();
        expect((await spend(claim())).remaining).toBe(1);
      });

      it('gives back nothing of another account’s', async () => {
        const { spend } = await setUp();
        const [first, second] = [user(), user()];
        await spend(first('lost'));
        expect((await spend(second('next', MID_MARCH, ['lost']))).remaining).toBe(2);
        expect((await spend(first())).remaining).toBe(1);
      });
    });

    it('charges once for every four deliveries under a key, in any order of events', async () => {
      const { ledger, clock } = await setUp();
      const event = fc.oneof(
        { weight: 5, arbitrary: fc.constantFrom('a', 'a', 'b', '').map((key) => ({ key })) },
        { weight: 5, arbitrary: fc.record({ end: fc.nat(), delivered: fc.nat(3).map(Boolean) }) },
        { weight: 1, arbitrary: fc.constant({ lapse: true }) },
      );
      const property = fc.asyncProperty(fc.array(event, { minLength: 20, maxLength: 40 }), async (events) => {
        const claim = user();
        const running: { key: string; reservation: Reservation }[] = [];
        const deliveries = new Map<string, number>();
        const owed = () => [...deliveries.values()].reduce((sum, count) => sum + Math.ceil(count / 4), 0);
        const refused = (error: unknown) => {
          expect([error, owed()]).toMatchObject([SPENT, 3]);
          return null;
        };
        for (const next of events) {
          if ('lapse' in next) clock.now += HOLD_MS;
          if ('key' in next) {
            const reservation = await ledger.reserve(claim(next.key)).catch(refused);
            if (reservation) running.push({ key: next.key || randomUUID(), reservation });
          }
          if (!('end' in next) || running.length === 0) continue;
          const [{ key, reservation }] = running.splice(next.end % running.length, 1);
          const balance = next.delivered && (await reservation.settle().catch(refused));
          if (!balance) {
            await reservation.release();
            continue;
          }
          deliveries.set(key, (deliveries.get(key) ?? 0) + 1);
          expect(balance.remaining).toBe(3 - owed());
          expect(owed()).toBeLessThanOrEqual(3);
        }
      });
      await fc.assert(property, { numRuns: 30 });
    });
  });
