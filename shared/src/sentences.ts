const SENTENCE_END =
  /(?<=[.!?]["'”’)]?)(?<!\b(?:[Dd]r|[Ss]t|[ap]\.m|e\.g|i\.e|vs|approx)\.|^ {0,8}\d{1,2}\.)\s+|\n\s*\n|\n(?= {0,8}(?:[-*•–]|\d{1,2}[.)]) )/m;
/** A line break ends a sentence unless the text was only wrapped there. */
const LINE_END =
  /\n(?<!(?:,|\b(?:the|an?|and|but|or|so|to|of|if|that|then|because|when|with|for|not|never|my|until|before|after)) {0,8}\n) *(?=\p{Lu})/u;
const WORDS = { least: 6, sentence: 60, clause: 32 };

const SUBJECT = /^(?:i|we|she|he|they)(?:['’]\w+)?$|^(?:it|that)['’]s$/i;
const OPENER = /^(?:so|but|then|and|now|afterwards?|once|when|if|after)$/i;
/** A clause after one of these belongs to the clause before it. */
const BINDER =
  /^(?:is|was|does|that|what|when|where|why|how|who|which|if|because|until|before|after|while|as|whether|than|even|so|and|but|then|or|once|since|said|say|think|thought|know|knew|sure|time|things?|way|guess|anything|everything|something)$/i;

/** How good a place the start of `words[index]` is for a break. */
function breakStrength(words: string[], index: number): number {
  const [before = '', word = '', next = ''] = words.slice(index - 1, index + 2);
  if (BINDER.test(before)) return 0;
  if (/[;:]$/.test(before)) return 4;
  if (SUBJECT.test(word)) return 3;
  if (OPENER.test(word) && (SUBJECT.test(next) || /^then$/i.test(next)))
    return /^(?:if|when|after)$/i.test(word) ? 2 : 3;
  return OPENER.test(word) || before.endsWith(',') ? 1 : 0;
}

function splitRunOn(text: string): string[] {
  const matches = [...text.matchAll(/\S+/g)];
  const words = matches.map(([word]) => word);
  const most = /[.!?]\W?$/.test(text) ? WORDS.sentence : WORDS.clause;
  const starts = [0];
  for (let from = 0; words.length - from > most; starts.push(from)) {
    const last = Math.min(from + WORDS.clause, words.length - WORDS.least);
    from += WORDS.least;
    for (let index = from; index <= last; index++) {
      const [strength, best] = [breakStrength(words, index), breakStrength(words, from)];
      if (strength > best || (strength === best && best < 3)) from = index;
    }
  }
  const offsets = starts.map((start) => matches[start]?.index);
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]).trimEnd());
}

/** Cuts text, word for word, into sentences and list items. Dictation without punctuation is cut between clauses. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .flatMap((part) => part.split(LINE_END))
    .map((sentence) => sentence.trim())
    .filter(Boolean)
    .flatMap(splitRunOn);
}
