import type { Attempt } from './records';
import { overallScore } from './rubric';

export function newAttempt(
  id: string,
  question: Pick<Attempt, 'id' | 'prompt' | 'rubric'>,
  source: Attempt['source'],
  now: Date,
): Attempt {
  return {
    id,
    questionId: question.id,
    prompt: question.prompt,
    rubric: question.rubric,
    text: '',
    status: 'draft',
    failure: null,
    score: null,
    criterionScores: [],
    worked: [],
    improve: [],
    rewrite: null,
    rewriteOf: null,
    safetyConcern: null,
    selfRating: null,
    flagged: false,
    source,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

/**
 * An attempt after an edit. A failed one whose text is unchanged stays as it was, so that Retry repeats the very
 * request that the server may have counted. A self-rated one keeps its rating, with the rubric that was ticked.
 */
export function withText(
  attempt: Attempt,
  text: string,
  current: Pick<Attempt, 'prompt' | 'rubric'>,
  now: Date,
): Attempt {
  if (attempt.text === text && (attempt.status === 'failed' || attempt.selfRating)) return attempt;
  const { prompt, rubric } = attempt.selfRating ? attempt : current;
  return { ...attempt, text, prompt, rubric, status: 'draft', failure: null, updatedAt: now.toISOString() };
}

/** A draft that is still being written: neither sent nor rated. */
export function isUnfinished({ status, selfRating }: Attempt): boolean {
  return status === 'draft' && selfRating === null;
}

/** With the coach or graded, so its text can no longer change or be sent again. */
export function isSent({ status }: Attempt): boolean {
  return status === 'submitted' || status === 'graded';
}

/** Her own score out of 100. If the rubric has since gained a criterion, those that she rated count alike. */
export function selfScore({ rubric, selfRating }: Attempt): number | null {
  if (!selfRating?.length) return null;
  const isWhole = rubric.every(({ id }) => selfRating.some(({ criterionId }) => criterionId === id));
  if (isWhole) return overallScore(rubric, selfRating);
  return Math.round((10 * selfRating.reduce((sum, { score }) => sum + score, 0)) / selfRating.length);
}

/** Scores can be compared only where the same points were asked for, at the same weights. */
export function shareRubric(a: Attempt, b: Attempt): boolean {
  const demands = ({ rubric }: Attempt): string =>
    JSON.stringify(rubric.map(({ description, weight }) => [description, weight]));
  return demands(a) === demands(b);
}

export function newestFirst(a: { updatedAt: string }, b: { updatedAt: string }): number {
  return a.updatedAt < b.updatedAt ? 1 : a.updatedAt > b.updatedAt ? -1 : 0;
}

/** The graded attempt at the same question that came just before this one. */
export function previousGraded(attempts: readonly Attempt[], attempt: Attempt): Attempt | undefined {
  return attempts
    .filter(
      ({ questionId, status, updatedAt }) =>
        questionId === attempt.questionId && status === 'graded' && updatedAt < attempt.updatedAt,
    )
    .sort(newestFirst)[0];
}

/** The best AI score for each question that has one. */
export function bestScores(attempts: readonly Attempt[]): Map<string, number> {
  const best = new Map<string, number>();
  for (const { questionId, status, score } of attempts) {
    if (status === 'graded' && score !== null)
      best.set(questionId, Math.max(score, best.get(questionId) ?? 0));
  }
  return best;
}
