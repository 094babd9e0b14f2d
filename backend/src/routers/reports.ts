import { parseBody } from '@nursing/shared/review-request';
import { reportSchema } from '@nursing/shared/review-schema';
import type { FastifyInstance } from 'fastify';
import catalog from '../../../frontend/assets/question-catalog.json';
import { sendFailure } from './errors';

const QUESTION_IDS = new Set(catalog.questions.map(({ id }) => id));

export async function reportRoutes(app: FastifyInstance): Promise<void> {
  app.post('/v1/reports', { config: { rateLimit: {} } }, async (request, reply) => {
    const parsed = parseBody(reportSchema, request.body);
    if ('refusal' in parsed) return sendFailure(reply, parsed.refusal);
    const { questionId, reason } = parsed.request;
    // Only the bank's own ids are logged, so no words of the sender's can be. A newer app may know of more.
    request.log.warn({ questionId: QUESTION_IDS.has(questionId) ? questionId : null, reason }, 'report');
    return reply.code(204).send();
  });
}
