import { isAxiosError } from 'axios';
import type { Failure } from '@nursing/shared/records';
import { ERROR_STATUS, type ErrorCode, REVIEW_TIMEOUT_MS, type ReviewRequest } from '@nursing/shared/review';
import { type ParsedReply, parseReviewReply } from '@nursing/shared/review-reply';
import { client, refusalIn } from './client';

/** The server counts nothing that it refuses. Any other failure `mayBeCounted`. */
export type ReviewResult = { reply: ParsedReply } | { failure: Failure | 'quota'; mayBeCounted: boolean };

const FAILURE_BY_CODE = new Map<unknown, Failure>([
  ['receipt_invalid', 'receipt'],
  ['malformed_reply', 'unusable'],
  ['rate_limited', 'busy'],
  ['busy', 'busy'],
  ['model_unavailable', 'unavailable'],
  ['timeout', 'timeout'],
] satisfies [ErrorCode, Failure][]);

function failureOf(error: unknown, timedOut: boolean): Failure | 'quota' {
  if (timedOut) return 'timeout';
  if (!isAxiosError(error)) return 'server';
  if (!error.response) return error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable';
  if (error.response.status === ERROR_STATUS.quota_spent) return 'quota';
  const refusal = refusalIn(error);
  return refusal?.reason ?? FAILURE_BY_CODE.get(refusal?.code) ?? 'server';
}

/** Asks for one review. It never rejects, and returns a reply only if that scores the rubric that was sent. */
export async function requestReview(request: ReviewRequest, attemptId: string): Promise<ReviewResult> {
  // Android reports axios's own timeout as a network error.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), REVIEW_TIMEOUT_MS);
  try {
    const { data } = await client().post<unknown>('/v1/reviews', request, {
      headers: { 'Idempotency-Key': attemptId },
      signal: deadline.signal,
    });
    const reply = parseReviewReply(data, request.rubric);
    return reply ? { reply } : { failure: 'unusable', mayBeCounted: true };
  } catch (error) {
    return { failure: failureOf(error, deadline.signal.aborted), mayBeCounted: refusalIn(error) === null };
  } finally {
    clearTimeout(timer);
  }
}
