import { cleanText, straightenPunctuation } from '../text';

export interface Range {
  start: number;
  end: number;
}

export interface PlainText {
  text: string;
  /** `text` in lower case, letter for letter. Patterns for it compile far faster than case-blind ones. */
  lower: string;
  /** Where a range of `text` stands in what was typed. */
  asTyped(range: Range): Range;
}

/** A list's number, a run of words that are plain already, or one other character with its accents. */
const PIECE =
  /(^ {0,8}\d{1,2}[.)] )|((?:[!#-)+-^a-}] ?){0,200}[!#-)+-^a-}](?![\u0300-\u036F]))|[^][\u0300-\u036F]{0,8}/gmu;
const EMPHASIS = /^[*_~`"]$/;
const INSIDE_A_WORD = /^[a-z\d].[a-z\d]$/i;

function plainly(character: string, withNeighbours: string): string {
  // The dots keep `cleanText` from trimming a space away.
  const plain = straightenPunctuation(cleanText(`.${character}.`).slice(1, -1).normalize('NFKC'))
    .replace(/\u200D|[\uFE00-\uFE0F]/, '')
    .replace(/\s+/g, ' ');
  return EMPHASIS.test(plain) && !INSIDE_A_WORD.test(withNeighbours) ? '' : plain;
}

/** The text with one form of each digit, dash and space, and no list numbers, emphasis or unseen characters. */
export function readPlainly(typed: string): PlainText {
  const parts: string[] = [];
  const starts: number[] = [];
  const ends: number[] = [];
  for (const { 0: piece, 1: listNumber, 2: words, index } of typed.matchAll(PIECE)) {
    const plain = words ?? (listNumber ? '. ' : plainly(piece, typed.slice(index - 1, index + 2)));
    if (plain === '' || (plain === ' ' && (parts.at(-1) ?? ' ').endsWith(' '))) continue;
    parts.push(plain);
    for (let step = 0; step < plain.length; step++) {
      starts.push(words ? index + step : index);
      ends.push(words ? index + step + 1 : index + piece.length);
    }
  }
  const text = parts.join('');
  return {
    text,
    lower: text.replace(/[A-ZÀ-Þ]+/g, (letters) => letters.toLowerCase()),
    asTyped: ({ start, end }) => ({ start: starts[start] ?? 0, end: ends[end - 1] ?? typed.length }),
  };
}
