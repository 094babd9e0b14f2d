import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';
import { straightenPunctuation } from '@nursing/shared/text';
import { EQUIVALENTS, FUNCTION_WORDS, NUMBER_WORDS, OTHER_NUMBER_WORDS } from './vocabulary';

const CONTRACTIONS: [RegExp, string][] = [
  [/\bwon'?t\b/g, 'will not'],
  [/\bcan(?:'?t|not)\b/g, 'can not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should)n'?t\b/g, '$1 not'],
  [/'d\b|(?<=\bi)d\b/g, ' would'],
  [/'ll\b/g, ' will'],
  [/'ve\b|(?<=\bi)ve\b/g, ' have'],
  [/'re\b|(?<=\b(?:they|you))re\b/g, ' are'],
  [/'m\b|(?<=\bi)m\b/g, ' am'],
  [/'s\b|(?<=\b(?:that|what|there|she))s\b/g, ''],
];

/** Lower-case words with contractions spelt out: the same for typed and for dictated text. */
export function wordsOf(text: string): string[] {
  const plain = CONTRACTIONS.reduce(
    (result, [pattern, words]) => result.replace(pattern, words),
    straightenPunctuation(text).toLowerCase(),
  );
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const CANONICAL = new Map(
  EQUIVALENTS.flatMap((group) => group.map((word) => [stemmer(word), stemmer(group[0] ?? word)] as const)),
);

/** What a word means, as far as code can tell: its stem, with equivalents and numerals made one. */
export function senseOf(word: string): string {
  if (NUMBER_WORDS.includes(word)) return String(NUMBER_WORDS.indexOf(word));
  const stem = stemmer(word);
  return CANONICAL.get(stem) ?? stem;
}

export const isContent = (word: string): boolean => !FUNCTION_WORDS.has(word);

export const isNumber = (word: string): boolean =>
  /\d/.test(word) || NUMBER_WORDS.includes(word) || OTHER_NUMBER_WORDS.has(word);

export const contentWordsOf = (text: string): string[] => wordsOf(text).filter(isContent);

const sorted = (word: string): string => [...word].sort().join('');

/** Opposites that are a slip of the finger apart. */
const CONTRARY_PREFIX = /^(?:hypo|hyper|in|de|un|dis|ab|ex)/;

export const beginAlike = (one: string, other: string): boolean =>
  one[0] === other[0] && CONTRARY_PREFIX.exec(one)?.[0] === CONTRARY_PREFIX.exec(other)?.[0];

function isMisspelling(one: string, other: string): boolean {
  const length = Math.max(one.length, other.length);
  if (length < 5 || !beginAlike(one, other) || isNumber(one) || isNumber(other)) return false;
  const edits = distance(one, other);
  return edits <= (length >= 9 ? 2 : 1) || (edits === 2 && sorted(one) === sorted(other));
}

export function isSameWord(one: string, other: string): boolean {
  return one === other || senseOf(one) === senseOf(other) || isMisspelling(one, other);
}

export const includesWord = (words: readonly string[], word: string): boolean =>
  words.some((other) => isSameWord(word, other));

/** The share of `words` that `source` has too; 0 when there are none. */
export function shareIn(words: readonly string[], source: readonly string[]): number {
  return words.filter((word) => includesWord(source, word)).length / Math.max(1, words.length);
}

export const lowerFirst = (text: string): string =>
  /^(?:I\b|\p{Lu}{2})/u.test(text) ? text : text.charAt(0).toLowerCase() + text.slice(1);

export const upperFirst = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
