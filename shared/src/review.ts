import { type InferType, string, type StringSchema, ValidationError } from 'yup';
import { findIdentifiers } from './privacy';
import type * as contract from './review-schema';
import { charactersOver, cleanText, countWords, withCommas } from './text';

export const LIMITS = {
  answerWords: 5,
  answerCharacters: 3000,
  prompt: 600,
  criteria: 8,
  label: 80,
  description: 500,
  key: 200,
  undelivered: 10,
  receiptBytes: 16 * 1024,
  bodyBytes: 64 * 1024,
} as const;

/** How long the app waits for a review. The server gives up sooner. */
export const REVIEW_TIMEOUT_MS = 30_000;

export const ERROR_STATUS = {
  invalid_request: 400,
  privacy: 400,
  too_short: 400,
  quota_spent: 402,
  receipt_invalid: 403,
  too_large: 413,
  malformed_reply: 422,
  rate_limited: 429,
  model_unavailable: 503,
  busy: 503,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `daily_cap` comes with `busy`, and `preparing` with `model_unavailable`. */
export const ERROR_REASONS = ['daily_cap', 'preparing'] as const;

export type ReviewRequest = InferType<typeof contract.requestSchema>;
export type GradedPoint = InferType<typeof contract.pointSchema>;
export type GradedCriterion = InferType<typeof contract.gradedCriterionSchema>;
/** What the coach makes of one answer. */
export type Feedback = InferType<typeof contract.feedbackSchema>;
export type Balance = InferType<typeof contract.balanceSchema>;
export type ReviewReply = Feedback & Balance;
export type ErrorDetails = InferType<typeof contract.errorDetailsSchema>;
export type ErrorReply = InferType<typeof contract.errorReplySchema>;

export const ANSWER_FAULTS = {
  privacy: 'Remove details that could identify a patient.',
  too_short: `Write at least ${LIMITS.answerWords} words.`,
  too_long: `An answer can be up to ${withCommas(LIMITS.answerCharacters)} characters.`,
} as const;
export type AnswerFault = keyof typeof ANSWER_FAULTS;

export function isLongEnough(answer: string): boolean {
  return countWords(cleanText(answer)) >= LIMITS.answerWords;
}

export interface Refusal<Code extends string> {
  code: Code;
  message: string;
}

/** Built on first use, since the app's first screen reads this file. */
let answerSchema: StringSchema<string> | undefined;

/** The first rule that an answer breaks, privacy before length, or null. */
export function checkAnswer(answer: string): Refusal<AnswerFault> | null {
  answerSchema ??= string()
    .defined()
    .test('privacy', ANSWER_FAULTS.privacy, (value) => findIdentifiers(value).length === 0)
    .test('too_short', ANSWER_FAULTS.too_short, isLongEnough)
    .test('too_long', ANSWER_FAULTS.too_long, (value) => charactersOver(value, LIMITS.answerCharacters) <= 0);
  try {
    answerSchema.validateSync(answer, { strict: true });
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return { code: error.type as AnswerFault, message: error.message };
    throw error;
  }
}
