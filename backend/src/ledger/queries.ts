import type { Claim } from './claim';
import type { Database } from './database';
import type { Tables } from './migrations';

type Hold = Tables['holds'];
type Replay = Tables['replays'];

/** The row in `counts` for all free users together. No hash is this short. */
const ALL_FREE_USERS = 'all-free';

/**
 * Reads an account's count in each of the claim's periods. Being a write, it also makes every other transaction
 * on that account wait, on SQLite and PostgreSQL alike, so it must come first.
 */
export async function lockCounts(db: Database, { account, periods }: Claim): Promise<Map<string, number>> {
  const rows = await db
    .insertInto('counts')
    .values(periods.map((period) => ({ account, period, used: 0 })))
    .onConflict((conflict) =>
      conflict.columns(['account', 'period']).doUpdateSet((row) => ({ used: row.ref('counts.used') })),
    )
    .returning(['period', 'used'])
    .execute();
  return new Map(rows.map(({ period, used }) => [period, used]));
}

export async function readCount(db: Database, account: string, period: string): Promise<number> {
  const row = await db
    .selectFrom('counts')
    .select('used')
    .where('account', '=', account)
    .where('period', '=', period)
    .executeTakeFirst();
  return row?.used ?? 0;
}

/** Returns the new count. */
export async function addToCount(db: Database, account: string, period: string): Promise<number> {
  const row = await db
    .insertInto('counts')
    .values({ account, period, used: 1 })
    .onConflict((conflict) =>
      conflict.columns(['account', 'period']).doUpdateSet((row) => ({ used: row('counts.used', '+', 1) })),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  return row.used;
}

export const readFreeDay = (db: Database, day: string): Promise<number> => readCount(db, ALL_FREE_USERS, day);

export const addToFreeDay = (db: Database, day: string): Promise<number> =>
  addToCount(db, ALL_FREE_USERS, day);

export function readLiveHolds(
  db: Database,
  account: string,
  now: number,
): Promise<Pick<Hold, 'digest' | 'replay'>[]> {
  return db
    .selectFrom('holds')
    .select(['digest', 'replay'])
    .where('account', '=', account)
    .where('expires_at', '>', now)
    .execute();
}

export async function addHold(db: Database, hold: Hold): Promise<void> {
  await db.insertInto('holds').values(hold).execute();
}

export async function extendHold(db: Database, account: string, id: string, until: number): Promise<void> {
  await db
    .updateTable('holds')
    .set({ expires_at: until })
    .where('account', '=', account)
    .where('id', '=', id)
    .execute();
}

export async function dropHold(db: Database, account: string, id: string): Promise<void> {
  await db.deleteFrom('holds').where('account', '=', account).where('id', '=', id).execute();
}

export async function dropExpiredHolds(db: Database, now: number): Promise<void> {
  await db.deleteFrom('holds').where('expires_at', '<=', now).execute();
}

export async function readReplay(db: Database, { account, digest }: Claim): Promise<Replay | undefined> {
  if (digest === null) return undefined;
  return db
    .selectFrom('replays')
    .selectAll()
    .where('account', '=', account)
    .where('digest', '=', digest)
    .executeTakeFirst();
}

export async function saveReplay(db: Database, replay: Replay): Promise<void> {
  await db
    .insertInto('replays')
    .values(replay)
    .onConflict((conflict) =>
      conflict
        .columns(['account', 'digest'])
        .doUpdateSet({ period: replay.period, times_left: replay.times_left }),
    )
    .execute();
}
