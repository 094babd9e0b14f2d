import { LIMITS } from '@nursing/shared/review';
import { STATUS } from './errors';

const record = (properties: Record<string, object>): object => ({
  type: 'object',
  required: Object.keys(properties),
  properties,
});
const json = (description: string, schema: object): object => ({
  description,
  content: { 'application/json': { schema } },
});
const text = (maxLength: number): object => ({ type: 'string', minLength: 1, maxLength });
const textOrNull = (description: string): object => ({ type: ['string', 'null'], description });
const sentences = { type: 'array', items: { type: 'string' } };

function failure(status: number): object {
  const codes = Object.entries(STATUS).flatMap(([code, its]) => (its === status ? [code] : []));
  const error = record({ code: { type: 'string', enum: codes }, message: { type: 'string' } });
  return json(codes.join(', '), record({ error }));
}

const request = record({
  installId: { type: 'string', format: 'uuid' },
  receipt: { ...text(LIMITS.receiptBytes), ...textOrNull('The store’s receipt; null for a free user.') },
  prompt: text(LIMITS.prompt),
  rubric: {
    type: 'array',
    description: 'Ids are distinct and weights sum to 1.',
    minItems: 1,
    maxItems: LIMITS.criteria,
    items: record({
      id: text(LIMITS.label),
      label: text(LIMITS.label),
      description: text(LIMITS.description),
      weight: { type: 'number', exclusiveMinimum: 0, maximum: 1 },
    }),
  },
  answer: {
    ...text(LIMITS.answerCharacters),
    description: `At least ${LIMITS.answerWords} words, with nothing that could identify a patient.`,
  },
});

const reply = record({
  score: { type: 'integer', minimum: 0, maximum: 100 },
  criterionScores: {
    type: 'array',
    items: record({
      criterionId: { type: 'string' },
      score: { type: 'integer', minimum: 0, maximum: 10 },
      evidence: textOrNull('A passage of the answer, word for word.'),
    }),
  },
  worked: sentences,
  improve: sentences,
  rewrite: { ...text(LIMITS.answerCharacters), description: 'Missing facts are [blanks].' },
  safetyConcern: textOrNull('An unsafe or unethical act that the answer endorses.'),
  remaining: { type: 'integer', minimum: 0 },
  month: textOrNull('The "YYYY-MM" that a Pro review was charged to; null for a free one.'),
});

const reviewFailures = Object.values(STATUS).filter((status) => status !== STATUS.not_found);

export const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Nursing Interview Practice', version: '1' },
  paths: {
    '/v1/reviews': {
      post: {
        operationId: 'review',
        summary: 'Grade an answer against its rubric',
        parameters: [
          {
            name: 'Idempotency-Key',
            in: 'header',
            description: 'A counted request under the same key is served again free, up to three times.',
            schema: { type: 'string' },
          },
        ],
        requestBody: { required: true, ...json('Up to 64 KB.', request) },
        responses: {
          200: json('The feedback. No other reply is counted as a review.', reply),
          ...Object.fromEntries(reviewFailures.map((status) => [status, failure(status)])),
        },
      },
    },
    '/v1/preview': {
      get: {
        operationId: 'preview',
        summary: 'Whether this server accepts local receipts',
        responses: { 200: json('True only in a preview.', record({ preview: { type: 'boolean' } })) },
      },
    },
    '/healthz': {
      get: {
        operationId: 'health',
        summary: 'Whether reviews can be served',
        responses: { 200: json('They can.', record({ ready: { const: true } })), 503: failure(503) },
      },
    },
  },
};
