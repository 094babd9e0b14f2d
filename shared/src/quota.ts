import type { Entitlement } from './records';
import type { Balance } from './review';

export const FREE_REVIEWS = 3;
export const PRO_REVIEWS_PER_MONTH = 50;

export function newEntitlement(month: string): Entitlement {
  return { isPro: false, purchasedAt: null, introReviewsUsed: 0, monthKey: month, monthlyReviewsUsed: 0 };
}

function inMonth(entitlement: Entitlement, month: string): Entitlement {
  return entitlement.monthKey === month
    ? entitlement
    : { ...entitlement, monthKey: month, monthlyReviewsUsed: 0, isMonthUncounted: false };
}

export function reviewsLeft(entitlement: Entitlement, month: string): number {
  const { isPro, introReviewsUsed, monthlyReviewsUsed } = inMonth(entitlement, month);
  return isPro ? PRO_REVIEWS_PER_MONTH - monthlyReviewsUsed : FREE_REVIEWS - introReviewsUsed;
}

/** Whether `reviewsLeft` is the count, or only the most that it can be. */
export function isCountKnown(entitlement: Entitlement, month: string): boolean {
  return !entitlement.isPro || !inMonth(entitlement, month).isMonthUncounted;
}

/** Unlocks Pro. A purchase that is not new may have been used this month on another install. */
export function grantPro(
  entitlement: Entitlement,
  month: string,
  { purchasedAt, isNew }: { purchasedAt: string; isNew: boolean },
): Entitlement {
  if (entitlement.isPro) return { ...entitlement, purchasedAt };
  return { ...inMonth(entitlement, month), isPro: true, purchasedAt, isMonthUncounted: !isNew };
}

/** The server's count and month are here where it gave them. */
export interface Charge extends Partial<Balance> {
  /** Whether the request carried a receipt. */
  asPro: boolean;
  /** How many other requests have had no reply. The server's count may hold them; the device's must not. */
  unsettled?: number;
}

/**
 * Counts one graded review. The server's figure can only add to the device's, and is heeded for free reviews or
 * when its month is the device's.
 */
export function countReview(entitlement: Entitlement, month: string, charge: Charge): Entitlement {
  const current = inMonth(entitlement, month);
  const { asPro, unsettled = 0 } = charge;
  const remaining = !asPro || charge.month === month ? charge.remaining : undefined;
  const used = (limit: number, before: number): number =>
    Math.min(limit, Math.max(before + 1, limit - (remaining ?? limit) - unsettled));
  return asPro
    ? {
        ...current,
        monthlyReviewsUsed: used(PRO_REVIEWS_PER_MONTH, current.monthlyReviewsUsed),
        isMonthUncounted: current.isMonthUncounted && remaining === undefined,
      }
    : { ...current, introReviewsUsed: used(FREE_REVIEWS, current.introReviewsUsed) };
}

/** The server answered 402, so nothing is left whatever the device had counted. */
export function markSpent(entitlement: Entitlement, month: string, asPro: boolean): Entitlement {
  return countReview(entitlement, month, { asPro, remaining: 0, month });
}
