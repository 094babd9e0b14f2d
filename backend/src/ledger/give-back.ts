import type { Claim } from './claim';
import { addToCount, lockCounts } from './counts';
import type { LedgerTransaction } from './database';
import type { Tables } from './migrations';

/** Nobody can prove that a reply was lost, so only this many are given back: ever for free, a month for Pro. */
export const GIVE_BACKS = { free: 3, pro: 5 } as const;

type Charge = Pick<Tables['replays'], 'digest' | 'period'>;

/** Undoes a charge, if the allowance has room. Its Retry is then a new review. */
export async function giveBack(
  trx: LedgerTransaction,
  { account, isPro }: Claim,
  { digest, period }: Charge,
): Promise<void> {
  const count = await addToCount(trx, { account, period });
  if (count.given_back >= GIVE_BACKS[isPro ? 'pro' : 'free']) return;
  await addToCount(trx, { account, period, used: -1, given_back: 1 });
  await trx
    .deleteFrom('replays')
    .where((row) => row.and({ account, digest }))
    .execute();
}

/**
 * Gives back the reviews whose replies the claim says never came, and marks those still under way to be given back
 * as they end. Two kinds keep their free Retry instead: the claim's own request, and those of a month that is over.
 */
export async function giveBackUndelivered(trx: LedgerTransaction, claim: Claim): Promise<void> {
  const { account, undelivered, periods } = claim;
  if (undelivered.length === 0) return;
  const ownDigest = claim.digest ?? '';
  await lockCounts(trx, claim);
  await trx
    .updateTable('holds')
    .set({ undelivered: 1 })
    .where('account', '=', account)
    .where('key_hash', 'in', undelivered)
    .where('digest', '!=', ownDigest)
    .execute();
  const charges = await trx
    .selectFrom('replays')
    .select(['digest', 'period'])
    .where('account', '=', account)
    .where('key_hash', 'in', undelivered)
    .where('digest', '!=', ownDigest)
    .where('period', 'in', periods)
    .execute();
  for (const charge of charges) await giveBack(trx, claim, charge);
}
