import { findIdentifiers } from '@nursing/shared/privacy';
import { findBlanks } from '@nursing/shared/text';
import { isReliable } from './calibration';
import type { Submission } from './coach';
import { draftSentences } from './draft';
import { gapsOf, type Grade, isMet } from './grade';
import type { Grader, Limits } from './judge';
import {
  type Addition,
  fit,
  inPlace,
  type Line,
  MOST_WORDS,
  restore,
  sourceOf,
  weave,
  withoutIdentifiers,
} from './lines';
import { asBlank, asksForPlan, asStep } from './phrasing';
import { isRough, proofread } from './proofread';
import { isFiller } from './substance';
import { wordingOf } from './suspects';
import { contentWordsOf } from './words';

const LEAST_ADDITIONS = 2;
const MOST_ADDITIONS = 8;
const DOUBTFUL_WORDING = 1;
const BESIDE_AN_ACT = -0.5;
const POOR_SCORE = 40;
const STRONG_SCORE = 75;
const IN_PLACE_OF_THE_ACT = '[what you would do instead, and who you would tell]';

const pick = (passages: string[], indexes: number[]): string[] =>
  passages.filter((_, index) => indexes.includes(index));
const earns = (passage: number, points: Grade['points']): boolean =>
  points.some((point) => isMet(point) && point.passage === passage);
/** Wording that falls short of a concern can still be unfit to polish. */
const isDoubtful = (text: string): boolean => wordingOf(text) > DOUBTFUL_WORDING;

/** When none of the answer can be reused, the whole rubric makes the outline. */
function additionsFor(prompt: string, grade: Grade, isOutline: boolean): Addition[] {
  const isPlan = asksForPlan(prompt);
  const gaps = gapsOf(grade);
  // What the answer touches on already is added again only where little else is missing.
  const absent = gaps.filter(({ isSaid }) => !isSaid);
  const wanted = isOutline ? grade.points : absent.length >= LEAST_ADDITIONS ? absent : gaps;
  return wanted
    .slice(0, MOST_ADDITIONS)
    .map((point) => ({
      text: (isPlan && !grade.flaw && asStep(point.text)) || asBlank(point.text, isPlan),
      order: grade.points.indexOf(point),
    }))
    .sort((a, b) => a.order - b.order);
}

/** A reliable model's version, less whatever the user did not say. */
async function restructure(
  grader: Grader,
  prompt: string,
  { passages, concern, points }: Grade,
  safe: number[],
  additions: Addition[],
  limits: Limits,
): Promise<Line[]> {
  const unsafe = [...passages.keys()].filter((index) => !safe.includes(index));
  const texts = additions.map(({ text }) => text);
  const brief = {
    steps: texts.filter((text) => findBlanks(text).length === 0),
    blanks: texts.filter((text) => findBlanks(text).length > 0),
    leaveOut: pick(passages, unsafe),
    mostWords: MOST_WORDS,
  };
  const sources = { passages: pick(passages, safe), steps: brief.steps, prompt };
  const draft = (await draftSentences(grader, passages, sources, brief, limits))
    .map((text) => ({ text, passage: sourceOf(text, passages) }))
    .filter(({ text, passage }) => !concern || !(unsafe.includes(passage ?? -1) || isDoubtful(text)));
  const isWhole = draft.length * 2 >= Math.min(safe.length, 6);
  return restore(draft, isWhole ? safe.filter((index) => earns(index, points)) : safe, passages);
}

/** The user's own passages. A small model is slow to write, so it proofreads only those that need it. */
async function edit(grader: Grader, passages: string[], kept: number[], limits: Limits): Promise<Line[]> {
  const rough = kept.filter((index) => isRough(passages[index] ?? ''));
  const sentences = rough.length > 0 ? await proofread(grader, pick(passages, rough), limits) : [];
  // Proofreading keeps the order of words, so a sentence is placed by how far through the passages it lies.
  const owners = rough.flatMap((index) => contentWordsOf(passages[index] ?? '').map(() => index));
  let wordsBefore = 0;
  const lines = sentences.map((text): Line => {
    const count = contentWordsOf(text).length;
    const passage = owners[Math.min(owners.length - 1, wordsBefore + Math.floor(count / 2))] ?? null;
    wordsBefore += count;
    return { text, passage };
  });
  return kept
    .filter((index) => !rough.includes(index))
    .reduce((placed, index) => inPlace(placed, index, passages), lines);
}

/** The passages worth saying to a panel. A reliable model cuts filler by itself. */
function worthKeeping(
  prompt: string,
  { passages, concern, isInDoubt, flaw, points, score }: Grade,
  cutsFiller: boolean,
): number[] {
  if (flaw || concern?.isPlaced === false) return [];
  // In a poor plan that may hide an unsafe act, only what the rubric asks for is known to be fit to say.
  const mayHideAnAct = isInDoubt && score <= POOR_SCORE && asksForPlan(prompt);
  const isWeak = (text: string, index: number): boolean =>
    isDoubtful(text) ||
    ((mayHideAnAct || isFiller(text)) && !points.some(({ passage }) => passage === index));
  // A check points at one act, and an answer that has one may have more.
  const isUnsafe = (text: string, index: number): boolean =>
    !!concern && (concern.passages.includes(index) || wordingOf(text) > BESIDE_AN_ACT);
  return passages.flatMap((text, index) =>
    isUnsafe(text, index) || (cutsFiller && score < STRONG_SCORE && isWeak(text, index)) ? [] : index,
  );
}

/** The answer at its best, plus a step or a blank for what the rubric misses. */
export async function rewriteAnswer(
  grader: Grader,
  { prompt }: Submission,
  grade: Grade,
  limits: Limits,
): Promise<string> {
  const { passages, concern, points } = grade;
  const isFree = isReliable(grader.calibration.point);
  const kept = worthKeeping(prompt, grade, !isFree);
  const additions = additionsFor(prompt, grade, kept.length === 0);
  const lines =
    isFree && kept.length > 0
      ? await restructure(grader, prompt, grade, kept, additions, limits)
      : await edit(grader, passages, kept, limits);
  if (concern?.isPlaced) lines.push({ text: IN_PLACE_OF_THE_ACT, passage: null });
  const unique = weave(lines, additions, grade).filter(
    (line, index, all) => all.findIndex(({ text }) => text === line.text) === index,
  );
  const rewrite = fit(
    withoutIdentifiers(unique),
    kept.filter((index) => earns(index, points)),
  );
  return rewrite && findIdentifiers(rewrite).length === 0
    ? rewrite
    : '[your answer, in a few short sentences]';
}
