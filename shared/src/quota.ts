import type { Entitlement } from './records';

export const FREE_REVIEWS = 3;
export const PRO_REVIEWS_PER_MONTH = 50;

export function newEntitlement(month: string): Entitlement {
  return { isPro: false, purchasedAt: null, introReviewsUsed: 0, monthKey: month, monthlyReviewsUsed: 0 };
}

function inMonth(entitlement: Entitlement, month: string): Entitlement {
  return entitlement.monthKey === month
    ? entitlement
    : { ...entitlement, monthKey: month, monthlyReviewsUsed: 0 };
}

export function reviewsLeft(entitlement: Entitlement, month: string): number {
  const { isPro, introReviewsUsed, monthlyReviewsUsed } = inMonth(entitlement, month);
  return isPro ? PRO_REVIEWS_PER_MONTH - monthlyReviewsUsed : FREE_REVIEWS - introReviewsUsed;
}

export interface Charge {
  /** Whether the request carried a receipt. */
  asPro: boolean;
  /** The server's count and month, where it gave them. */
  remaining?: number | undefined;
  month?: string | null | undefined;
}

/** Counts one graded review. The server's figure is taken for free reviews, or when its month is the device's. */
export function countReview(entitlement: Entitlement, month: string, charge: Charge): Entitlement {
  const current = inMonth(entitlement, month);
  const used = (limit: number, before: number, remaining: number | undefined): number =>
    Math.max(0, Math.min(limit, remaining === undefined ? before + 1 : limit - remaining));
  if (!charge.asPro)
    return { ...current, introReviewsUsed: used(FREE_REVIEWS, current.introReviewsUsed, charge.remaining) };
  const remaining = charge.month === month ? charge.remaining : undefined;
  return {
    ...current,
    monthlyReviewsUsed: used(PRO_REVIEWS_PER_MONTH, current.monthlyReviewsUsed, remaining),
  };
}

/** The server answered 402, so nothing is left whatever the device had counted. */
export function markSpent(entitlement: Entitlement, month: string, asPro: boolean): Entitlement {
  return countReview(entitlement, month, { asPro, remaining: 0, month });
}
