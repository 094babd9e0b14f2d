import { array, number, object, string, ValidationError } from 'yup';
import type { Criterion } from './bank';
import { findIdentifiers } from './privacy';
import { type CriterionScore, overallScore, weightsSumToOne } from './rubric';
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

export interface GradedCriterion extends CriterionScore {
  /** A passage of the answer word for word, or null where the answer has none. */
  evidence: string | null;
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

// yup's default type message quotes the value, and users' text must never be echoed or logged.
const mustBe = (kind: string): string => `\${path} must be ${kind}`;
const text = string().typeError(mustBe('text'));
const filled = (max: number): ReturnType<typeof text.required> =>
  text.required().max(max).matches(/\S/, mustBe('filled in'));

export const ANSWER_FAULTS = {
  privacy: 'Remove details that could identify a patient.',
  too_short: `Write at least ${LIMITS.answerWords} words.`,
  too_long: `An answer can be up to ${withCommas(LIMITS.answerCharacters)} characters.`,
} as const;
export type AnswerFault = keyof typeof ANSWER_FAULTS;

export function isLongEnough(answer: string): boolean {
  return countWords(cleanText(answer)) >= LIMITS.answerWords;
}

const answerSchema = text
  .defined()
  .test('privacy', ANSWER_FAULTS.privacy, (value) => findIdentifiers(value).length === 0)
  .test('too_short', ANSWER_FAULTS.too_short, isLongEnough)
  .test('too_long', ANSWER_FAULTS.too_long, (value) => charactersOver(value, LIMITS.answerCharacters) <= 0);

const requestSchema = object({
  installId: text.required().matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, mustBe('a UUID')),
  receipt: text.nullable().defined().min(1).max(LIMITS.receiptBytes),
  prompt: filled(LIMITS.prompt),
  rubric: array(
    object({
      id: filled(LIMITS.label),
      label: filled(LIMITS.label),
      description: filled(LIMITS.description),
      weight: number().typeError(mustBe('a number')).required().moreThan(0).max(1),
    })
      .typeError(mustBe('an object'))
      .required(),
  )
    .typeError(mustBe('a list'))
    .required()
    .min(1)
    .max(LIMITS.criteria),
  answer: text.defined(),
})
  .typeError('The body must be a JSON object')
  .required('The body must be a JSON object');

export interface Refusal<Code extends string> {
  code: Code;
  message: string;
}

function refusalOf(validate: () => unknown): ValidationError | null {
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

/** Validates a request body and returns it with only its known fields and its text cleaned. */
export function parseReviewRequest(
  body: unknown,
): { request: ReviewRequest } | { refusal: Refusal<ErrorCode> } {
  const invalid = (message: string): { refusal: Refusal<ErrorCode> } => ({
    refusal: { code: 'invalid_request', message },
  });
  const error = refusalOf(() => requestSchema.validateSync(body, { strict: true }));
  if (error) return invalid(`${error.message}.`);

  const { installId, receipt, prompt, rubric, answer } = body as ReviewRequest;
  if (new Set(rubric.map(({ id }) => id)).size < rubric.length)
    return invalid('rubric ids must be distinct.');
  if (!weightsSumToOne(rubric)) return invalid('rubric weights must sum to 1.');
  const fault = checkAnswer(answer);
  if (fault)
    return {
      refusal: { code: fault.code === 'too_long' ? 'invalid_request' : fault.code, message: fault.message },
    };

  return {
    request: {
      installId: installId.toLowerCase(),
      receipt,
      prompt: cleanText(prompt),
      rubric: rubric.map(({ id, label, description, weight }) => ({
        id,
        label: cleanText(label),
        description: cleanText(description),
        weight,
      })),
      answer: cleanText(answer),
    },
  };
}

const replySchema = object({
  score: number().required(),
  criterionScores: array(
    object({
      criterionId: string().required(),
      score: number().required().integer().min(0).max(10),
      evidence: string().nullable(),
    }).required(),
  ).required(),
  worked: array(string().required()).required(),
  improve: array(string().required()).required(),
  rewrite: string().required(),
  safetyConcern: string().nullable(),
  remaining: number().integer().min(0),
  month: string().nullable(),
}).required();

export type ParsedReply = Feedback & Partial<Pick<ReviewReply, 'remaining' | 'month'>>;

/** A reply that scores exactly this rubric, with its total computed afresh; otherwise null. */
export function parseReviewReply(body: unknown, rubric: readonly Criterion[]): ParsedReply | null {
  if (!replySchema.isValidSync(body, { strict: true })) return null;
  const criterionScores = rubric.flatMap(({ id }) => {
    const entry = body.criterionScores.find(({ criterionId }) => criterionId === id);
    return entry ? [{ criterionId: id, score: entry.score, evidence: entry.evidence || null }] : [];
  });
  if (criterionScores.length !== rubric.length || body.criterionScores.length !== rubric.length) return null;
  const { worked, improve, rewrite, safetyConcern, remaining, month } = body;
  const score = overallScore(rubric, criterionScores);
  return {
    score,
    criterionScores,
    worked,
    improve,
    rewrite,
    safetyConcern: safetyConcern || null,
    remaining,
    month,
  };
}
