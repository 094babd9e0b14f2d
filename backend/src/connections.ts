import type { ServerResponse } from 'node:http';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { DEADLINE_MS } from './services/reviews';

/** Some proxies forward `address:port`, which would make each connection look like a new client. */
export async function dropForwardedPorts({ raw: { headers } }: FastifyRequest): Promise<void> {
  headers['x-forwarded-for'] &&= String(headers['x-forwarded-for'])
    .split(',')
    .map((entry) => entry.trim().replace(/^\[(.+)\](?::\d+)?$|^(.+\.\d+):\d+$/, '$1$2'))
    .join(',');
}

/**
 * Returns a way to close the app that waits for the replies under way and for nothing else. Node alone would also
 * wait for a connection that has sent nothing, or only part of a request.
 */
export function gracefulClose(app: FastifyInstance): () => Promise<void> {
  const underWay = new Set<ServerResponse>();
  app.addHook('preHandler', async (_request, { raw }) => {
    if (raw.destroyed || underWay.has(raw)) return;
    underWay.add(raw.once('close', () => underWay.delete(raw)));
  });

  return async () => {
    const cutOffAt = performance.now() + DEADLINE_MS + 1000;
    const reaper = setInterval(() => {
      if (underWay.size === 0 || performance.now() > cutOffAt) app.server.closeAllConnections();
    }, 50);
    await app.close();
    clearInterval(reaper);
  };
}
