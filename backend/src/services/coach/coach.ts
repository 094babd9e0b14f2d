import type { ErrorDetails, Feedback, ReviewRequest } from '@nursing/shared/review';

export type Submission = Pick<ReviewRequest, 'prompt' | 'rubric' | 'answer'>;

export type CoachHealth = { ready: true } | { ready: false; cause: string; details?: ErrorDetails };

/** Turns an answer into feedback. The route knows nothing else about models. */
export interface Coach {
  /**
   * Rejects with a `ReviewError` (`malformed_reply`, `model_unavailable` or `busy`), or with the signal's reason
   * once it aborts. `deadline` is the `Date.now()` at which the caller will abort; a review that cannot start
   * in time to meet it is refused as `busy` at once.
   */
  review(submission: Submission, options: { signal: AbortSignal; deadline: number }): Promise<Feedback>;
  health(): Promise<CoachHealth>;
  close(): Promise<void>;
}
