import type { FastifyInstance } from 'fastify';
import { ReviewError } from '../services/review-error';
import type { ReviewServices } from '../services/reviews';
import { OPENAPI } from './openapi';

type Options = Pick<ReviewServices, 'coach' | 'ledger'> & { preview: boolean };

export async function statusRoutes(app: FastifyInstance, { coach, ledger, preview }: Options): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.get('/healthz', async () => {
    const [health] = await Promise.all([coach.health(), ledger.check()]);
    if (!health.ready) throw new ReviewError('model_unavailable', health.cause, health.details);
    return { ready: true };
  });
  app.get('/v1/preview', async () => ({ preview }));
  app.get('/openapi.json', async () => OPENAPI);
}
