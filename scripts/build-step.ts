import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export interface Step {
  /** Files and folders. */
  inputs: string[];
  /** Whatever else changes the output. */
  settings?: unknown;
  output: string;
  /** The file that remembers the last build. */
  stamp: string;
}

const IGNORED = /^(?:node_modules|\.expo|test)$|\.test\./;

function filesIn(place: string): string[] {
  if (!existsSync(place)) return [];
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .filter((name) => !IGNORED.test(name))
    .sort()
    .flatMap((name) => filesIn(path.join(place, name)));
}

function fingerprint(places: string[]): string {
  const hash = createHash('sha256');
  for (const file of places.flatMap(filesIn)) hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds unless the inputs and the output are as the last build left them. */
export async function buildIfChanged(step: Step, build: () => unknown): Promise<void> {
  const inputs = fingerprint(step.inputs);
  const state = (): string => JSON.stringify([inputs, step.settings, fingerprint([step.output])]);
  if (existsSync(step.stamp) && readFileSync(step.stamp, 'utf8') === state()) return;
  await build();
  mkdirSync(path.dirname(step.stamp), { recursive: true });
  writeFileSync(step.stamp, state());
}
