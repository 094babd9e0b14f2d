import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@nursing/shared/review';
import Fastify, { type FastifyInstance } from 'fastify';
import { openDatabase } from './ledger/database';
import { Ledger } from './ledger/ledger';
import type { Log } from './log';
import { failureOf, sendFailure } from './routers/errors';
import { policyRoutes } from './routers/policies';
import { reportRoutes } from './routers/reports';
import { reviewRoutes } from './routers/reviews';
import { statusRoutes } from './routers/status';
import { webRoutes } from './routers/web';
import type { Coach } from './services/coach/coach';
import { createReceiptCheck } from './services/receipts/receipts';
import { ReviewError } from './services/review-error';
import { DEADLINE_MS } from './services/reviews';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

/** This file and its bundle in dist/server are both two folders deep. */
const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));
const UPLOAD_TIMEOUT_MS = 15_000;

export interface ServerOptions {
  settings: Settings;
  /** A preview accepts local receipts. */
  preview: boolean;
  coach: Coach;
  /** Lets the stand-in script its coach for each request. */
  coachFor?: (headers: IncomingHttpHeaders) => Coach;
  log: Log;
  deadlineMs?: number;
  webRoot?: string;
}

export interface Server {
  url: string;
  /** Stops listening, lets the reviews under way finish, then closes the ledger. */
  close(): Promise<void>;
}

function createApp(options: ServerOptions, ledger: Ledger): FastifyInstance {
  const { settings, preview, coach, coachFor = () => coach, log } = options;
  const checkReceipt = createReceiptCheck(settings.stores, preview);
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: (error, _request, reply) => sendFailure(reply, failureOf(error, log)),
  });
  app.setErrorHandler((error, _request, reply) => sendFailure(reply, failureOf(error, log)));
  app.register(rateLimit, {
    global: false,
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new ReviewError('rate_limited', 'Too many requests. Try again in a minute.'),
  });
  app.register(reviewRoutes, {
    servicesFor: (headers) => ({ coach: coachFor(headers), ledger, checkReceipt }),
    deadlineMs: options.deadlineMs ?? DEADLINE_MS,
    log,
  });
  app.register(reportRoutes, { log });
  app.register(statusRoutes, { coach, ledger, preview });
  app.register(policyRoutes);
  app.register(webRoutes, { root: options.webRoot ?? WEB_ROOT });
  return app;
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { host, port, freeReviewsPerDay } = options.settings;
  const db = await openDatabase(options.settings);
  const ledger = new Ledger(db, freeReviewsPerDay, options.log);
  await ledger.sweep();
  const app = createApp(options, ledger);
  await app.ready();

  async function close(): Promise<void> {
    // A kept-alive connection falls idle only once its review is sent, and would then hold the server open.
    const reaper = setInterval(() => app.server.closeIdleConnections(), 100);
    const cutOff = setTimeout(() => app.server.closeAllConnections(), DEADLINE_MS + 1000);
    await app.close();
    clearInterval(reaper);
    clearTimeout(cutOff);
    await db.destroy();
  }

  try {
    await app.listen({ host, port });
  } catch (error) {
    await close();
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Set another HOST or PORT.`);
  }
  const name = host.includes(':') ? `[${host}]` : host;
  return { url: `http://${name}:${(app.server.address() as AddressInfo).port}`, close };
}
