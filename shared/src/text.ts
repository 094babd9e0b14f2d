const WORDS_PER_MINUTE = 140;
const BLANK = /(\[[^[\]\n]{1,200}\])/;

/** Drops what keyboards, dictation and pasting leave behind unseen. Run it on save, never while typing. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029\v\f]/g, '\n')
    .replace(/[\u00A0\u2000-\u200A\u202F\u205F\u3000\t]/g, ' ')
    .replace(
      /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g,
      '',
    )
    .normalize('NFC')
    .trim();
}

export function straightenPunctuation(text: string): string {
  return text
    .replace(/[\u2018\u2019\u02BC]/g, "'")
    .replace(/[\u201C\u201D]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** The form in which search compares text: no case, accents, curly quotes or stray spaces. */
export function foldForSearch(text: string): string {
  return straightenPunctuation(cleanText(text))
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'"]/g, '')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Counts as a person would: an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** How far the text, once cleaned, is over a limit. Zero or less when it fits. */
export function charactersOver(text: string, limit: number): number {
  return countCharacters(cleanText(text)) - limit;
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
}

/** 3000 as "3,000". `toLocaleString` builds a formatter on each call, which is too slow for each keystroke. */
export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(?:\d{3})+$)/g, ',');
}

export function speakingSeconds(text: string): number {
  return Math.round((countWords(text) / WORDS_PER_MINUTE) * 60);
}

export interface Span {
  text: string;
  isBlank: boolean;
}

/** Splits text at its [square-bracket blanks], keeping every character. */
export function splitAtBlanks(text: string): Span[] {
  return text
    .split(BLANK)
    .map((part, index) => ({ text: part, isBlank: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

export function findBlanks(text: string): string[] {
  return splitAtBlanks(text)
    .filter((span) => span.isBlank)
    .map((span) => span.text);
}
