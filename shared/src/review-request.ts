import { array, number, object, string } from 'yup';
import { checkAnswer, type ErrorCode, LIMITS, type Refusal, refusalOf, type ReviewRequest } from './review';
import { weightsSumToOne } from './rubric';
import { cleanText } from './text';

// yup's default type message quotes the value, and users' text must never be echoed or logged.
const mustBe = (kind: string): string => `\${path} must be ${kind}`;
const text = string().typeError(mustBe('text'));
const filled = (max: number): ReturnType<typeof text.required> =>
  text.required().max(max).matches(/\S/, mustBe('filled in'));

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
