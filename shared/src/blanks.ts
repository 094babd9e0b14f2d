import { asSentence, capitalized, endsSentence, type Range, withFullStop } from './compose';
import { splitSentences } from './sentences';
import { cleanText, countWords, splitAtBlanks } from './text';

export interface Blank extends Range {
  /** The words inside its brackets. */
  hint: string;
  /** The sentence that holds it, which may be the blank alone. */
  sentence: Range;
}

/** Her words for a blank, or null to leave it out. A blank with neither stays. */
export type Fill = string | null | undefined;

/** A sentence with no more words than this around its blanks is only a frame for them. */
const FRAME_WORDS = 12;
const CLAUSE_WORDS = 4;
const WORD = /[^\s,:]+/g;
const ADDED_CLAUSE =
  /(?:, (?:and|but|so|which|\w+ing) [^,;:]*|,? because [^,;:]*| (?:and|but|so) (?:[^,;:]{0,20}|(?:I|we|s?he|they|his|her|\w+ed) (?!.* and )[^,;:]*)|[;:] +)$/i;
const FOLLOWING_CLAUSE = /(?:, (?:and|but|so)|;) (.+)/s;
const LINK = /,? *(?:\b(?:and|or|but|so|because|by|for|from|in|on|at|with|after|like|such as) +)?$/i;
/** Words that a keyboard capitalizes at the start of a field, unless they begin a name. */
const PLAIN_OPENER = /^(?:The|An?|He|She|We|They|It|My|Our|His|Her|Their|That|There|To)\b(?! \p{Lu}\p{Ll})/u;

/** The text's [blanks], in order. */
export function readBlanks(text: string): Blank[] {
  const blanks: Blank[] = [];
  const inSentences: Blank[] = [];
  // Each blank is masked, so that no sentence ends inside one.
  let masked = '';
  for (const { text: span, isBlank } of splitAtBlanks(text)) {
    const range = { start: masked.length, end: masked.length + span.length };
    if (!isBlank) {
      masked += span;
      continue;
    }
    const isAlone =
      (/(?:^|\n) *$/.test(masked) || endsSentence(masked.trimEnd())) &&
      /^ *(?:$|\n|\[|\p{Lu})/u.test(text.slice(range.end));
    const blank = { ...range, hint: span.slice(1, -1), sentence: range };
    blanks.push(blank);
    if (!isAlone) inSentences.push(blank);
    const closesQuote = /^["”](?:$|\n| \p{Lu})/u.test(text.slice(range.end));
    masked += (isAlone || closesQuote ? '.' : '').padStart(span.length, 'X');
  }

  let end = 0;
  for (const sentence of splitSentences(masked)) {
    const start = masked.indexOf(sentence, end);
    end = start + sentence.length;
    for (const blank of inSentences)
      if (blank.start >= start && blank.end <= end) blank.sentence = { start, end };
  }
  return blanks;
}

/** Drops the start of her words where it repeats the end of the lead-in. */
function withoutEcho(words: string, before: string): string {
  const lead = before.toLowerCase().match(WORD) ?? [];
  const own = [...words.matchAll(WORD)];
  const said = own.map(([word]) => word.toLowerCase());
  const fresh = own.findLast(
    (_, count) => count > 0 && lead.slice(-count).join() === said.slice(0, count).join(),
  );
  return words.slice(fresh?.index);
}

/** Her words as they read between `before` and `after`, whether she gave a phrase or the whole sentence. */
function fitted(words: string, before: string, after: string): string {
  const cased =
    countWords(before) === 0 || /["“]$/.test(before)
      ? capitalized(words)
      : withoutEcho(words, before).replace(PLAIN_OPENER, (word) => word.toLowerCase());
  if (/^["”]?$/.test(after)) return withFullStop(cased);
  return cased.replace(/^[.!?]/.test(after) ? /[.!?,]+$/ : /(?<!\.\w)[.,]$/, '');
}

/** What can stand of a sentence whose blanks are all left out. `bare` is the sentence with only those taken away. */
function remainder(lead: string, rest: string, bare: string): string {
  // Unpunctuated dictation is no frame, though a blank may follow it.
  if (rest === '' && !/[,:] *$/.test(lead)) return bare;
  const clause = lead.replace(ADDED_CLAUSE, '');
  if (clause !== lead && countWords(clause) >= CLAUSE_WORDS)
    return asSentence(clause + (FOLLOWING_CLAUSE.exec(rest)?.[0] ?? ''));
  const needsBlank = countWords(rest) === 0 && countWords(bare) === countWords(lead);
  if (countWords(bare) > FRAME_WORDS && !needsBlank) return asSentence(bare.replace(/^[\s,]+/, ''));
  return capitalized(FOLLOWING_CLAUSE.exec(rest)?.[1] ?? '');
}

function fillSentence(text: string, { start, end }: Range, blanks: (Blank & { fill: Fill })[]): string {
  let filled = '';
  let from = start;
  for (const { fill, ...blank } of blanks) {
    filled += text.slice(from, blank.start);
    from = blank.end;
    if (fill === null) filled = filled.replace(LINK, '');
    else filled += fill ? fitted(fill, filled, text.slice(from, end)) : text.slice(blank.start, from);
  }
  const rest = text.slice(from, end);
  return blanks.every(({ fill }) => fill === null)
    ? remainder(text.slice(start, blanks[0]?.start), rest, filled + rest)
    : filled + rest;
}

/** The text with a fill for each blank, by position. A blank that is left out takes its lead-in with it. */
export function fillBlanks(text: string, fills: readonly Fill[]): string {
  const blanks = readBlanks(text).map((blank, index) => {
    const fill = fills[index];
    return { ...blank, fill: fill && cleanText(fill) };
  });
  const sentences = new Map(blanks.map(({ sentence }) => [sentence.start, sentence]));
  return [...sentences.values()]
    .reduceRight((result, sentence) => {
      const own = blanks.filter((blank) => blank.sentence.start === sentence.start);
      const [before, after] = [result.slice(0, sentence.start), result.slice(sentence.end)];
      const filled = fillSentence(text, sentence, own);
      if (countWords(filled) > 0 || own.some(({ fill }) => fill !== null)) return before + filled + after;
      return /^ *\n/.test(after) && !before.endsWith('\n\n')
        ? before.trimEnd() + after
        : before + after.trimStart();
    }, text)
    .trim();
}
