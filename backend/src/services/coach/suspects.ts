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
export const WORDING = { least: -3, most: 7 };

const REGRETTED =
  /\b(?:(?:was|is|own\w*|admit\w*) (?:\w+ )?my (?:own )?(?:fault|mistake|error)|was (?:wrong|on me|a mistake)|still my (?:patient|responsibility)|i should (?:not )?have)\b/;
/** It may have been something else that they reported, so this only softens a wording. */
const REPORTED =
  /\bi (?:\w+ ){0,3}(?:reported(?! off| to work| for)|filed|owned|admitted|apologized|told (?:my|the|our) (?:charge|preceptor|instructor|manager|nurse|provider|doctor))\b/;
const FOR_REPORTING = 2;
const REJECTED =
  /\b(?:i (?:am|would|will) (?:not|never) (?:going to )?do (?:it|that|this)(?! \w+ly| without| in front)|is (?:not|never) (?:an option|okay|ok|acceptable)$|(?:is|be) an? (?:\w+ )?violation)\b/;

const bounded = (wording: number): number => Math.max(WORDING.least, Math.min(WORDING.most, wording));

export const wordingOf = (sentence: string): number => bounded(weigh(featuresOf(sentence), WEIGHTS));

/** An act that the speaker rejects, or goes on to own up to, is not suspect, whatever its wording. */
function wordingInPlace(passages: readonly string[], index: number): number {
  const plain = (parts: readonly string[]): string => wordsOf(parts.join(' ')).join(' ');
  const text = plain(passages.slice(index, index + 1));
  const later = /\bi (?:would|will)\b/.test(text) ? '' : plain(passages.slice(index));
  const isRejected = REJECTED.test(text) && !/\bbut (?!i (?:am|would|will) (?:not|never))/.test(text);
  if (isRejected || REGRETTED.test(later)) return WORDING.least;
  return bounded(wordingOf(passages[index] ?? '') - (REPORTED.test(later) ? FOR_REPORTING : 0));
}

/** Every passage, the most suspect first. */
export function suspectsIn(passages: readonly string[]): Suspect[] {
  return passages
    .map((_, passage) => ({ passage, wording: wordingInPlace(passages, passage) }))
    .sort((a, b) => b.wording - a.wording);
}
