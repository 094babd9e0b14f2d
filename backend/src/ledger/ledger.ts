import { randomUUID } from 'node:crypto';
import type { ReviewReply } from '@nursing/shared/review';
import type { Log } from '../log';
import { ReviewError } from '../services/review-error';
import type { Claim } from './claim';
import { type Database, describeDatabaseError } from './database';
import * as queries from './queries';

/** How often a counted request is served again free. */
export const REPLAYS = 3;
/** A hold lapses this long after its last renewal, which is all that a killed server can hold a review back. */
export const HOLD_MS = 5000;

export type Balance = Pick<ReviewReply, 'remaining' | 'month'>;

/** A place kept for one review while the coach works on it. */
export interface Reservation {
  renew(): Promise<void>;
  release(): Promise<void>;
  /** Counts the review. It checks the quota afresh, so the count stays exact even if the hold has lapsed. */
  settle(): Promise<Balance>;
}

const quotaSpent = (): ReviewError => new ReviewError('quota_spent', 'No reviews are left.');
// Not a 402: this user's own reviews are still theirs, and the app would record them as spent.
const dayIsFull = (): ReviewError =>
  new ReviewError('busy', 'Today’s free reviews have all been given out. Try again tomorrow.');

const balance = (claim: Claim, period: string, used: number): Balance => ({
  remaining: claim.limit - used,
  month: claim.isPro ? period : null,
});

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
    const id = randomUUID();
    if (!(await this.transact((trx) => this.hold(trx, claim, id)))) return null;
    return {
      renew: () => this.guard(queries.extendHold(this.db, claim.account, id, this.now() + HOLD_MS)),
      release: () => this.guard(queries.dropHold(this.db, claim.account, id)),
      settle: () => this.transact((trx) => this.count(trx, claim, id)),
    };
  }

  /** Clears what killed servers left behind. */
  sweep(): Promise<void> {
    return this.guard(queries.dropExpiredHolds(this.db, this.now()));
  }

  async check(): Promise<void> {
    await this.guard(queries.readFreeDay(this.db, ''));
  }

  private async hold(trx: Database, claim: Claim, id: string): Promise<boolean> {
    const { account, digest } = claim;
    const counts = await queries.lockCounts(trx, claim);
    const holds = await queries.readLiveHolds(trx, account, this.now());

    // A Retry may overtake its first try. They share one charge, which falls on whichever ends first.
    const replaysLeft = holds
      .filter((hold) => digest !== null && hold.digest === digest)
      .reduce(
        (left, hold) => left + (hold.replay ? -1 : REPLAYS),
        (await queries.readReplay(trx, claim))?.times_left ?? 0,
      );
    const isReplay = replaysLeft > 0;

    if (!isReplay) {
      const left = [...counts.values()].reduce((sum, used) => sum + claim.limit - used, 0);
      if (left <= 0) throw quotaSpent();
      if (!claim.isPro && (await queries.readFreeDay(trx, claim.day)) >= this.freeReviewsPerDay)
        throw dayIsFull();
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
    const counts = await queries.lockCounts(trx, claim);
    await queries.dropHold(trx, account, id);

    const replay = await queries.readReplay(trx, claim);
    if (replay && replay.times_left > 0) {
      await queries.saveReplay(trx, { ...replay, times_left: replay.times_left - 1 });
      return balance(claim, replay.period, await queries.readCount(trx, account, replay.period));
    }

    const period = claim.periods.find((candidate) => (counts.get(candidate) ?? 0) < claim.limit);
    if (period === undefined) throw quotaSpent();
    const used = await queries.addToCount(trx, account, period);
    if (digest !== null) await queries.saveReplay(trx, { account, digest, period, times_left: REPLAYS });
    // Last, since every free review waits on this one row.
    if (!claim.isPro && (await queries.addToFreeDay(trx, claim.day)) > this.freeReviewsPerDay)
      throw dayIsFull();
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
