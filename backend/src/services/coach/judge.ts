import type { Engine, Verdict } from '../models/engine';
import { ReviewError } from '../review-error';
import { type Calibration, isInformative } from './calibration';
import { type Check, checksFor } from './checks';
import type { Submission } from './coach';
import { questionFor, readingOf } from './prompts';
import { screenAnswer } from './screening';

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

/**
 * The model's raw verdict on each of the rubric's checks. It is spared text that is no answer at all, and the
 * kinds of check on which calibration showed it to be guessing.
 */
export async function judgeAnswer(
  { engine, calibration }: Grader,
  { prompt, rubric, answer }: Submission,
  signal: AbortSignal,
): Promise<Finding[]> {
  const { passages, flaw } = screenAnswer(answer);
  const checks = checksFor(rubric);
  const asked = flaw ? [] : checks.filter(({ kind }) => kind === 'point' || isInformative(calibration[kind]));
  const verdicts = flaw ? [] : await engine.ask(readingOf(prompt, passages), asked.map(questionFor), signal);
  if (verdicts.length !== asked.length)
    throw new ReviewError('malformed_reply', 'The model left a check unanswered.');
  return checks.map((check) => ({ ...check, verdict: verdicts[asked.indexOf(check)] ?? null }));
}
