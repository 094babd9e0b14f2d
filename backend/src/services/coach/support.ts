import { RELATED, SPEAKING_VERBS } from './vocabulary';
import { claimsOf } from './claims';
import { contentWordsOf, includesWord, senseOf, wordsOf } from './words';

const RELATED_SENSES = new Map(
  RELATED.map(([word = '', ...related]) => [senseOf(word), new Set(related.map(senseOf))]),
);
const RELATED_CREDIT = 0.7;
/** Nearly every answer has these, so they say little about any one line. */
const COMMON = new Set(
  ['patient', 'nurse', 'care', 'work', 'time', 'one', 'make', 'take', 'right'].map(senseOf),
);
const COMMON_WEIGHT = 0.3;

function keyWordsOf(line: string): string[] {
  const words = contentWordsOf(line);
  return SPEAKING_VERBS.has(wordsOf(line)[0] ?? '') && words.length > 1 ? words.slice(1) : words;
}

function coverage(keyWords: string[], words: string[]): number {
  const senses = words.map(senseOf);
  let [found, total] = [0, 0];
  for (const word of keyWords) {
    const weight = COMMON.has(senseOf(word)) ? COMMON_WEIGHT : 1;
    const related = RELATED_SENSES.get(senseOf(word));
    total += weight;
    if (includesWord(words, word)) found += weight;
    else if (senses.some((sense) => related?.has(sense))) found += weight * RELATED_CREDIT;
  }
  return found / Math.max(1, total);
}

/**
 * The greatest share of a rubric line's words that one passage has. Words that a passage denies ("I wouldn't hide
 * it") do not count, unless the line is itself a denial.
 */
export function supportFor(line: string, passages: readonly string[]): number {
  const keyWords = keyWordsOf(line);
  const lineDenies = claimsOf(line).some(({ isDenied }) => isDenied);
  const wordsIn = (passage: string): string[] =>
    claimsOf(passage).flatMap(({ word, isDenied }) => (isDenied && !lineDenies ? [] : [word]));
  return Math.max(0, ...passages.map((passage) => coverage(keyWords, wordsIn(passage))));
}
