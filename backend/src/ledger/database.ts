import type { Transaction } from 'kysely';
import type { Tables } from './migrations';

export type LedgerTransaction = Transaction<Tables>;

/** A ledger's database, at the latest format. */
export interface Database {
  transact<T>(work: (trx: LedgerTransaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** How long a lock, a connection or a silent database is waited for. */
export const PATIENCE_MS = 5000;

/** No user text reaches the database, so its errors are safe to print. */
export function describeDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return [message, code && `(${code})`].filter(Boolean).join(' ');
}
