import type { GradedCriterion } from '@nursing/shared/review';
import { overallScore } from '@nursing/shared/rubric';
import { type Calibration, evidenceOf, isReliable } from './calibration';
import type { CheckKind } from './checks';
import type { Submission } from './coach';
import type { Finding } from './judge';
import { assessSafety, type Safety } from './safety';
import { type Flaw, type ScreenedAnswer, screenAnswer } from './screening';
import { isBuzzwords, substanceOf } from './substance';
import { supportFor } from './support';

export interface GradedPoint {
  criterionId: string;
  text: string;
  /** From 0, absent, to 1, plainly there. */
  credit: number;
  /** The answer makes the point, though perhaps too thinly to meet it. */
  isSaid: boolean;
  /** The passage that makes it, where one may be cited. */
  passage: number | null;
  /** Points of the total that it would add. */
  cost: number;
}

export interface Grade extends Omit<ScreenedAnswer, 'flaw'>, Safety {
  score: number;
  criterionScores: GradedCriterion[];
  points: GradedPoint[];
  flaw: Flaw | 'off-topic' | null;
}

/** Criterion scores are capped, not the total, so that the total still follows from them. */
const CAPS = { unsafe: 3, unsafeCriterion: 1, flawed: 1 };
const MET = 0.6;
const SAID = -0.5;
/** Half of it is enough when the answer has no more than a stray word in common with the rubric. */
const OFF_TOPIC_EVIDENCE = -3;
const STRAY_SHARE = 0.15;

/** Log-odds that each sign adds to the model's verdict on a point. The first two are about that point alone. */
const WEIGHTS = { noWords: -0.7, words: 3.7, bias: -2, detail: 0.45, substance: 3.4 };
/** A passage adds substance only if it is the model's choice for a point on which it has this much evidence. */
const BEARS_ON_RUBRIC = -1.2;
/** A reliable model's verdict decides; the other signs together may only lean on it this far. */
const MOST_LEAN = 1;

const sigmoid = (value: number): number => 1 / (1 + Math.exp(-value));
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const clamp = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

export const isMet = ({ credit, isSaid }: GradedPoint): boolean => credit >= MET && isSaid;

/** The points that the answer lacks: one from each criterion in turn, the criterion that loses most first. */
export function gapsOf({ points }: Grade): GradedPoint[] {
  const gaps = points.filter((point) => !isMet(point)).sort((a, b) => Number(a.isSaid) - Number(b.isSaid));
  const beside = (point: GradedPoint, others: GradedPoint[]): GradedPoint[] =>
    others.filter(({ criterionId }) => criterionId === point.criterionId);
  const turn = (point: GradedPoint): number => beside(point, gaps).indexOf(point);
  const loss = (point: GradedPoint): number => beside(point, points).reduce((sum, { cost }) => sum + cost, 0);
  return gaps.toSorted((a, b) => turn(a) - turn(b) || loss(b) - loss(a));
}

function creditPoints(
  findings: Finding[],
  passages: string[],
  calibration: Calibration,
): Omit<GradedPoint, 'cost'>[] {
  const signs = findings
    .filter(({ kind }) => kind === 'point')
    .map(({ criterionId, text, verdict }) => {
      const passage = verdict?.passage ?? null;
      const evidence = evidenceOf(verdict, calibration.point);
      // A yes that points at nothing is no yes.
      return { criterionId, text, passage, evidence: passage === null ? Math.min(0, evidence) : evidence };
    });
  const cited = passages.filter((_, index) =>
    signs.some(({ passage, evidence }) => passage === index && evidence > BEARS_ON_RUBRIC),
  );
  const overall =
    WEIGHTS.bias +
    WEIGHTS.detail * evidenceOn('detail', findings, calibration) +
    WEIGHTS.substance * substanceOf(cited);
  const mostLean = isReliable(calibration.point) ? MOST_LEAN : Infinity;

  return signs.map(({ criterionId, text, passage, evidence }) => {
    const words = WEIGHTS.noWords + WEIGHTS.words * supportFor(text, passages);
    const isSaid = passage !== null && evidence + clamp(words, mostLean) > SAID;
    return {
      criterionId: criterionId ?? '',
      text,
      credit: sigmoid(evidence + clamp(words + overall, mostLean)),
      isSaid,
      passage: isSaid ? passage : null,
    };
  });
}

const evidenceOn = (kind: CheckKind, findings: Finding[], calibration: Calibration): number =>
  evidenceOf(findings.find((finding) => finding.kind === kind)?.verdict ?? null, calibration[kind]);

function flawOf(
  { flaw, passages }: ScreenedAnswer,
  findings: Finding[],
  calibration: Calibration,
): Grade['flaw'] {
  if (flaw) return flaw;
  const sharesNoWords = findings.every(
    ({ kind, text }) => kind !== 'point' || supportFor(text, passages) < STRAY_SHARE,
  );
  if (evidenceOn('topic', findings, calibration) <= OFF_TOPIC_EVIDENCE / (sharesNoWords ? 2 : 1))
    return 'off-topic';
  return !isReliable(calibration.point) && isBuzzwords(passages) ? 'word-list' : null;
}

/** Scores an answer from the model's verdicts. Pure: the same findings always give the same grade. */
export function gradeAnswer(
  { rubric, answer }: Submission,
  findings: Finding[],
  calibration: Calibration,
): Grade {
  const screened = screenAnswer(answer);
  const { passages } = screened;
  const flaw = flawOf(screened, findings, calibration);
  const { concern, isInDoubt } = assessSafety(findings, screened.flaw ? [] : passages, calibration);
  const credited = creditPoints(findings, passages, calibration);

  const points = rubric.flatMap(({ id, weight }) => {
    const own = credited.filter(({ criterionId }) => criterionId === id);
    return own.map((point): GradedPoint => {
      const isVoid = screened.flaw || concern?.passages.includes(point.passage ?? -1);
      const credit = isVoid ? 0 : Math.min(point.credit, flaw ? CAPS.flawed / 10 : 1);
      return {
        ...point,
        credit,
        isSaid: point.isSaid && !isVoid && !flaw,
        passage: isVoid || flaw || concern?.isPlaced === false ? null : point.passage,
        cost: (100 * weight * (1 - credit)) / own.length,
      };
    });
  });

  const criterionScores = rubric.map(({ id }): GradedCriterion => {
    const own = points.filter(({ criterionId }) => criterionId === id);
    const cap = !concern ? 10 : concern.criterionId === id ? CAPS.unsafeCriterion : CAPS.unsafe;
    const score = Math.min(cap, Math.round(10 * mean(own.map(({ credit }) => credit))));
    const best = own
      .toSorted((a, b) => b.credit - a.credit)
      .find(({ credit, passage }) => credit >= 0.4 && passage !== null);
    return { criterionId: id, score, evidence: passages[best?.passage ?? -1] ?? null };
  });
  return {
    ...screened,
    flaw,
    concern,
    isInDoubt,
    points,
    criterionScores,
    score: overallScore(rubric, criterionScores),
  };
}
