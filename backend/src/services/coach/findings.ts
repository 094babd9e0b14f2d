import type { Criterion } from '@nursing/shared/bank';
import type { Feedback, GradedPoint } from '@nursing/shared/review';
import { overallScore, readAnchors, scoreVerdicts } from '@nursing/shared/rubric';

/** What a model makes of an answer: everything but the arithmetic. */
export interface Findings extends Pick<Feedback, 'worked' | 'improve' | 'rewrite' | 'safetyConcern'> {
  /** One for each of `pointsOf` the rubric, in order. */
  points: Pick<GradedPoint, 'verdict' | 'evidence'>[];
}

export interface Point {
  text: string;
  criterion: Criterion;
  /** Its share of the whole score. */
  weight: number;
}

/** The most that a criterion scores in an answer with a safety concern. */
const UNSAFE_CAP = 3;

export function pointsOf(rubric: readonly Criterion[]): Point[] {
  return rubric.flatMap((criterion) => {
    const { ten } = readAnchors(criterion.description);
    const texts = ten.length > 0 ? ten : [criterion.label];
    return texts.map((text) => ({ text, criterion, weight: criterion.weight / texts.length }));
  });
}

export function scoresOf(
  rubric: readonly Criterion[],
  { points: found, safetyConcern }: Pick<Findings, 'points' | 'safetyConcern'>,
): Pick<Feedback, 'score' | 'criterionScores'> {
  const asked = pointsOf(rubric);
  if (found.length !== asked.length) throw new Error('A point has no verdict.');
  const criterionScores = rubric.map((criterion) => {
    const points = found.flatMap(({ verdict, evidence }, index) => {
      const point = asked[index];
      return point?.criterion === criterion ? [{ text: point.text, verdict, evidence }] : [];
    });
    const score = scoreVerdicts(points.map(({ verdict }) => verdict));
    const best = points.find(({ verdict }) => verdict === 'made') ?? points.find(({ evidence }) => evidence);
    return {
      criterionId: criterion.id,
      score: safetyConcern ? Math.min(score, UNSAFE_CAP) : score,
      evidence: best?.evidence ?? null,
      points,
    };
  });
  return { score: overallScore(rubric, criterionScores), criterionScores };
}

export function feedbackOf(rubric: readonly Criterion[], findings: Findings): Feedback {
  const { worked, improve, rewrite, safetyConcern } = findings;
  return { ...scoresOf(rubric, findings), worked, improve, rewrite, safetyConcern };
}
