import { cleanText, straightenPunctuation } from '../text';

export interface Range {
  start: number;
  end: number;
}

export interface PlainText {
  text: string;
  /** Where a range of `text` stands in what was typed. */
  asTyped(range: Range): Range;
}

/** A list's number, a run of plain words, or one other character with its accents. */
const PIECE = /(^ {0,8}\d{1,2}[.)] )|([!-~]+(?: [!-~]+){0,99}(?![\u0300-\u036F]))|[^][\u0300-\u036F]{0,8}/gmu;

/** The dots keep `cleanText` from trimming a space away. */
const plainly = (character: string): string =>
  straightenPunctuation(cleanText(`.${character}.`).slice(1, -1).normalize('NFKC')).replace(/\s+/g, ' ');

/** The text with one form of each digit, dash, quote and space, and without list numbers or unseen characters. */
export function readPlainly(typed: string): PlainText {
  const pieces: (Range & { at: number; isVerbatim: boolean })[] = [];
  let text = '';
  let afterSpace = true;
  for (const { 0: piece, 1: listNumber, 2: words, index } of typed.matchAll(PIECE)) {
    const plain: string = words ?? (listNumber ? '. ' : plainly(piece));
    if (plain === '' || (plain === ' ' && afterSpace)) continue;
    pieces.push({ at: text.length, start: index, end: index + piece.length, isVerbatim: plain === piece });
    text += plain;
    afterSpace = plain.endsWith(' ');
  }

  let sources: Range[] | undefined;
  function asTyped({ start, end }: Range): Range {
    sources ??= pieces.flatMap((piece, place) =>
      Array.from({ length: (pieces[place + 1]?.at ?? text.length) - piece.at }, (_, step) =>
        piece.isVerbatim ? { start: piece.start + step, end: piece.start + step + 1 } : piece,
      ),
    );
    return { start: sources[start]?.start ?? 0, end: sources[end - 1]?.end ?? typed.length };
  }
  return { text, asTyped };
}
