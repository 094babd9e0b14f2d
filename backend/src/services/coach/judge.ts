import type { Engine, Verdict } from '../models/engine';
import { ReviewError } from '../review-error';
import type { Calibration } from './calibration';
import { type Check, checksFor, questionFor, readingOf } from './checks';
import type { Submission } from './coach';
import { screenAnswer } from './screening';

/** A model, and how far to believe it. */
export interface Grader {
  engine: Engine;
  calibration: Calibration;
}

export type Finding = Check & Verdict;

/** The model's raw verdict on each of the rubric's checks. Text that is no answer at all is not put to it. */
export async function judgeAnswer(
  engine: Engine,
  { prompt, rubric, answer }: Submission,
  signal: AbortSignal,
): Promise<Finding[]> {
  const { passages, flaw } = screenAnswer(answer);
  const checks = checksFor(rubric);
  if (flaw) return checks.map((check) => ({ ...check, logOdds: 0, quote: null }));
  const verdicts = await engine.ask(readingOf(prompt, passages), checks.map(questionFor), signal);
  return checks.map((check, index) => {
    const verdict = verdicts[index];
    if (!verdict) throw new ReviewError('malformed_reply', 'The model left a check unanswered.');
    return { ...check, ...verdict };
  });
}
