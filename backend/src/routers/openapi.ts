import {
  balanceSchema,
  errorReplySchema,
  feedbackSchema,
  reportSchema,
  requestSchema,
} from '@nursing/shared/review-schema';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { type AnySchema, boolean, object } from 'yup';
import { STATUS } from './errors';

/** yup gives every object a default of its own making, which is no part of the contract. */
const withoutDefaults = (schema: object): object =>
  JSON.parse(
    JSON.stringify(schema, (key, value: unknown) => (key === 'default' ? undefined : value)),
  ) as object;

const json = (description: string, schema: AnySchema): object => ({
  description,
  content: { 'application/json': { schema: withoutDefaults(convertSchema(schema)) } },
});

function failures(statuses: number[]): object {
  const codesOf = (status: number): string[] =>
    Object.entries(STATUS).flatMap(([code, its]) => (its === status ? [code] : []));
  return Object.fromEntries(
    statuses.map((status) => [status, json(`Codes: ${codesOf(status).join(', ')}.`, errorReplySchema)]),
  );
}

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
        requestBody: { required: true, ...json('Up to 64 KB.', requestSchema) },
        responses: {
          200: json(
            'The feedback. No other reply is counted as a review.',
            feedbackSchema.concat(balanceSchema),
          ),
          ...failures(Object.values(STATUS).filter((status) => status !== STATUS.not_found)),
        },
      },
    },
    '/v1/reports': {
      post: {
        operationId: 'report',
        summary: 'Report a problem with feedback',
        requestBody: { required: true, ...json('It carries no user text.', reportSchema) },
        responses: { 204: { description: 'The report is logged.' }, ...failures([400, 413, 429]) },
      },
    },
    '/v1/preview': {
      get: {
        operationId: 'preview',
        summary: 'Whether this server accepts local receipts',
        responses: { 200: json('True only in a preview.', object({ preview: boolean().required() })) },
      },
    },
    '/healthz': {
      get: {
        operationId: 'health',
        summary: 'Whether reviews can be served',
        responses: { 200: json('They can.', object({ ready: boolean().required() })), ...failures([503]) },
      },
    },
  },
};
