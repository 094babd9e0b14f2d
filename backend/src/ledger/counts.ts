import type { Claim } from './claim';
import type { LedgerTransaction } from './database';
import type { Tables } from './migrations';

type Count = Tables['counts'];
type CountKey = Pick<Count, 'account' | 'period'>;

/** Returns the new count. Being a write, it locks the row until the transaction ends, even when it adds nothing. */
export function addToCount(
  trx: LedgerTransaction,
  { account, period, used = 0, given_back = 0 }: CountKey & Partial<Count>,
): Promise<Count> {
  return trx
    .insertInto('counts')
    .values({ account, period, used, given_back })
    .onConflict((conflict) =>
      conflict.columns(['account', 'period']).doUpdateSet((row) => ({
        used: row('counts.used', '+', used),
        given_back: row('counts.given_back', '+', given_back),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function readUsed(trx: LedgerTransaction, { account, period }: CountKey): Promise<number> {
  const count = await trx
    .selectFrom('counts')
    .select('used')
    .where((row) => row.and({ account, period }))
    .executeTakeFirst();
  return count?.used ?? 0;
}

/** Comes first in a transaction: it makes every other on this account wait, on SQLite and PostgreSQL alike. */
export async function lockCounts(trx: LedgerTransaction, { account, periods }: Claim): Promise<Count[]> {
  const counts = [];
  for (const period of periods) counts.push(await addToCount(trx, { account, period }));
  return counts;
}
