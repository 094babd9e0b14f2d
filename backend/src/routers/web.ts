import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendFailure } from './errors';

/** Expo puts a hash of the content in the name of every bundle and asset. */
const HASHED = /[.-][\da-f]{32}[.@]/;

function isPage({ method, url }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && !pathname.startsWith('/v1/') && path.extname(pathname) === '';
}

/** Serves the app's web build. Its router reads the address, so every page is index.html. */
export async function webRoutes(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const hashed = HASHED.test(path.basename(file));
      response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) =>
    isPage(request)
      ? reply.sendFile('index.html')
      : sendFailure(reply, { code: 'not_found', message: 'There is nothing at this address.' }),
  );
}
