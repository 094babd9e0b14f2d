import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@nursing/shared/review';
import Fastify, { type FastifyInstance } from 'fastify';
import { dropForwardedPorts, gracefulClose } from './connections';
import { Ledger } from './ledger/ledger';
import { openDatabase } from './ledger/open';
import { logOptions, type LogStream } from './log';
import { handleError } from './routers/errors';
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
  /** Standard output by default. */
  logStream?: LogStream;
  deadlineMs?: number;
  uploadTimeoutMs?: number;
  webRoot?: string;
}

export interface Server {
  url: string;
  /** Stops listening, lets the reviews under way finish, then closes the ledger. */
  close(): Promise<void>;
}

function createApp(options: ServerOptions, ledger: Ledger): FastifyInstance {
  const { settings, preview, coach, coachFor = () => coach, uploadTimeoutMs = UPLOAD_TIMEOUT_MS } = options;
  const checkReceipt = createReceiptCheck(settings.stores, preview);
  const app = Fastify({
    ...logOptions(options.logStream),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: uploadTimeoutMs,
    // Node goes by the longer of its two timeouts, and by default looks at them only every 30 s.
    http: { headersTimeout: uploadTimeoutMs, connectionsCheckingInterval: 500 },
    routerOptions: { ignoreTrailingSlash: true },
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.addHook('onRequest', dropForwardedPorts);
  // A preview is opened over plain http from other devices, where upgraded requests would fail.
  app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  app.register(rateLimit, {
    global: false,
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new ReviewError('rate_limited', 'Too many requests. Try again in a minute.'),
  });
  app.register(reviewRoutes, {
    servicesFor: (headers) => ({ coach: coachFor(headers), ledger, checkReceipt }),
    deadlineMs: options.deadlineMs ?? DEADLINE_MS,
  });
  app.register(reportRoutes);
  app.register(statusRoutes, { coach, ledger, preview });
  app.register(policyRoutes, { settings });
  app.register(webRoutes, { root: options.webRoot ?? WEB_ROOT });
  return app;
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { host, port, freeReviewsPerDay } = options.settings;
  const db = await openDatabase(options.settings);
  const ledger = new Ledger(db, freeReviewsPerDay);
  const app = createApp(options, ledger);
  const closeApp = gracefulClose(app);
  await app.ready();

  async function close(): Promise<void> {
    await closeApp();
    await db.close();
  }

  try {
    // The caller announces the address, in words.
    app.log.level = 'warn';
    await app.listen({ host, port });
    app.log.level = 'info';
  } catch (error) {
    await close();
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Set another HOST or PORT.`);
  }
  const name = host.includes(':') ? `[${host}]` : host;
  return { url: `http://${name}:${(app.server.address() as AddressInfo).port}`, close };
}
