import { capitalized } from './compose';
import type { KeptAnswer } from './records';
import { splitSentences } from './sentences';
import { countWords } from './text';

export const CUES = { least: 3, most: 5 } as const;

const CUE_WORDS = { least: 3, phrase: 6, most: 12 };
const FILLER = /^(?:(?:[-*•–]|\d{1,2}[.)]|(?:so|and|but|then|well|um|uh|okay|honestly|basically),?)\s+)+/i;
const PAUSE = /[,;:]$/;
/** Words that begin a phrase. */
const JOINER =
  /^(?:the|an?|and|but|or|so|to|of|in|on|at|by|as|for|with|from|about|that|who|what|when|which|because|if|after|before|my|his|her|their|our|i|he|she|we|they|it|it's|then|is|was|were|had|have|would|could)$/i;

const isTelling = (sentence: string): boolean => countWords(sentence) >= CUE_WORDS.least;
const wordsOf = (text: string): string[] => text.split(/\s+/).filter(Boolean);

function endsPhrase(words: string[], index: number): boolean {
  const [before = '', word = '', next = ''] = [words[index - 1], words[index], words[index + 1]];
  return (
    PAUSE.test(word) || (!PAUSE.test(before) && !JOINER.test(word) && JOINER.test(next) && next !== 'of')
  );
}

/** A short sentence, or a longer one's first words, up to the end of a phrase where there is one. */
function cueFor(sentence: string): string {
  const words = wordsOf(sentence.replace(FILLER, ''));
  const kept = words.slice(0, CUE_WORDS.most);
  const phrase = 1 + kept.findLastIndex((_, index) => endsPhrase(words, index));
  if (kept.length < words.length && phrase >= CUE_WORDS.phrase) kept.length = phrase;
  return capitalized(kept.join(' ').replace(/(?<=.)[.,;:]$/, '')) + (kept.length < words.length ? '…' : '');
}

function inEqualParts(text: string, count: number): string[] {
  const words = wordsOf(text);
  const cut = (part: number): number => Math.round((part * words.length) / count);
  return Array.from({ length: count }, (_, part) => words.slice(cut(part), cut(part + 1)).join(' '));
}

/** Three to five reminders in her own words, spread over the answer's paragraphs or, where those are few, its sentences. */
export function cuesFrom(text: string): string[] {
  const sentences = splitSentences(text).filter((sentence) => countWords(sentence) > 0);
  const openers = text
    .split(/\n\s*\n/)
    .flatMap((paragraph) => splitSentences(paragraph).find(isTelling) ?? []);
  const pieces =
    [openers, sentences.filter(isTelling), sentences].find(({ length }) => length >= CUES.least) ??
    inEqualParts(text, CUES.least);
  const count = Math.min(CUES.most, pieces.length);
  const picked = Array.from({ length: count }, (_, cue) =>
    Math.round((cue * (pieces.length - 1)) / (count - 1)),
  );
  return pieces.filter((piece, index) => piece !== '' && picked.includes(index)).map(cueFor);
}

/** Cues that she wrote herself outlast a change that leaves most of the answer's sentences as they were. */
export function cuesAfterChange(
  earlier: Pick<KeptAnswer, 'text' | 'cues'>,
  text: string,
): KeptAnswer['cues'] {
  const sentences = splitSentences(earlier.text);
  const unchanged = sentences.filter((sentence) => text.includes(sentence));
  return unchanged.length * 2 >= sentences.length ? earlier.cues : null;
}
