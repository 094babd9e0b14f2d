import { findIdentifiers } from '@nursing/shared/privacy';
import { LIMITS } from '@nursing/shared/review';
import { countCharacters, countWords, findBlanks } from '@nursing/shared/text';
import { type Grade, isMet } from './grade';
import { withoutBlanks } from './grounding';
import { tidy } from './phrasing';
import { contentWordsOf, shareIn } from './words';

/** Ninety seconds of speech. */
export const MOST_WORDS = 210;
const ALREADY_SAID = 0.7;
/** A passage is in the rewrite when the rewrite has this share of its words. */
const COVERED = 0.5;

export interface Line {
  text: string;
  /** The passage that it comes from; null for one that the rubric adds. */
  passage: number | null;
}

/** A step or blank, with the place in the rubric of the point that it supplies. */
export interface Addition {
  text: string;
  order: number;
}

export function sourceOf(sentence: string, passages: string[]): number | null {
  const words = contentWordsOf(withoutBlanks(sentence));
  const shares = passages.map((passage) => shareIn(words, contentWordsOf(passage)));
  const best = Math.max(...shares);
  return best >= 0.5 ? shares.indexOf(best) : null;
}

/** The lines with this passage, in the user's words, where it came in the answer. */
export function inPlace(lines: Line[], passage: number, passages: string[]): Line[] {
  const others = lines.filter((line) => line.passage !== passage);
  const next = others.findIndex((line) => line.passage !== null && line.passage > passage);
  return others.toSpliced(next < 0 ? others.length : next, 0, {
    text: tidy(passages[passage] ?? ''),
    passage,
  });
}

/** Puts back, in the user's words, each needed passage that the draft lost or that the grounding check took out. */
export function restore(draft: Line[], needed: number[], passages: string[]): Line[] {
  return needed.reduce((lines, passage) => {
    const words = contentWordsOf(passages[passage] ?? '');
    if (
      words.length < 2 ||
      shareIn(words, contentWordsOf(lines.map((line) => line.text).join(' '))) >= COVERED
    )
      return lines;
    return inPlace(lines, passage, passages);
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
export function weave(lines: Line[], additions: Addition[], { points }: Grade): Line[] {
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

/** Drops lines, first those in the middle that earn nothing, until the whole can be spoken and sent. */
export function fit(lines: Line[], earning: number[]): string {
  const text = lines.map((line) => line.text).join(' ');
  if (countWords(text) <= MOST_WORDS && countCharacters(text) <= LIMITS.answerCharacters) return text;
  const ending = lines.findLastIndex(({ passage }) => passage !== null);
  const spare = lines.findLastIndex(
    ({ passage }, index) => index > 0 && index !== ending && passage !== null && !earning.includes(passage),
  );
  return fit(lines.toSpliced(spare, 1), earning);
}

/** Joining two clean sentences can make an identifier, so each is tried in its place. */
export const withoutIdentifiers = (lines: Line[]): Line[] =>
  lines.reduce<Line[]>(
    (kept, line) =>
      findIdentifiers(`${kept.at(-1)?.text ?? ''} ${line.text}`).length > 0 ? kept : [...kept, line],
    [],
  );
