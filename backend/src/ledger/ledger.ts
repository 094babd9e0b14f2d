import { randomUUID } from 'node:crypto';
import type { Balance } from '@nursing/shared/review';
import { ReviewError } from '../services/review-error';
import type { Claim } from './claim';
import { addToCount, lockCounts, readUsed } from './counts';
import { type Database, describeDatabaseError, type LedgerTransaction } from './database';
import { giveBack, giveBackUndelivered } from './give-back';
import type { Tables } from './migrations';

/** How often a counted request is served again free. */
export const REPLAYS = 3;
/** A hold lapses this long after its last renewal, which is all that a killed server can hold a review back. */
export const HOLD_MS = 5000;

/** The account in which all free users' reviews are counted by day. No hash is this short. */
const ALL_FREE = 'all-free';
/** More than a review writes, so that a disk too full for a review is too full for the health check. */
const PROBE_BYTES = 32 * 1024;
const PROBE_EVERY_MS = 1000;

/** A place kept for one review while the coach works on it. */
export interface Reservation {
  renew(): Promise<unknown>;
  release(): Promise<unknown>;
  /** Counts the review. It checks the quota afresh, so the count stays exact even if the hold has lapsed. */
  settle(): Promise<Balance>;
}

/** The database failed. `fault` says how, for the log. */
export class LedgerError extends ReviewError {
  constructor(readonly fault: string) {
    super('busy', 'The ledger of reviews cannot be written. Try again shortly.');
  }
}

const quotaSpent = (): ReviewError => new ReviewError('quota_spent', 'No reviews are left.');
// Not a 402: this user's own reviews are still theirs, and the app would record them as spent.
const dayIsFull = (): ReviewError =>
  new ReviewError('busy', 'Today’s free reviews have all been given out. Try again tomorrow.', {
    reason: 'daily_cap',
  });

async function findReplay(
  trx: LedgerTransaction,
  { account, digest }: Claim,
): Promise<Tables['replays'] | undefined> {
  if (digest === null) return undefined;
  return trx
    .selectFrom('replays')
    .selectAll()
    .where((row) => row.and({ account, digest }))
    .executeTakeFirst();
}

function dropHold(
  trx: LedgerTransaction,
  key: { account: string; id: string },
): Promise<{ undelivered: number } | undefined> {
  return trx
    .deleteFrom('holds')
    .where((row) => row.and(key))
    .returning('undelivered')
    .executeTakeFirst();
}

/** Counts reviews. Every method rejects with a `ReviewError`, which is a `LedgerError` when the database fails. */
export class Ledger {
  private provenUntil = 0;

  constructor(
    private readonly db: Database,
    private readonly freeReviewsPerDay: number,
    private readonly now: () => number = Date.now,
  ) {}

  /** Null when all that the account has left is held by reviews under way, which may yet fail: ask again. */
  async reserve(claim: Claim): Promise<Reservation | null> {
    const key = { account: claim.account, id: randomUUID() };
    if (!(await this.transact((trx) => this.hold(trx, claim, key.id)))) return null;
    return {
      renew: () =>
        this.transact((trx) =>
          trx
            .updateTable('holds')
            .set({ expires_at: this.now() + HOLD_MS })
            .where((row) => row.and(key))
            .execute(),
        ),
      release: () => this.transact((trx) => dropHold(trx, key)),
      settle: () => this.transact((trx) => this.settle(trx, claim, key.id)),
    };
  }

  /** Proves by writing that a review could be counted. */
  async check(): Promise<void> {
    if (this.now() < this.provenUntil) return;
    const key = { account: 'health', id: randomUUID() };
    const probe = { ...key, digest: ' '.repeat(PROBE_BYTES), replay: 0, expires_at: 0 };
    await this.transact((trx) => trx.insertInto('holds').values(probe).execute());
    await this.transact((trx) => dropHold(trx, key));
    this.provenUntil = this.now() + PROBE_EVERY_MS;
  }

  private async hold(trx: LedgerTransaction, claim: Claim, id: string): Promise<boolean> {
    const { account, digest, keyHash } = claim;
    await giveBackUndelivered(trx, claim);
    const left = (await lockCounts(trx, claim)).reduce((sum, { used }) => sum + claim.limit - used, 0);
    const holds = await trx
      .selectFrom('holds')
      .select(['digest', 'replay'])
      .where('account', '=', account)
      .where('expires_at', '>', this.now())
      .execute();

    // A Retry may overtake its first try. They share one charge, which falls on whichever ends first.
    const replaysLeft = holds
      .filter((hold) => digest !== null && hold.digest === digest)
      .reduce(
        (sum, hold) => sum + (hold.replay ? -1 : REPLAYS),
        (await findReplay(trx, claim))?.times_left ?? 0,
      );
    const isReplay = replaysLeft > 0;

    if (!isReplay) {
      if (left <= 0) throw quotaSpent();
      if (!claim.isPro) {
        const today = await readUsed(trx, { account: ALL_FREE, period: claim.day });
        if (today >= this.freeReviewsPerDay) throw dayIsFull();
      }
      if (holds.filter((hold) => !hold.replay).length >= left) return false;
    }
    const expires_at = this.now() + HOLD_MS;
    await trx
      .insertInto('holds')
      .values({ id, account, digest, key_hash: keyHash, replay: Number(isReplay), expires_at })
      .execute();
    return true;
  }

  private async settle(trx: LedgerTransaction, claim: Claim, id: string): Promise<Balance> {
    const { account, digest } = claim;
    const open = (await lockCounts(trx, claim)).find(({ used }) => used < claim.limit);
    const hold = await dropHold(trx, { account, id });

    const replay = await findReplay(trx, claim);
    const { period, times_left } = replay?.times_left
      ? { period: replay.period, times_left: replay.times_left - 1 }
      : { period: await this.charge(trx, claim, open?.period), times_left: REPLAYS };
    if (digest !== null) {
      const changes = { period, times_left, key_hash: claim.keyHash };
      await trx
        .insertInto('replays')
        .values({ account, digest, ...changes })
        .onConflict((conflict) => conflict.columns(['account', 'digest']).doUpdateSet(changes))
        .execute();
      if (hold?.undelivered) await giveBack(trx, claim, { digest, period });
    }
    const used = await readUsed(trx, { account, period });
    return { remaining: claim.limit - used, month: claim.isPro ? period : null };
  }

  private async charge(trx: LedgerTransaction, claim: Claim, period: string | undefined): Promise<string> {
    if (period === undefined) throw quotaSpent();
    await addToCount(trx, { account: claim.account, period, used: 1 });
    if (!claim.isPro) {
      const today = await addToCount(trx, { account: ALL_FREE, period: claim.day, used: 1 });
      if (today.used > this.freeReviewsPerDay) throw dayIsFull();
    }
    return period;
  }

  private async transact<T>(work: (trx: LedgerTransaction) => Promise<T>): Promise<T> {
    try {
      return await this.db.transact(work);
    } catch (error) {
      if (error instanceof ReviewError) throw error;
      this.provenUntil = 0;
      throw new LedgerError(describeDatabaseError(error));
    }
  }
}
