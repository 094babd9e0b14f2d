import { randomUUID } from 'node:crypto';
import type { Balance } from '@nursing/shared/review';
import type { Log } from '../log';
import { ReviewError } from '../services/review-error';
import type { Claim } from './claim';
import { type Database, describeDatabaseError } from './database';
import type { Tables } from './migrations';
import * as queries from './queries';

/** How often a counted request is served again free. */
export const REPLAYS = 3;
/** A hold lapses this long after its last renewal, which is all that a killed server can hold a review back. */
export const HOLD_MS = 5000;

/** The account in which all free users' reviews are counted by day. No hash is this short. */
const ALL_FREE = 'all-free';

/** A place kept for one review while the coach works on it. */
export interface Reservation {
  renew(): Promise<unknown>;
  release(): Promise<unknown>;
  /** Counts the review. It checks the quota afresh, so the count stays exact even if the hold has lapsed. */
  settle(): Promise<Balance>;
}

const quotaSpent = (): ReviewError => new ReviewError('quota_spent', 'No reviews are left.');
// Not a 402: this user's own reviews are still theirs, and the app would record them as spent.
const dayIsFull = (): ReviewError =>
  new ReviewError('busy', 'Today’s free reviews have all been given out. Try again tomorrow.', {
    reason: 'daily_cap',
  });

const balance = (claim: Claim, period: string, used: number): Balance => ({
  remaining: claim.limit - used,
  month: claim.isPro ? period : null,
});

const usedIn = ([row]: { used: number }[]): number => row?.used ?? 0;

/** Comes first in a transaction: it makes every other on this account wait, on SQLite and PostgreSQL alike. */
async function lockOpenPeriods(trx: Database, claim: Claim): Promise<{ period: string; left: number }[]> {
  const open = [];
  for (const period of claim.periods) {
    const used = usedIn(await queries.addToCount(trx, { account: claim.account, period, add: 0 }));
    if (used < claim.limit) open.push({ period, left: claim.limit - used });
  }
  return open;
}

async function findReplay(trx: Database, { account, digest }: Claim): Promise<Tables['replays'] | undefined> {
  return digest === null ? undefined : (await queries.readReplay(trx, { account, digest }))[0];
}

/** Counts reviews. Every method rejects with a `ReviewError`: `busy` when the database cannot be reached. */
export class Ledger {
  constructor(
    private readonly db: Database,
    private readonly freeReviewsPerDay: number,
    private readonly log: Log,
    private readonly now: () => number = Date.now,
  ) {}

  /** Null when all that the account has left is held by reviews under way, which may yet fail: ask again. */
  async reserve(claim: Claim): Promise<Reservation | null> {
    const { account } = claim;
    const id = randomUUID();
    if (!(await this.transact((trx) => this.hold(trx, claim, id)))) return null;
    return {
      renew: () => this.guard(queries.extendHold(this.db, { account, id, expires_at: this.now() + HOLD_MS })),
      release: () => this.guard(queries.dropHold(this.db, { account, id })),
      settle: () => this.transact((trx) => this.count(trx, claim, id)),
    };
  }

  /** Clears what killed servers left behind. */
  async sweep(): Promise<void> {
    await this.guard(queries.dropExpiredHolds(this.db, { now: this.now() }));
  }

  async check(): Promise<void> {
    await this.guard(queries.readCount(this.db, { account: ALL_FREE, period: '' }));
  }

  private async hold(trx: Database, claim: Claim, id: string): Promise<boolean> {
    const { account, digest } = claim;
    const open = await lockOpenPeriods(trx, claim);
    const holds = await queries.readLiveHolds(trx, { account, now: this.now() });

    // A Retry may overtake its first try. They share one charge, which falls on whichever ends first.
    const replaysLeft = holds
      .filter((hold) => digest !== null && hold.digest === digest)
      .reduce(
        (left, hold) => left + (hold.replay ? -1 : REPLAYS),
        (await findReplay(trx, claim))?.times_left ?? 0,
      );
    const isReplay = replaysLeft > 0;

    if (!isReplay) {
      if (open.length === 0) throw quotaSpent();
      if (!claim.isPro) {
        const today = usedIn(await queries.readCount(trx, { account: ALL_FREE, period: claim.day }));
        if (today >= this.freeReviewsPerDay) throw dayIsFull();
      }
      const left = open.reduce((sum, period) => sum + period.left, 0);
      if (holds.filter((hold) => !hold.replay).length >= left) return false;
    }
    await queries.addHold(trx, {
      id,
      account,
      digest,
      replay: Number(isReplay),
      expires_at: this.now() + HOLD_MS,
    });
    return true;
  }

  private async count(trx: Database, claim: Claim, id: string): Promise<Balance> {
    const { account, digest } = claim;
    const open = await lockOpenPeriods(trx, claim);
    await queries.dropHold(trx, { account, id });

    const replay = await findReplay(trx, claim);
    if (replay && replay.times_left > 0) {
      await queries.saveReplay(trx, { ...replay, times_left: replay.times_left - 1 });
      return balance(claim, replay.period, usedIn(await queries.readCount(trx, replay)));
    }

    const period = open[0]?.period;
    if (period === undefined) throw quotaSpent();
    const used = usedIn(await queries.addToCount(trx, { account, period, add: 1 }));
    if (digest !== null) await queries.saveReplay(trx, { account, digest, period, times_left: REPLAYS });
    // Last, since every free review waits on this one row.
    if (!claim.isPro) {
      const today = usedIn(await queries.addToCount(trx, { account: ALL_FREE, period: claim.day, add: 1 }));
      if (today > this.freeReviewsPerDay) throw dayIsFull();
    }
    return balance(claim, period, used);
  }

  private transact<T>(work: (trx: Database) => Promise<T>): Promise<T> {
    return this.guard(this.db.transaction().execute(work));
  }

  private async guard<T>(work: Promise<T>): Promise<T> {
    try {
      return await work;
    } catch (error) {
      if (error instanceof ReviewError) throw error;
      this.log(`The ledger failed: ${describeDatabaseError(error)}`);
      throw new ReviewError('busy', 'The ledger of reviews cannot be reached. Try again shortly.');
    }
  }
}
