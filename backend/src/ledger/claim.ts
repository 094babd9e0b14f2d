import { createHash, createHmac } from 'node:crypto';
import { FREE_REVIEWS, PRO_REVIEWS_PER_MONTH } from '@nursing/shared/quota';
import type { ReviewRequest } from '@nursing/shared/review';

/** All that the ledger learns of a request. */
export interface Claim {
  /** A hash of the purchase's id, or of the install id for a free user. */
  account: string;
  isPro: boolean;
  /** The periods that may be charged, earliest first, and how many reviews each holds. */
  periods: string[];
  limit: number;
  /** The UTC day, for the count over all free users. */
  day: string;
  /** Recognises the same request under the same key; null without a key. */
  digest: string | null;
  /** Recognises the key whatever was sent under it; null without a key. */
  keyHash: string | null;
  /** The `keyHash` of each earlier request whose reply never came. */
  undelivered: string[];
}

const HOUR_MS = 3_600_000;
const HASH_CHARACTERS = 22;

/** The months that are current somewhere on Earth, from UTC−12 to UTC+14, earliest first. */
export function currentMonths(now: number): string[] {
  return [...new Set([-12, 14].map((hours) => new Date(now + hours * HOUR_MS).toISOString().slice(0, 7)))];
}

export function claimFor(
  { installId, prompt, rubric, answer, undelivered = [] }: Omit<ReviewRequest, 'receipt'>,
  { purchaseId, key, now }: { purchaseId: string | null; key: string | undefined; now: number },
): Claim {
  const owner = purchaseId ?? `install:${installId}`;
  const isPro = purchaseId !== null;
  // Neither the key nor the owner is stored, so a copy of the ledger cannot confirm a guess at an answer.
  const sign = (secret: string, ...content: unknown[]): string =>
    createHmac('sha256', secret)
      .update(JSON.stringify([owner, ...content]))
      .digest('base64url')
      .slice(0, HASH_CHARACTERS);
  return {
    account: createHash('sha256').update(owner).digest('base64url').slice(0, HASH_CHARACTERS),
    isPro,
    periods: isPro ? currentMonths(now) : ['free'],
    limit: isPro ? PRO_REVIEWS_PER_MONTH : FREE_REVIEWS,
    day: new Date(now).toISOString().slice(0, 10),
    digest: key ? sign(key, prompt, rubric, answer) : null,
    keyHash: key ? sign(key) : null,
    undelivered: undelivered.map((lostKey) => sign(lostKey)),
  };
}
