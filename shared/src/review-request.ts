import { type Schema, ValidationError } from 'yup';
import { checkAnswer, type ErrorCode, type Refusal, type ReviewRequest } from './review';
import { requestSchema } from './review-schema';
import { weightsSumToOne } from './rubric';
import { cleanText } from './text';

type Parsed<Request> = { request: Request } | { refusal: Refusal<ErrorCode> };

const invalid = (message: string): Parsed<never> => ({ refusal: { code: 'invalid_request', message } });

export function parseBody<Request>(schema: Schema<Request>, body: unknown): Parsed<Request> {
  try {
    return { request: schema.validateSync(body, { strict: true }) };
  } catch (error) {
    if (error instanceof ValidationError) return invalid(`${error.message}.`);
    throw error;
  }
}

/** Validates a request body and returns it with only its known fields and its text cleaned. */
export function parseReviewRequest(body: unknown): Parsed<ReviewRequest> {
  const parsed = parseBody(requestSchema, body);
  if ('refusal' in parsed) return parsed;

  const { installId, receipt, prompt, rubric, answer, undelivered } = parsed.request;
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
      undelivered,
    },
  };
}
