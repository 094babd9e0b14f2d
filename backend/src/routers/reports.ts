import { parseBody } from '@nursing/shared/review-request';
import { reportSchema } from '@nursing/shared/review-schema';
import type { FastifyInstance } from 'fastify';
import type { Log } from '../log';
import { sendFailure } from './errors';

export async function reportRoutes(app: FastifyInstance, { log }: { log: Log }): Promise<void> {
  app.post('/v1/reports', { config: { rateLimit: {} } }, async (request, reply) => {
    const parsed = parseBody(reportSchema, request.body);
    if ('refusal' in parsed) return sendFailure(reply, parsed.refusal);
    const { questionId, reason } = parsed.request;
    log(`${new Date().toISOString()} report ${reason} on ${questionId}`);
    return reply.code(204).send();
  });
}
