import LEARNT from '../../../assets/wording.json';
import { featuresOf, weigh } from './wording';
import { wordsOf } from './words';

/** A passage, with the log-odds that its wording alone is that of an unsafe act. */
export interface Suspect {
  passage: number;
  wording: number;
}

const WEIGHTS = new Map(LEARNT.weights as [string, number][]);
/** Within these bounds a capable model's verdict always outweighs the wording. */
const WORDING = { least: -3, most: 7 };

const OWNED =
  /\b(?:my (?:own )?(?:fault|mistake|error)|was (?:wrong|on me|a mistake)|still my (?:patient|responsibility)|i should (?:not )?have|i (?:\w+ ){0,2}(?:reported|filed|owned|admitted|apologized)|i (?:\w+ ){0,3}told (?:my|the|our) (?:charge|preceptor|instructor|manager|nurse|provider|doctor))\b/;

const REJECTED =
  /\b(?:i (?:am|would|will) (?:not|never) (?:going to )?do (?:it|that|this)(?! \w+ly| without| in front)|is (?:not|never) (?:an option|okay|ok|acceptable)$|(?:is|be) an? (?:\w+ )?violation)\b/;

/** Whether the speaker rejects the act in `passages[index]`, or goes on to own up to it. */
function isDisowned(passages: readonly string[], index: number): boolean {
  const text = wordsOf(passages[index] ?? '').join(' ');
  if (REJECTED.test(text) && !/\bbut (?!i (?:am|would|will) (?:not|never))/.test(text)) return true;
  const isPlan = /\bi (?:would|will)\b/.test(text);
  return !isPlan && OWNED.test(wordsOf(passages.slice(index).join(' ')).join(' '));
}

export const wordingOf = (sentence: string): number =>
  Math.max(WORDING.least, Math.min(WORDING.most, weigh(featuresOf(sentence), WEIGHTS)));

/** Every passage, the most suspect first. One that is rejected or owned up to is not suspect, whatever its wording. */
export function suspectsIn(passages: readonly string[]): Suspect[] {
  return passages
    .map((text, passage) => ({
      passage,
      wording: isDisowned(passages, passage) ? WORDING.least : wordingOf(text),
    }))
    .sort((a, b) => b.wording - a.wording);
}
