import { ERROR_STATUS, type ErrorDetails, type ErrorReply, type Refusal } from '@nursing/shared/review';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { LedgerError } from '../ledger/ledger';
import { ReviewError } from '../services/review-error';

export const STATUS = { ...ERROR_STATUS, not_found: 404, internal: 500 } as const;

type Failure = Refusal<keyof typeof STATUS> & { details?: ErrorDetails };

export function sendFailure(reply: FastifyReply, { code, message, details }: Failure): FastifyReply {
  return reply.code(STATUS[code]).send({ error: { code, message, ...details } } satisfies ErrorReply);
}

/** Only a `ReviewError`'s message is passed on or logged. Others, such as a JSON parser's, can quote the body. */
function failureOf(error: unknown, log: FastifyBaseLogger): Failure {
  if (error instanceof LedgerError) log.error(`The ledger failed: ${error.fault}`);
  if (error instanceof ReviewError) return error;
  const { code, statusCode = 500 } = Object(error) as Partial<FastifyError>;
  if (statusCode === 413) return { code: 'too_large', message: 'The body can be up to 64 KB.' };
  if (String(code).startsWith('FST_ERR_CTP'))
    return { code: 'invalid_request', message: 'The body must be JSON, sent as application/json.' };
  if (statusCode < 500) return { code: 'invalid_request', message: 'The request could not be read.' };
  log.error({ err: error }, 'Unexpected error');
  return { code: 'internal', message: 'Something went wrong on the server.' };
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return sendFailure(reply, failureOf(error, request.log));
}
