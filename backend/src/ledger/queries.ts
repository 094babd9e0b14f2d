import type { Tables } from './migrations';
import { statement } from './statement';

type CountKey = Omit<Tables['counts'], 'used'>;
type Hold = Tables['holds'];
type Replay = Tables['replays'];

/** Returns the new count. Being a write, it locks the row until the transaction ends, even when it adds 0. */
export const addToCount = statement((db, { account, period, add }: CountKey & { add: number }) =>
  db
    .insertInto('counts')
    .values({ account, period, used: add })
    .onConflict((conflict) =>
      conflict.columns(['account', 'period']).doUpdateSet((row) => ({ used: row('counts.used', '+', add) })),
    )
    .returning('used'),
);

export const readCount = statement((db, { account, period }: CountKey) =>
  db.selectFrom('counts').select('used').where('account', '=', account).where('period', '=', period),
);

export const readLiveHolds = statement((db, { account, now }: { account: string; now: number }) =>
  db
    .selectFrom('holds')
    .select(['digest', 'replay'])
    .where('account', '=', account)
    .where('expires_at', '>', now),
);

export const addHold = statement((db, { account, id, digest, replay, expires_at }: Hold) =>
  db.insertInto('holds').values({ account, id, digest, replay, expires_at }),
);

export const extendHold = statement(
  (db, { account, id, expires_at }: Pick<Hold, 'account' | 'id' | 'expires_at'>) =>
    db.updateTable('holds').set({ expires_at }).where('account', '=', account).where('id', '=', id),
);

export const dropHold = statement((db, { account, id }: Pick<Hold, 'account' | 'id'>) =>
  db.deleteFrom('holds').where('account', '=', account).where('id', '=', id),
);

export const dropExpiredHolds = statement((db, { now }: { now: number }) =>
  db.deleteFrom('holds').where('expires_at', '<=', now),
);

export const readReplay = statement((db, { account, digest }: Pick<Replay, 'account' | 'digest'>) =>
  db.selectFrom('replays').selectAll().where('account', '=', account).where('digest', '=', digest),
);

export const saveReplay = statement((db, { account, digest, period, times_left }: Replay) =>
  db
    .insertInto('replays')
    .values({ account, digest, period, times_left })
    .onConflict((conflict) => conflict.columns(['account', 'digest']).doUpdateSet({ period, times_left })),
);
