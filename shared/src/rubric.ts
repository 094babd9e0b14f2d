import type { Criterion, Question, Track } from './bank';

/** A criterion's description, taken apart. */
export interface Anchors {
  /** The points that earn a 10. */
  ten: string[];
  zero: string | null;
  /** Acts that fail a candidate outright. */
  fails: string[];
}

export interface CriterionScore {
  criterionId: string;
  score: number;
}

export const VERDICTS = ['made', 'partly', 'missing'] as const;
export type Verdict = (typeof VERDICTS)[number];

const CREDIT: Record<Verdict, number> = { made: 1, partly: 0.5, missing: 0 };

/** A criterion's score from 0 to 10, in which each of its points counts alike. */
export function scoreVerdicts(verdicts: readonly Verdict[]): number {
  const credit = verdicts.reduce((sum, verdict) => sum + CREDIT[verdict], 0);
  return Math.round((10 * credit) / Math.max(1, verdicts.length));
}

export function describeAnchors({ ten, zero, fails }: Anchors): string {
  return [
    `10: ${ten.join('; ')}.`,
    zero && `0: ${zero}.`,
    fails.length > 0 && `Fails outright: ${fails.join('; ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const ANCHORED = /^(?:10: )?(.*?)(?:\. 0: (.*?))?(?:\. Fails outright: (.*?))?\.?$/s;

/** The inverse of `describeAnchors`. A description in any other form is read as the points that earn a 10. */
export function readAnchors(description: string): Anchors {
  const [, ten = '', zero, fails = ''] = ANCHORED.exec(description.trim()) ?? [];
  const points = (list: string): string[] => list.split(/;\s*/).filter(Boolean);
  return { ten: points(ten), zero: zero ?? null, fails: points(fails) };
}

/** The rubric as it is sent for grading: the same ids and weights, in the track's wording. */
export function rubricFor(question: Pick<Question, 'rubric'>, track: Track): Criterion[] {
  return question.rubric.map(({ id, label, description, weight, trackDescriptions }) => ({
    id,
    label,
    description: trackDescriptions?.[track] ?? description,
    weight,
  }));
}

/** The track's points as plain questions, in the order of `rubricFor`. */
export function asksFor(
  question: Pick<Question, 'rubric'>,
  track: Track,
): { id: string; label: string; asks: string[] }[] {
  return question.rubric.map(({ id, label, asks, trackAsks }) => ({
    id,
    label,
    asks: trackAsks?.[track] ?? asks,
  }));
}

export function weightsSumToOne(rubric: readonly { weight: number }[]): boolean {
  // Three thirds written as 0.333 still sum to 1.
  return Math.abs(rubric.reduce((sum, { weight }) => sum + weight, 0) - 1) < 0.002;
}

/** round(Σ score / 10 × weight × 100). Throws if a criterion has no score. */
export function overallScore(rubric: readonly Criterion[], scores: readonly CriterionScore[]): number {
  const total = rubric.reduce((sum, { id, weight }) => {
    const entry = scores.find(({ criterionId }) => criterionId === id);
    if (!entry) throw new Error('A criterion has no score.');
    return sum + entry.score * weight * 10;
  }, 0);
  // Float error must not turn an exact half into 72.49999.
  return Math.round(Number(total.toFixed(6)));
}
