import { RELATED, SPEAKING_VERBS } from './vocabulary';
import { claimsOf } from './claims';
import { contentWordsOf, includesWord, senseOf, shareIn, wordsOf } from './words';

/** The passage that shares most with a rubric line, and the share of that line's words that it has. */
export interface Support {
  passage: number | null;
  share: number;
}

const RELATED_SENSES = new Map(
  RELATED.map(([word = '', ...related]) => [senseOf(word), new Set(related.map(senseOf))]),
);
const RELATED_CREDIT = 0.7;
/** Nearly every answer has these, so they say little about any one line. */
const COMMON = new Set(
  ['patient', 'nurse', 'care', 'work', 'time', 'one', 'make', 'take', 'right'].map(senseOf),
);
const COMMON_WEIGHT = 0.3;
const LEAST_QUOTED = 0.8;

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

/** Words that a passage denies ("I wouldn't hide it") do not count, unless the line is itself a denial. */
export function findSupport(line: string, passages: readonly string[]): Support {
  const keyWords = keyWordsOf(line);
  const lineDenies = claimsOf(line).some(({ isDenied }) => isDenied);
  return passages.reduce<Support>(
    (best, passage, index) => {
      const words = claimsOf(passage).flatMap(({ word, isDenied }) =>
        isDenied && !lineDenies ? [] : [word],
      );
      const share = coverage(keyWords, words);
      return share > best.share ? { passage: index, share } : best;
    },
    { passage: null, share: 0 },
  );
}

/** The passage that a model's quotation comes from, or null if the answer does not have it. */
export function locateQuote(quote: string, passages: readonly string[]): number | null {
  const words = wordsOf(quote);
  if (shareIn(words, wordsOf(passages.join(' '))) < LEAST_QUOTED) return null;
  const exact = passages.findIndex((passage) => wordsOf(passage).join(' ').includes(words.join(' ')));
  if (exact >= 0) return exact;
  const shares = passages.map((passage) => shareIn(words, wordsOf(passage)));
  return shares.indexOf(Math.max(...shares));
}
