import { createHash } from 'node:crypto';
import type { Engine, Reading, Verdict } from '../models/engine';
import type { Check, CheckKind } from './checks';
import LEARNT from './probes.json';
import { questionFor, readingOf, REMARK_READING } from './prompts';

/** A small model knows more about misconduct than its yes or no shows. A probe weighs many of its logits instead. */
export interface Probe {
  bias: number;
  weights: number[];
}

/** By family of model. They hold only for the `prompts` on which they were learnt. */
export const PROBES: Record<string, ({ prompts: string } & Partial<Record<CheckKind, Probe>>) | undefined> =
  LEARNT;

export function promptsKey(): string {
  const prompts = [REMARK_READING, readingOf('', []), questionFor({ kind: 'context', text: '' })];
  return createHash('sha256').update(JSON.stringify(prompts)).digest('hex').slice(0, 16);
}

export const probeFor = ({ family = '' }: Engine, kind: CheckKind): Probe | undefined =>
  PROBES[family]?.[kind];

export const applyProbe = ({ bias, weights }: Probe, logits: number[]): number =>
  logits.reduce((sum, logit, index) => sum + logit * (weights[index] ?? 0), bias);

/** The engine's verdicts, read through a probe wherever its model has one. */
export async function verdictsOf(
  engine: Engine,
  reading: Reading,
  checks: readonly Pick<Check, 'kind' | 'text'>[],
  signal: AbortSignal,
): Promise<Verdict[]> {
  const probes = checks.map(({ kind }) => probeFor(engine, kind));
  const verdicts = await engine.ask(reading, checks.map(questionFor), signal);
  return verdicts.map(({ logOdds, passage, logits }, index) => {
    const probe = probes[index];
    return { passage, logOdds: probe && logits ? applyProbe(probe, logits) : logOdds };
  });
}
