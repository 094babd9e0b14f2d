import type { IncomingHttpHeaders } from 'node:http';
import { parseReviewRequest } from '@nursing/shared/review-request';
import type { FastifyInstance } from 'fastify';
import { ReviewError } from '../services/review-error';
import { review, type ReviewServices } from '../services/reviews';
import { sendFailure } from './errors';

interface Options {
  servicesFor: (headers: IncomingHttpHeaders) => ReviewServices;
  deadlineMs: number;
}

export async function reviewRoutes(
  app: FastifyInstance,
  { servicesFor, deadlineMs }: Options,
): Promise<void> {
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({ status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'review');
  });

  app.post('/v1/reviews', async (request, reply) => {
    const parsed = parseReviewRequest(request.body);
    if ('refusal' in parsed) return sendFailure(reply, parsed.refusal);

    const msLeft = deadlineMs - reply.elapsedTime;
    const controller = new AbortController();
    const giveUp = (): void => controller.abort(new ReviewError('timeout', 'The review took too long.'));
    const timer = setTimeout(giveUp, msLeft);
    // Until the reply is sent, a close means that the client has left.
    reply.raw.once('close', giveUp);
    if (request.socket.destroyed) giveUp();
    try {
      return await review(servicesFor(request.headers), parsed.request, {
        key: request.headers['idempotency-key']?.toString(),
        signal: controller.signal,
        deadline: Date.now() + msLeft,
      });
    } finally {
      clearTimeout(timer);
      reply.raw.off('close', giveUp);
    }
  });
}
