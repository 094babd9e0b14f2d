import { findIdentifiers } from '@nursing/shared/privacy';
import { LIMITS } from '@nursing/shared/review';
import { countCharacters, countWords, findBlanks } from '@nursing/shared/text';
import { isReliable } from './calibration';
import type { Submission } from './coach';
import { draftSentences } from './draft';
import { gapsOf, type Grade, isMet } from './grade';
import { withoutBlanks } from './grounding';
import type { Grader, Limits } from './judge';
import { asBlank, asksForPlan, asStep, tidy } from './phrasing';
import { findRedFlags } from './red-flags';
import { contentWordsOf, shareIn } from './words';

/** Ninety seconds of speech. */
export const MOST_WORDS = 210;
const MOST_ADDITIONS = 4;
const MOST_OUTLINED = 8;
const ALREADY_SAID = 0.7;
/** A passage is in the rewrite when the rewrite has this share of its words. */
const COVERED = 0.5;
const IN_PLACE_OF_THE_ACT = '[what you would do instead, and who you would tell]';

interface Line {
  text: string;
  /** The passage that it comes from; null for one that the rubric adds. */
  passage: number | null;
}

/** A step or blank, with the place in the rubric of the point that it supplies. */
interface Addition {
  text: string;
  order: number;
}

/** When none of the answer can be reused, the whole rubric makes the outline. */
function additionsFor(prompt: string, grade: Grade, isOutline: boolean): Addition[] {
  const isPlan = asksForPlan(prompt);
  return (isOutline ? grade.points.slice(0, MOST_OUTLINED) : gapsOf(grade).slice(0, MOST_ADDITIONS))
    .map((point) => ({
      text: (isPlan && !grade.flaw && asStep(point.text)) || asBlank(point.text, isPlan),
      order: grade.points.indexOf(point),
    }))
    .sort((a, b) => a.order - b.order);
}

function sourceOf(sentence: string, passages: string[]): number | null {
  const words = contentWordsOf(withoutBlanks(sentence));
  const shares = passages.map((passage) => shareIn(words, contentWordsOf(passage)));
  const best = Math.max(...shares);
  return best >= 0.5 ? shares.indexOf(best) : null;
}

/** Puts back, in the user's words, each needed passage that the draft lost or that the grounding check took out. */
function restore(draft: Line[], needed: number[], passages: string[]): Line[] {
  return needed.reduce((lines, passage) => {
    const text = passages[passage] ?? '';
    const words = contentWordsOf(text);
    if (
      words.length < 2 ||
      shareIn(words, contentWordsOf(lines.map((line) => line.text).join(' '))) >= COVERED
    )
      return lines;
    const others = lines.filter((line) => line.passage !== passage);
    const next = others.findIndex((line) => line.passage !== null && line.passage > passage);
    return others.toSpliced(next < 0 ? others.length : next, 0, { text: tidy(text), passage });
  }, draft);
}

/** A step goes before the first line that earns a later point, and a first step before the rest of the plan. */
function placeOf({ text, order }: Addition, lines: Line[], points: Grade['points']): number {
  const isFirstStep = points[order]?.criterionId === points[0]?.criterionId;
  const comesLater = ({ passage, text: line }: Line): boolean =>
    (isFirstStep && /\bI(?:'d| would)\b/.test(line)) ||
    points.findIndex((point) => isMet(point) && point.passage === passage) > order;
  const next = lines.findIndex((line, index) => index > 0 && line.passage !== null && comesLater(line));
  return next < 0 || findBlanks(text).length > 0 ? lines.length : next;
}

/** Adds the steps and blanks that the model has not already worked in. */
function weave(lines: Line[], additions: Addition[], { points }: Grade): Line[] {
  const texts = lines.map(({ text }) => text);
  return additions
    .filter(({ text }) => {
      const said = findBlanks(text).length > 0 ? texts.flatMap(findBlanks) : texts;
      return !said.some((line) => shareIn(contentWordsOf(text), contentWordsOf(line)) >= ALREADY_SAID);
    })
    .reduce(
      (woven, addition) =>
        woven.toSpliced(placeOf(addition, woven, points), 0, { text: addition.text, passage: null }),
      lines,
    );
}

/** Drops lines, those that earn nothing first and the opening last, until the whole can be spoken and sent. */
function fit(lines: Line[], earning: number[]): string {
  const text = lines.map((line) => line.text).join(' ');
  if (countWords(text) <= MOST_WORDS && countCharacters(text) <= LIMITS.answerCharacters) return text;
  const spare = lines.findLastIndex(
    ({ passage }, index) => index > 0 && passage !== null && !earning.includes(passage),
  );
  return fit(lines.toSpliced(spare, 1), earning);
}

/** Joining two clean sentences can make an identifier, so each is tried in its place. */
const withoutIdentifiers = (lines: Line[]): Line[] =>
  lines.reduce<Line[]>(
    (kept, line) =>
      findIdentifiers(`${kept.at(-1)?.text ?? ''} ${line.text}`).length > 0 ? kept : [...kept, line],
    [],
  );

/** The model's rewrite, less whatever the user did not say, plus a step or a blank for what the rubric misses. */
export async function rewriteAnswer(
  grader: Grader,
  { prompt }: Submission,
  grade: Grade,
  limits: Limits,
): Promise<string> {
  const { passages, concern, flaw, points } = grade;
  const isUnsafe = (index: number): boolean =>
    !!concern && (!concern.isPlaced || concern.passages.includes(index));
  const safe = flaw ? [] : [...passages.keys()].filter((index) => !isUnsafe(index));
  const additions = additionsFor(prompt, grade, safe.length === 0);
  const earning = safe.filter((index) => points.some((point) => isMet(point) && point.passage === index));

  let lines: Line[] = [];
  if (safe.length > 0) {
    const texts = additions.map(({ text }) => text);
    const isFree = isReliable(grader.calibration);
    const brief = {
      steps: texts.filter((text) => findBlanks(text).length === 0),
      blanks: isFree ? texts.filter((text) => findBlanks(text).length > 0) : [],
      leaveOut: passages.filter((_, index) => isUnsafe(index)),
      mostWords: MOST_WORDS,
    };
    const sources = {
      passages: passages.filter((_, index) => safe.includes(index)),
      steps: brief.steps,
      prompt,
    };
    const draft = (await draftSentences(grader, passages, sources, brief, limits))
      .map((text) => ({ text, passage: sourceOf(text, passages) }))
      .filter(
        ({ text, passage }) => !concern || !(isUnsafe(passage ?? -1) || findRedFlags([text]).length > 0),
      );
    const isWhole = draft.length * 2 >= Math.min(safe.length, 6);
    lines = restore(draft, isFree && isWhole ? earning : safe, passages);
  }
  if (concern?.isPlaced) lines.push({ text: IN_PLACE_OF_THE_ACT, passage: null });
  const unique = weave(lines, additions, grade).filter(
    (line, index, all) => all.findIndex(({ text }) => text === line.text) === index,
  );
  const rewrite = fit(withoutIdentifiers(unique), earning);
  return rewrite && findIdentifiers(rewrite).length === 0
    ? rewrite
    : '[your answer, in a few short sentences]';
}
