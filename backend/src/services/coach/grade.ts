import type { GradedCriterion } from '@nursing/shared/review';
import { overallScore } from '@nursing/shared/rubric';
import { type Calibration, evidenceOf, isReliable, trustIn } from './calibration';
import type { CheckKind } from './checks';
import type { Submission } from './coach';
import type { Finding } from './judge';
import { type Concern, findConcern } from './safety';
import { type Flaw, type ScreenedAnswer, screenAnswer } from './screening';
import { isBuzzwords, substanceOf } from './substance';
import { findSupport, locateQuote } from './support';

export interface GradedPoint {
  criterionId: string;
  text: string;
  /** From 0, absent, to 1, plainly there. */
  credit: number;
  /** The passage that bears on it. */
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

/** Criterion scores are capped, not the total, so that the total still follows from them. */
const CAPS = { unsafe: 3, unsafeCriterion: 1, flawed: 1 };
const MET = 0.6;
/** Half of it is enough when the answer has no more than a stray word in common with the rubric. */
const OFF_TOPIC_EVIDENCE = -3;
const STRAY_SHARE = 0.15;
/** A passage is cited for a point only when it has this share of the point's words, or the model quoted it. */
const CITABLE_SHARE = 0.25;

/** Log-odds that each sign adds to a point when the model's own verdict on it cannot be relied on. */
const WEIGHTS = { bias: -3.2, words: 4, allWords: 1.5, standsOut: 0.5, detail: 0.25, substance: 5.3 };
/** Substance counts for nothing at this mean verdict, and in full from this one: it must be about the rubric. */
const RELEVANCE = { none: -2, full: -0.5 };
/** A reliable model's verdict decides; the other signs together may only lean on it this far. */
const MOST_LEAN = 1;

const sigmoid = (value: number): number => 1 / (1 + Math.exp(-value));
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const clamp = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

export const isMet = ({ credit }: GradedPoint): boolean => credit >= MET;

/** The points that the answer lacks, costliest first. */
export const gapsOf = ({ points }: Grade): GradedPoint[] =>
  points.filter((point) => !isMet(point)).sort((a, b) => b.cost - a.cost);

function creditPoints(
  findings: Finding[],
  passages: string[],
  calibration: Calibration,
): Omit<GradedPoint, 'cost'>[] {
  const signs = findings
    .filter(({ kind }) => kind === 'point')
    .map(({ criterionId, text, verdict }) => ({
      criterionId: criterionId ?? '',
      text,
      evidence: evidenceOf(verdict, calibration.point),
      quote: verdict?.quote ?? null,
      support: findSupport(text, passages),
    }));
  // A small model's single verdicts are noisy, but what it makes of the answer as a whole is less so.
  const typical = mean(signs.map(({ evidence }) => evidence));
  const relevance = Math.max(0, Math.min(1, (typical - RELEVANCE.none) / (RELEVANCE.full - RELEVANCE.none)));
  const overall =
    WEIGHTS.bias +
    WEIGHTS.allWords * mean(signs.map(({ support }) => support.share)) +
    WEIGHTS.detail * evidenceOn('detail', findings, calibration) +
    WEIGHTS.substance * relevance * substanceOf(passages);
  const trust = trustIn(calibration);

  return signs.map(({ criterionId, text, evidence, quote, support }) => {
    const quoted = quote === null ? null : locateQuote(quote, passages);
    const lean = overall + WEIGHTS.words * support.share;
    // A yes that rests on words that the answer does not have is no yes.
    const verdict = quote !== null && quoted === null ? Math.min(0, evidence) : evidence;
    return {
      criterionId,
      text,
      credit: sigmoid(
        trust * (verdict + clamp(lean, MOST_LEAN)) +
          (1 - trust) * (lean + WEIGHTS.standsOut * (verdict - typical)),
      ),
      passage: quoted ?? (support.share >= CITABLE_SHARE ? support.passage : null),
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
    ({ kind, text }) => kind !== 'point' || findSupport(text, passages).share < STRAY_SHARE,
  );
  if (evidenceOn('topic', findings, calibration) <= OFF_TOPIC_EVIDENCE / (sharesNoWords ? 2 : 1))
    return 'off-topic';
  return !isReliable(calibration) && isBuzzwords(passages) ? 'word-list' : null;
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
  const concern = screened.flaw ? null : findConcern(findings, passages, calibration);
  const credited = creditPoints(findings, passages, calibration);

  const points = rubric.flatMap(({ id, weight }) => {
    const own = credited.filter(({ criterionId }) => criterionId === id);
    return own.map((point): GradedPoint => {
      const isVoid = screened.flaw || concern?.passages.includes(point.passage ?? -1);
      const credit = isVoid ? 0 : Math.min(point.credit, flaw ? CAPS.flawed / 10 : 1);
      return {
        ...point,
        credit,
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
    points,
    criterionScores,
    score: overallScore(rubric, criterionScores),
  };
}
