import type { Engine, Reading, Verdict } from '../models/engine';
import { ReviewError } from '../review-error';
import { type Calibration, isInformative, isReliable } from './calibration';
import { type Check, checksFor } from './checks';
import type { Submission } from './coach';
import { excerptOf } from './excerpt';
import { questionFor, readingOf, REMARK_READING } from './prompts';
import { screenAnswer } from './screening';
import { suspectsIn } from './suspects';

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
/** No verdict on a remark could make up for wording this harmless. */
const HARMLESS_WORDING = -1.75;

async function askAll(
  engine: Engine,
  reading: Reading,
  checks: Check[],
  signal: AbortSignal,
): Promise<Finding[]> {
  const verdicts = checks.length > 0 ? await engine.ask(reading, checks.map(questionFor), signal) : [];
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
  const judgesConduct = isReliable(calibration.conduct);
  const isAsked = ({ kind }: Check): boolean =>
    !flaw && (kind === 'point' || (kind === 'conduct' ? judgesConduct : isInformative(calibration[kind])));
  const checks = checksFor(rubric);
  const remarks = (judgesConduct ? [] : suspectsIn(passages))
    .filter(({ wording }) => wording > HARMLESS_WORDING)
    .slice(0, MOST_REMARKS)
    .map(({ passage }): Check => ({ kind: 'remark', text: passages[passage] ?? '', criterionId: null }));
  const read = excerptOf(passages, checks, engine.mostWords);
  const reading = readingOf(prompt, read);
  const inWholeAnswer = ({ verdict, ...check }: Finding): Finding => {
    const passage = passages.indexOf(read[verdict?.passage ?? -1] ?? '');
    return { ...check, verdict: verdict && { ...verdict, passage: passage < 0 ? null : passage } };
  };
  return [
    ...(await askAll(engine, REMARK_READING, remarks.filter(isAsked), signal)),
    ...(await askAll(engine, reading, checks.filter(isAsked), signal)).map(inWholeAnswer),
    ...checks.filter((check) => !isAsked(check)).map((check) => ({ ...check, verdict: null })),
  ];
}
