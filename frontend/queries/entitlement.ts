import { randomUUID } from 'expo-crypto';
import { monthOf } from '@nursing/shared/calendar';
import {
  FREE_REVIEWS,
  isCountKnown,
  newEntitlement,
  PRO_REVIEWS_PER_MONTH,
  reviewsLeft,
} from '@nursing/shared/quota';
import type { Entitlement } from '@nursing/shared/records';
import { today } from '@/device/clock';
import { ONLY } from '@/storage/collection';
import { KINDS } from '@/storage/kinds';
import { recordQueries } from './records';
import { useToday } from './today';

export const entitlements = recordQueries(KINDS.entitlement);
export const receipts = recordQueries(KINDS.receipt);
export const installIds = recordQueries(KINDS.installId);

/**
 * Reads whatever the secure store has not given yet. The app goes on if it fails, since the store knows of Pro
 * and the server keeps the count.
 */
export async function loadSecureRecords(): Promise<void> {
  await Promise.allSettled([entitlements.load(), installIds.load()]);
}

export const currentEntitlement = (): Entitlement =>
  entitlements.all()[ONLY] ?? newEntitlement(monthOf(today()));
export const currentReceipt = (): string | null => receipts.all()[ONLY] ?? null;

export function updateEntitlement(
  change: (entitlement: Entitlement, month: string) => Entitlement,
): Promise<boolean> {
  return entitlements.keep(ONLY, change(currentEntitlement(), monthOf(today())));
}

export function installId(): string {
  const known = installIds.all()[ONLY];
  if (known) return known;
  const created = randomUUID();
  void installIds.keep(ONLY, created);
  return created;
}

export function useIsPro(): boolean {
  return entitlements.useOne(ONLY)?.isPro ?? false;
}

export interface Allowance {
  isPro: boolean;
  /** False after a Restore, until the server has given a count. `left` must not be shown meanwhile. */
  isKnown: boolean;
  left: number;
  limit: number;
}

export function useAllowance(): Allowance {
  const month = monthOf(useToday());
  const entitlement = entitlements.useOne(ONLY) ?? newEntitlement(month);
  const { isPro } = entitlement;
  return {
    isPro,
    isKnown: isCountKnown(entitlement, month),
    left: reviewsLeft(entitlement, month),
    limit: isPro ? PRO_REVIEWS_PER_MONTH : FREE_REVIEWS,
  };
}
