const SENTENCE_END = /(?<=[.!?]["'”’)]?)(?<!\b(?:[Dd]r|[Ss]t|[ap]\.m|e\.g|i\.e|vs)\.)\s+|\n\s*\n/;
/** A line break ends a sentence unless the text was only wrapped there. */
const LINE_END =
  /(?<!(?:,|\b(?:the|an?|and|but|or|so|to|of|if|that|then|because|when|with|for|not|never|my|until|before|after)) *)\n *(?=\p{Lu})/u;
const WORDS = { least: 6, sentence: 60, passage: 32 };

const SUBJECT = /^(?:i|we|she|he|they)(?:['’]\w+)?$|^(?:it|that)['’]s$|^(?:im|ive|id)$/i;
const OPENER = /^(?:so|but|then|and|now|afterwards?|once|when|if|after)$/i;
/** A clause after one of these belongs to the clause before it. */
const BINDER =
  /^(?:that|what|when|where|why|how|who|which|if|because|until|before|after|while|as|whether|than|even|so|and|but|then|or|once|since|said|say|think|thought|know|knew|sure|time|things?|way|guess|anything|everything|something)$/i;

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
  if (words.length <= (/[.!?]\W?$/.test(text) ? WORDS.sentence : WORDS.passage)) return [text];
  let cut = WORDS.least;
  for (let index = cut; index <= Math.min(WORDS.passage, words.length - WORDS.least); index++) {
    const [strength, best] = [breakStrength(words, index), breakStrength(words, cut)];
    if (strength > best || (strength === best && best < 3)) cut = index;
  }
  const at = matches[cut]?.index;
  return [text.slice(0, at).trimEnd(), ...splitRunOn(text.slice(at))];
}

export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .flatMap((part) => part.split(LINE_END))
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** Cuts an answer, word for word, into sentences; dictation without punctuation is cut between clauses. */
export function splitPassages(answer: string): string[] {
  return splitSentences(answer).flatMap(splitRunOn);
}
