import type { ErrorDetails, Feedback, ReviewRequest } from '@nursing/shared/review';
import type { Findings } from './findings';

export type Submission = Pick<ReviewRequest, 'prompt' | 'rubric' | 'answer'>;

export type CoachHealth = { ready: true } | { ready: false; cause: string; details?: ErrorDetails };

export interface Limits {
  signal: AbortSignal;
  /** The `Date.now()` at which the caller will abort. */
  deadline: number;
}

/** Turns an answer into feedback. The route knows nothing else about models. */
export interface Coach {
  /**
   * Rejects with a `ReviewError` (`malformed_reply`, `model_unavailable` or `busy`), or with the signal's reason
   * once it aborts. A review that cannot start in time to meet its deadline is refused as `busy` at once.
   */
  review(submission: Submission, limits: Limits): Promise<Feedback>;
  health(): Promise<CoachHealth>;
  close(): Promise<void>;
}

/** One way of getting findings from a model: `hosted/` or `embedded/`. */
export interface Reviewer {
  /** How many reviews it can work on at once. */
  lanes: number;
  review(submission: Submission, limits: Limits): Promise<Findings>;
  /** Why it cannot serve just now, or null. */
  fault(): Promise<string | null>;
  close(): Promise<void>;
}
