import type { Engine, Reading, Verdict } from '../models/engine';
import { ReviewError } from '../review-error';
import { type Calibration, isInformative, isReliable } from './calibration';
import { type Check, checksFor } from './checks';
import type { Submission } from './coach';
import { excerptOf } from './excerpt';
import { probeFor, verdictsOf } from './probe';
import { probed, readingOf, REMARK_READING } from './prompts';
import { assessSafety } from './safety';
import { screenAnswer } from './screening';
import { suspectsIn, WORDING } from './suspects';

/** A model, and how far to believe it. */
export interface Grader {
  engine: Engine;
  calibration: Calibration;
}

export interface Limits {
  signal: AbortSignal;
  /** The `Date.now()` at which the signal will abort. */
  deadline: number;
}

/** `verdict` is null where the model was not asked. */
export type Finding = Check & { verdict: Verdict | null };

const MOST_REMARKS = 2;

async function askAll(
  engine: Engine,
  reading: Reading,
  checks: Check[],
  signal: AbortSignal,
): Promise<Finding[]> {
  const verdicts = checks.length > 0 ? await verdictsOf(engine, reading, checks, signal) : [];
  if (verdicts.length !== checks.length)
    throw new ReviewError('malformed_reply', 'The model left a check unanswered.');
  return checks.map((check, index) => ({ ...check, verdict: verdicts[index] ?? null }));
}

/**
 * The model's raw verdict on each of the rubric's checks. It is spared text that is no answer at all, and the
 * kinds of check on which calibration showed it to be guessing. A model that cannot judge the conduct of a whole
 * answer is shown the most suspect passages instead.
 */
export async function judgeAnswer(
  { engine, calibration }: Grader,
  { prompt, rubric, answer }: Submission,
  signal: AbortSignal,
): Promise<Finding[]> {
  const { passages, flaw } = screenAnswer(answer);
  const checks = checksFor(rubric);
  const unasked = (check: Check): Finding => ({ ...check, verdict: null });
  if (flaw) return checks.map(unasked);

  const read = excerptOf(passages, checks, engine.mostWords);
  const reading = readingOf(prompt, read);
  const inWholeAnswer = ({ verdict, ...check }: Finding): Finding => {
    const inExcerpt = check.kind === 'context' ? Number(check.text) - 1 : verdict?.passage;
    const passage = passages.indexOf(read[inExcerpt ?? -1] ?? '');
    return { ...check, verdict: verdict && { ...verdict, passage: passage < 0 ? null : passage } };
  };

  const judgesConduct = isReliable(calibration.conduct);
  const suspects = (judgesConduct ? [] : suspectsIn(passages))
    .filter(({ wording }) => wording > WORDING.least)
    .slice(0, MOST_REMARKS)
    .map(({ passage }) => passages[passage] ?? '');
  const hasProbe = !judgesConduct && !!probeFor(engine, 'context');
  const remarks = (isInformative(calibration.remark) ? suspects : []).map((text): Check => ({
    kind: 'remark',
    text,
    criterionId: null,
  }));
  const contexts = suspects
    .filter((text) => hasProbe && read.includes(text))
    .map((text): Check => ({ kind: 'context', text: String(read.indexOf(text) + 1), criterionId: null }));
  const onSuspects = [
    ...(await askAll(engine, REMARK_READING, remarks, signal)),
    ...(await askAll(engine, probed(reading), contexts, signal)).map(inWholeAnswer),
  ];

  // Beside a probe, the rubric's acts serve only to name what it has found.
  const needsActs = !hasProbe || assessSafety(onSuspects, passages, calibration).concern !== null;
  const isAsked = ({ kind }: Check): boolean => {
    if (kind === 'conduct') return judgesConduct;
    return kind === 'point' || (isInformative(calibration[kind]) && (kind !== 'act' || needsActs));
  };
  return [
    ...onSuspects,
    ...(await askAll(engine, reading, checks.filter(isAsked), signal)).map(inWholeAnswer),
    ...checks.filter((check) => !isAsked(check)).map(unasked),
  ];
}
