import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Engine } from '../backend/src/services/models/engine';

const DIRECTORY = path.join(import.meta.dirname, '../.cache/eval');

export interface Recording {
  engine: Engine;
  /** Time that replayed calls took when they were made. */
  replayedMs: number;
  /** What the model wrote, before code touched it. */
  written: string[];
}

/**
 * Keeps each model call with its duration, keyed on `name` and the call's whole text. A run therefore resumes,
 * and a change to scoring rules is measured again without the model.
 */
export function record(engine: Engine, name: string): Recording {
  async function replay<Result>(call: unknown, make: () => Promise<Result>): Promise<Result> {
    const file = path.join(
      DIRECTORY,
      `${createHash('sha256')
        .update(JSON.stringify([name, call]))
        .digest('hex')}.json`,
    );
    if (existsSync(file)) {
      const { result, ms } = JSON.parse(readFileSync(file, 'utf8')) as { result: Result; ms: number };
      recording.replayedMs += ms;
      return result;
    }
    const started = performance.now();
    const result = await make();
    mkdirSync(DIRECTORY, { recursive: true });
    writeFileSync(file, JSON.stringify({ result, ms: performance.now() - started }));
    return result;
  }

  const recording: Recording = {
    replayedMs: 0,
    written: [],
    engine: {
      ...engine,
      ask: (reading, questions, signal) =>
        replay([reading, questions], () => engine.ask(reading, questions, signal)),
      async write(reading, task, signal) {
        const text = await replay([reading, task], () => engine.write(reading, task, signal));
        recording.written.push(text);
        return text;
      },
    },
  };
  return recording;
}
