/**
 * The API's contract. The types in `review.ts`, both sides' validation and the OpenAPI document all come from here.
 * Building schemas takes time, so whatever the app's first screen runs may import only types from this file.
 */
import { array, number, object, string } from 'yup';
import { REPORT_REASONS, type ReportReason } from './report';
import { ERROR_REASONS, LIMITS } from './review';
import { VERDICTS } from './rubric';

/** What OpenAPI says of a field, beyond what its rules show. */
const about = (description: string, more: object = {}): { jsonSchema: object } => ({
  jsonSchema: { description, ...more },
});

// yup's default type message quotes the value, and users' text must never be echoed or logged.
const mustBe = (kind: string): string => `\${path} must be ${kind}`;
const NOT_AN_OBJECT = 'The body must be a JSON object';

const text = string().strict().typeError(mustBe('text'));
const filled = text.required().matches(/\S/, mustBe('filled in'));
const figure = number().strict().typeError(mustBe('a number'));
const count = figure.required().integer().min(0);
const list = array().typeError(mustBe('a list'));
const sentences = list.of(text.required()).strict().required();
/** Read as null when it is empty or left out. */
const textOrNull = string()
  .transform((value: unknown) => value || null)
  .nullable()
  .defined()
  .default(null);
const passage = textOrNull.meta(about('A passage of the answer word for word, or null where it has none.'));

export const requestSchema = object({
  installId: text.required().matches(/^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/, mustBe('a UUID')),
  receipt: text
    .nullable()
    .defined()
    .min(1)
    .max(LIMITS.receiptBytes)
    .meta(about('The store’s receipt; null for a free user.')),
  prompt: filled.max(LIMITS.prompt),
  rubric: list
    .of(
      object({
        id: filled.max(LIMITS.label),
        label: filled.max(LIMITS.label),
        description: filled.max(LIMITS.description),
        weight: figure.required().moreThan(0).max(1),
      })
        .typeError(mustBe('an object'))
        .required(),
    )
    .required()
    .min(1)
    .max(LIMITS.criteria)
    .meta(about('Ids are distinct and weights sum to 1.')),
  answer: text.defined().meta(
    about(`At least ${LIMITS.answerWords} words, with nothing that could identify a patient.`, {
      maxLength: LIMITS.answerCharacters,
    }),
  ),
  undelivered: list
    .of(filled.max(LIMITS.key))
    .max(LIMITS.undelivered)
    .meta(about('The Idempotency-Keys of earlier requests whose replies never came.')),
})
  .typeError(NOT_AN_OBJECT)
  .required(NOT_AN_OBJECT);

export const pointSchema = object({
  text: text.required(),
  verdict: text.required().oneOf(VERDICTS),
  evidence: passage,
}).required();

export const gradedCriterionSchema = object({
  criterionId: text.required(),
  score: count.max(10),
  evidence: passage,
  points: list.of(pointSchema).meta(about('Each of the criterion’s points, in order.')),
}).required();

export const feedbackSchema = object({
  score: figure.required().meta(about('The weighted total, a whole number from 0 to 100.')),
  criterionScores: list.of(gradedCriterionSchema).required(),
  worked: sentences,
  improve: sentences.meta(about('Starts with the fix that matters most.')),
  rewrite: text.required().meta(about('Missing facts are [blanks].', { maxLength: LIMITS.answerCharacters })),
  safetyConcern: textOrNull.meta(about('An unsafe or unethical act that the answer endorses.')),
}).required();

export const balanceSchema = object({
  remaining: count,
  month: text
    .nullable()
    .defined()
    .meta(about('The "YYYY-MM" that a Pro review was charged to; null for a free one.')),
}).required();

export const errorDetailsSchema = object({
  reason: text.oneOf(ERROR_REASONS),
  progress: figure.min(0).max(100).meta(about('How much of the model has been fetched, in percent.')),
}).required();

export const errorReplySchema = object({
  error: errorDetailsSchema.shape({ code: text.required(), message: text.required() }),
}).required();

export const reportSchema = object({
  questionId: text
    .required()
    .max(LIMITS.label)
    .matches(/^[a-z\d]+(-[a-z\d]+)*$/, mustBe('a question’s id')),
  reason: text.required().oneOf(Object.keys(REPORT_REASONS) as ReportReason[]),
})
  .typeError(NOT_AN_OBJECT)
  .required(NOT_AN_OBJECT);
