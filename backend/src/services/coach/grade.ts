import type { GradedCriterion } from '@nursing/shared/review';
import { overallScore } from '@nursing/shared/rubric';
import { type Calibration, evidenceOf } from './calibration';
import type { Submission } from './coach';
import type { Finding } from './judge';
import { type Concern, findConcern } from './safety';
import { type Flaw, type ScreenedAnswer, screenAnswer } from './screening';
import { findSupport, locateQuote } from './support';

export interface GradedPoint {
  criterionId: string;
  text: string;
  /** From 0, absent, to 1, plainly there. */
  credit: number;
  /** The passage that earned it. */
  passage: number | null;
  /** Points of the total that it would add. */
  cost: number;
}

export interface Grade extends Omit<ScreenedAnswer, 'flaw'> {
  score: number;
  criterionScores: GradedCriterion[];
  points: GradedPoint[];
  flaw: Flaw | 'off-topic' | null;
  concern: Concern | null;
}

const UNSAFE_CAP = 3;
const sigmoid = (value: number): number => 1 / (1 + Math.exp(-value));

export function gradeAnswer(submission: Submission, findings: Finding[], calibration: Calibration): Grade {
  const screened = screenAnswer(submission.answer);
  const { passages, flaw } = screened;
  const { rubric } = submission;
  const concern = flaw ? null : findConcern(findings, passages, calibration);
  const found = findings.filter(({ kind }) => kind === 'point');
  const points = found.map(({ criterionId, text, logOdds, quote }): GradedPoint => {
    const support = findSupport(text, passages);
    const credit = flaw ? 0 : sigmoid(evidenceOf(logOdds, calibration.point) + 3 * (support.share - 0.3));
    const weight = rubric.find(({ id }) => id === criterionId)?.weight ?? 0;
    const share = weight / found.filter((other) => other.criterionId === criterionId).length;
    const passage = (quote ? locateQuote(quote, passages) : null) ?? support.passage;
    return { criterionId: criterionId ?? '', text, credit, passage, cost: 100 * share * (1 - credit) };
  });
  const criterionScores = rubric.map(({ id }): GradedCriterion => {
    const own = points.filter(({ criterionId }) => criterionId === id).sort((a, b) => b.credit - a.credit);
    const earned = Math.round((10 * own.reduce((sum, { credit }) => sum + credit, 0)) / own.length);
    const best = own.find(({ credit, passage }) => credit >= 0.5 && passage !== null);
    return {
      criterionId: id,
      score: concern ? Math.min(earned, UNSAFE_CAP) : earned,
      evidence: passages[best?.passage ?? -1] ?? null,
    };
  });
  return { ...screened, score: overallScore(rubric, criterionScores), criterionScores, points, concern };
}
