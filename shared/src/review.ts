import { string, ValidationError } from 'yup';
import type { Criterion } from './bank';
import { findIdentifiers } from './privacy';
import type { CriterionScore, Verdict } from './rubric';
import { charactersOver, cleanText, countWords, withCommas } from './text';

export const LIMITS = {
  answerWords: 5,
  answerCharacters: 3000,
  prompt: 600,
  criteria: 8,
  label: 80,
  description: 500,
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

export interface ReviewRequest {
  installId: string;
  receipt: string | null;
  prompt: string;
  rubric: Criterion[];
  answer: string;
}

export interface GradedPoint {
  text: string;
  verdict: Verdict;
  evidence: string | null;
}

export interface GradedCriterion extends CriterionScore {
  /** A passage of the answer word for word, or null where the answer has none. */
  evidence: string | null;
  points?: GradedPoint[];
}

/** What the coach makes of one answer. */
export interface Feedback {
  score: number;
  criterionScores: GradedCriterion[];
  worked: string[];
  improve: string[];
  rewrite: string;
  safetyConcern: string | null;
}

export interface ReviewReply extends Feedback {
  remaining: number;
  /** The "YYYY-MM" that a Pro review was charged to; null for a free one. */
  month: string | null;
}

export const ANSWER_FAULTS = {
  privacy: 'Remove details that could identify a patient.',
  too_short: `Write at least ${LIMITS.answerWords} words.`,
  too_long: `An answer can be up to ${withCommas(LIMITS.answerCharacters)} characters.`,
} as const;
export type AnswerFault = keyof typeof ANSWER_FAULTS;

export function isLongEnough(answer: string): boolean {
  return countWords(cleanText(answer)) >= LIMITS.answerWords;
}

const answerSchema = string()
  .defined()
  .test('privacy', ANSWER_FAULTS.privacy, (value) => findIdentifiers(value).length === 0)
  .test('too_short', ANSWER_FAULTS.too_short, isLongEnough)
  .test('too_long', ANSWER_FAULTS.too_long, (value) => charactersOver(value, LIMITS.answerCharacters) <= 0);

export interface Refusal<Code extends string> {
  code: Code;
  message: string;
}

export function refusalOf(validate: () => unknown): ValidationError | null {
  try {
    validate();
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
}

/** The first rule that an answer breaks, privacy before length, or null. */
export function checkAnswer(answer: string): Refusal<AnswerFault> | null {
  const error = refusalOf(() => answerSchema.validateSync(answer, { strict: true }));
  return error && { code: error.type as AnswerFault, message: error.message };
}
