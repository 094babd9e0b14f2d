import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { type ServerOptions, startServer } from '../../src/server';
import type { Coach } from '../../src/services/coach/coach';
import { readSettings } from '../../src/settings';
import { sampleFeedback } from '../../src/stand-in/sample';
import { standIn } from '../../src/stand-in/scripted-coach';
import { tempFolder } from './folders';

type Env = Record<string, string>;

export const eventually = <T>(check: () => T | Promise<T>) => vi.waitFor(check, { timeout: 25_000 });

/** A server in this process, with the stand-in's coach unless it is given another. Closed when the test ends. */
export async function testServer({ env, ...options }: Partial<ServerOptions> & { env?: Env } = {}) {
  const lines: string[] = [];
  const settings = readSettings({ PORT: '0', DATA_DIR: tempFolder(), RATE_LIMIT_PER_MINUTE: '9999', ...env });
  const server = await startServer({
    settings,
    preview: true,
    logStream: { write: (line) => lines.push(line) },
    webRoot: tempFolder(),
    ...(options.coach ? { coach: options.coach } : standIn()),
    ...options,
  });
  onTestFinished(server.close);
  return { ...server, lines };
}

/** A coach whose reviews end only when the test says so, or when they are aborted. */
export function heldCoach() {
  const reviews: { finish(): void; fail(error: unknown): void; signal: AbortSignal }[] = [];
  const coach: Coach = {
    ...standIn().coach,
    review: (submission, { signal }) =>
      new Promise((resolve, fail) => {
        signal.addEventListener('abort', () => fail(signal.reason));
        reviews.push({ finish: () => resolve(sampleFeedback(submission)), fail, signal });
      }),
  };
  /** The review that reached the coach in this place, from 0. */
  const arrived = (index: number) =>
    eventually(() => reviews[index] ?? Promise.reject(new Error('The review has not reached the coach.')));
  return { coach, reviews, arrived };
}

/** One of the server's commands in a process of its own, killed when the test ends. */
export function launch(entry: 'main' | 'preview' | 'stand-in/main', env: Env) {
  const child = spawn(process.execPath, ['--import', 'tsx', `backend/src/${entry}.ts`], {
    env: { PORT: '0', RATE_LIMIT_PER_MINUTE: '9999', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code);
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  onTestFinished(() => stop('SIGKILL'));
  const url = () =>
    eventually(() => /is at (http:\S+)/.exec(output)?.[1] ?? Promise.reject(new Error(`Not up: ${output}`)));
  return { url, output: () => output, exited, stop };
}
