import { diffArrays } from 'diff';
import { distance } from 'fastest-levenshtein';
import { countWords } from '@nursing/shared/text';
import LEARNT from '../../../assets/wording.json';
import type { Grader, Limits } from './judge';
import { splitPassages } from './passages';
import { tidy } from './phrasing';
import { editingOf } from './prompts';
import { NEGATIONS } from './vocabulary';
import { beginAlike, isNumber, lowerFirst, upperFirst, wordsOf } from './words';
import { hasTimeToRead, writeInTime } from './writing';

const KNOWN_WORDS = new Set(LEARNT.words);
const WHOLE_SENTENCE = /^\W*[\p{Lu}\p{N}].*[.!?]\W?$/su;
/** A line of a list, which needs only its full stop. */
const SHORT_LINE = /^\p{Lu}\S*(?:\s+\S+){0,11}$/u;
const SENTENCE_END = /[.!?]["'”’)]?$/;
const FILLER_RUN = /^(?:(?:u+[mh]+|like|so|and|yeah|just|(?:kind|sort) of|you know|i (?:guess|mean)) ?)+$/;
/** Inside a clause these often carry meaning, as in "treat him like it was new". `tidy` knows where they do not. */
const MEANINGFUL_RUN = /^(?:(?:like|just|(?:kind|sort) of|you know) ?)+$/;

const isKnown = (text: string): boolean =>
  wordsOf(text).every((word) => KNOWN_WORDS.has(word) || isNumber(word));

/** Whether a passage looks dictated or misspelt. A rare word costs only a needless reading. */
export const isRough = (passage: string): boolean =>
  !(WHOLE_SENTENCE.test(passage) || SHORT_LINE.test(passage)) || !isKnown(passage);

/** A word without its case or punctuation. Inside a number, punctuation is part of the fact. */
const bare = (token: string): string =>
  token.toLowerCase().replace(/(?<!\d)[^\p{L}\p{N}]|[^\p{L}\p{N}](?!\d)/gu, '');

function isSameOrRespelt(said: string, written: string): boolean {
  const [one, other] = [bare(said), bare(written)];
  if (one === other) return true;
  const couldBeFact = (word: string): boolean => isNumber(word) || NEGATIONS.has(word);
  return (
    distance(one, other) <= Math.min(2, Math.floor(other.length / 2.3)) &&
    beginAlike(one, other) &&
    !couldBeFact(one) &&
    !wordsOf(written).some(couldBeFact) &&
    !isKnown(said) &&
    isKnown(written)
  );
}

/** The user's words in the user's order, with the model's punctuation, spelling and cuts of filler, and nothing else of its. */
export function applyProofs(said: string, proofs: string): string {
  const split = (text: string): string[] => text.match(/\S+/g) ?? [];
  const marked = split(proofs.replace(/[[\]*_`]/g, ''));
  const words: string[] = [];
  let [at, wasReplaced] = [0, false];
  for (const { value, added, removed } of diffArrays(split(said), marked, { comparator: isSameOrRespelt })) {
    const run = value.map(bare).join(' ');
    const isInClause = !/[,;.!?]$/.test(words.at(-1) ?? '.');
    const isFiller = removed && FILLER_RUN.test(run) && !(isInClause && MEANINGFUL_RUN.test(run));
    for (const [index, word] of (added || isFiller ? [] : value).entries()) {
      const beganSentence = !removed && SENTENCE_END.test(marked[at + index - 1] ?? '.');
      if (SENTENCE_END.test(words.at(-1) ?? '.')) words.push(upperFirst(word));
      else words.push(beganSentence ? lowerFirst(word) : word);
    }
    // The model's word is refused, but the stop after it belongs to the user's word that it replaced.
    const stop = added && wasReplaced ? /[.,!?]$/.exec(value.at(-1) ?? '')?.[0] : undefined;
    if (stop) words.push((words.pop() ?? '').replace(/(?<=\p{L})$/u, stop));
    wasReplaced = removed && !isFiller;
    if (!removed) at += value.length;
  }
  return words.join(' ');
}

/** The passages as sentences. What the model has no time for stays as the user said it. */
export async function proofread(grader: Grader, passages: string[], limits: Limits): Promise<string[]> {
  const said = passages.join(' ');
  const words = countWords(said);
  if (!hasTimeToRead(words, limits)) return passages.map(tidy).filter(Boolean);
  const { text } = await writeInTime(grader, editingOf(passages), '', words, limits);
  return splitPassages(applyProofs(said, text)).map(tidy).filter(Boolean);
}
