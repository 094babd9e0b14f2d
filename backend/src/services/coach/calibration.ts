import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type Engine, ModelSetupError, type Verdict } from '../models/engine';
import { CALIBRATION_CASES, CALIBRATION_REMARKS } from './calibration-cases';
import type { CheckKind } from './checks';
import { splitPassages } from './passages';
import { PROBES, verdictsOf } from './probe';
import { questionFor, readingOf, REMARK_READING } from './prompts';

/** Turns a model's raw log-odds into evidence: `slope × (logOdds − midpoint)`. */
export interface Scale {
  midpoint: number;
  slope: number;
  /** How far apart the model keeps true and false cases, in standard deviations. */
  separation: number;
}

export type Calibration = Record<CheckKind, Scale>;

const SPOKEN_SCALE: Scale = { midpoint: 0, slope: 1, separation: 4 };

/** A chat server's verdicts are words, and are taken as said. */
export const SPOKEN: Calibration = {
  point: SPOKEN_SCALE,
  act: SPOKEN_SCALE,
  topic: SPOKEN_SCALE,
  detail: SPOKEN_SCALE,
  conduct: SPOKEN_SCALE,
  remark: SPOKEN_SCALE,
  context: SPOKEN_SCALE,
};

/** No verdict counts for more than this, so that a few cases cannot make a model infallible. */
const MOST_EVIDENCE = 6;
/** Raise it when the fit changes, so that cached calibrations are made again. */
const FIT_VERSION = 2;
const LEAST_SEPARATION = 0.3;
const INFORMATIVE_SEPARATION = 0.8;
const RELIABLE_SEPARATION = 3.5;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const variance = (values: number[]): number => mean(values.map((value) => (value - mean(values)) ** 2));

const spreadOf = (one: number[], other: number[]): number => (variance(one) + variance(other)) / 2;

/** The likelihood ratio of two normal curves of equal width. A model that cannot tell the cases apart gets slope 0. */
export function fitScale(whenTrue: number[], whenFalse: number[], leastSpread = 1e-4): Scale {
  const gap = Math.max(0, mean(whenTrue) - mean(whenFalse));
  const spread = Math.max(leastSpread, spreadOf(whenTrue, whenFalse));
  return {
    midpoint: (mean(whenTrue) + mean(whenFalse)) / 2,
    slope: gap === 0 ? 0 : Math.min(gap / spread, (2 * MOST_EVIDENCE) / gap),
    separation: gap / Math.sqrt(spread),
  };
}

export const evidenceOf = (verdict: Verdict | null, { midpoint, slope }: Scale): number =>
  verdict ? Math.max(-MOST_EVIDENCE, Math.min(MOST_EVIDENCE, slope * (verdict.logOdds - midpoint))) : 0;

export const isInformative = ({ separation }: Scale): boolean => separation >= INFORMATIVE_SEPARATION;

/** Whether a single verdict can stand alone. A model whose verdicts on points can is also left to paraphrase. */
export const isReliable = ({ separation }: Scale): boolean => separation >= RELIABLE_SEPARATION;

const TRIALS = [
  { reading: REMARK_READING, checks: CALIBRATION_REMARKS },
  ...CALIBRATION_CASES.map(({ prompt, answer, checks }) => ({
    reading: readingOf(prompt, splitPassages(answer)),
    checks,
  })),
].map((trial) => ({ ...trial, questions: trial.checks.map(questionFor) }));

/** Asks checks whose truth is known, to learn where this model's yes ends and its no begins. */
export async function calibrate(engine: Engine, signal: AbortSignal): Promise<Calibration> {
  const results: { kind: CheckKind; isTrue: boolean; logOdds: number }[] = [];
  for (const { reading, checks } of TRIALS) {
    const verdicts = await verdictsOf(engine, reading, checks, signal);
    results.push(...checks.map((check, index) => ({ ...check, logOdds: verdicts[index]?.logOdds ?? 0 })));
  }
  const where = (kind: CheckKind, truth: boolean): number[] =>
    results.filter((result) => result.kind === kind && result.isTrue === truth).map(({ logOdds }) => logOdds);
  // Points have by far the most cases. A kind with a handful can look steadier than that only by luck.
  const noise = Math.max(1e-4, spreadOf(where('point', true), where('point', false)));
  const fit = (kind: CheckKind): Scale => fitScale(where(kind, true), where(kind, false), noise);
  const calibration = {
    point: fit('point'),
    act: fit('act'),
    topic: fit('topic'),
    detail: fit('detail'),
    conduct: fit('conduct'),
    remark: fit('remark'),
    // Only a probe reads these, and it was learnt from far more answers than there are here.
    context: SPOKEN_SCALE,
  };
  if (calibration.point.separation < LEAST_SEPARATION)
    throw new ModelSetupError('This model cannot tell what an answer says from what it leaves out.');
  return calibration;
}

/** Calibrates once for each model and set of prompts and probes, and keeps the result in `directory`. */
export async function cachedCalibration(
  directory: string,
  modelId: string,
  measure: () => Promise<Calibration>,
): Promise<Calibration> {
  const key = createHash('sha256')
    .update(
      JSON.stringify([FIT_VERSION, modelId, TRIALS, Object.values(PROBES).map((probes) => probes?.remark)]),
    )
    .digest('hex')
    .slice(0, 16);
  const file = path.join(directory, `calibration-${key}.json`);
  try {
    return JSON.parse(await readFile(file, 'utf8')) as Calibration;
  } catch {
    const calibration = await measure();
    // A cache that cannot be written costs only time at the next start.
    await mkdir(directory, { recursive: true })
      .then(() => writeFile(file, JSON.stringify(calibration)))
      .catch(() => undefined);
    return calibration;
  }
}
