import { type FastifyLoggerOptions, type FastifyServerOptions, LogController } from 'fastify';

export type LogStream = NonNullable<FastifyLoggerOptions['stream']>;

/** An error's kind and stack frames. Its message is left out, since it may quote what the user wrote. */
function withoutMessage(error: unknown): { type: string; message: string; stack: string } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const [, frames = ''] = (error.stack ?? '').split(`: ${error.message}\n`);
  return { type: error.name, message: '', stack: frames };
}

/** Fastify's log, kept from writing a client's address, a URL or an error's message. */
export function logOptions(stream?: LogStream): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream,
      base: null,
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      serializers: { err: withoutMessage, req: ({ method }) => ({ method }) },
    },
  };
}
