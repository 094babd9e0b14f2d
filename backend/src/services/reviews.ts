import { setTimeout as sleep } from 'node:timers/promises';
import { REVIEW_TIMEOUT_MS, type ReviewReply, type ReviewRequest } from '@nursing/shared/review';
import { type Claim, claimFor } from '../ledger/claim';
import { HOLD_MS, type Ledger, type Reservation } from '../ledger/ledger';
import type { Coach } from './coach/coach';
import type { CheckReceipt } from './receipts/receipts';
import { ReviewError } from './review-error';

/** Soon enough that the app hears of it before its own timeout. */
export const DEADLINE_MS = REVIEW_TIMEOUT_MS - 2000;
const ASK_AGAIN_MS = 250;

export interface ReviewServices {
  coach: Coach;
  ledger: Ledger;
  checkReceipt: CheckReceipt;
}

interface Occasion {
  key: string | undefined;
  /** Aborts at the deadline, or when the client leaves. */
  signal: AbortSignal;
  deadline: number;
}

/** Waits out the account's reviews under way, since a 402 must mean that the quota is really spent. */
async function reserve(ledger: Ledger, claim: Claim, { signal, deadline }: Occasion): Promise<Reservation> {
  for (;;) {
    signal.throwIfAborted();
    const reservation = await ledger.reserve(claim);
    if (reservation) return reservation;
    if (Date.now() + 2 * ASK_AGAIN_MS >= deadline)
      throw new ReviewError('busy', 'Your other reviews are still under way. Try again shortly.');
    await sleep(ASK_AGAIN_MS);
  }
}

/** A hold that cannot be renewed or released lapses by itself. */
const letLapse = (): void => undefined;

/** One review from receipt to charge. Only feedback that can still be delivered is counted. */
export async function review(
  { coach, ledger, checkReceipt }: ReviewServices,
  request: ReviewRequest,
  occasion: Occasion,
): Promise<ReviewReply> {
  const { receipt, prompt, rubric, answer } = request;
  const { key, signal, deadline } = occasion;
  const purchaseId = receipt === null ? null : await checkReceipt(receipt);
  const claim = claimFor(request, { purchaseId, key, now: Date.now() });

  const reservation = await reserve(ledger, claim, occasion);
  const renewal = setInterval(() => reservation.renew().catch(letLapse), HOLD_MS / 3);
  try {
    signal.throwIfAborted();
    const feedback = await coach.review({ prompt, rubric, answer }, { signal, deadline });
    signal.throwIfAborted();
    return { ...feedback, ...(await reservation.settle()) };
  } catch (error) {
    await reservation.release().catch(letLapse);
    throw error;
  } finally {
    clearInterval(renewal);
  }
}
