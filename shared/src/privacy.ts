import { DATE_PATTERNS } from './privacy/dates';
import { findTitledNames } from './privacy/names';
import { DIGIT_WORD, MEASUREMENT, NUMBER_WORD, SPOKEN_NUMBER } from './privacy/numbers';
import { readPlainly } from './privacy/plain';

export type IdentifierKind = 'date' | 'phone' | 'email' | 'record' | 'place' | 'name';

export interface Identifier {
  kind: IdentifierKind;
  /** The words to change. */
  words: string;
  /** Where they first stand in the text as it was typed. */
  start: number;
  end: number;
}

const CODE = `(?:[a-z]{1,3}-?|[b-hj-z] )?\\d{1,12}[a-z]?(?:[ .-]\\d{1,12}){0,11}`;
const LINK =
  '[ :#=.(-]{0,3}(?:(?:number|num|no|is|was|of|as|reads?|ending|ends|ended|in|with)\\b[ :#.]{0,3}){0,3}';
const RECORD_LABEL =
  'm\\.? ?r\\.? ?n|mr ?(?:#|no\\b|number)|ssn|social security|medical record(?= ?(?:#|:|no\\b|num))|patient id|' +
  '(?:record|chart|account|acct|id|case|encounter|policy|member|insurance|medicare|medicaid)\\.? ?(?:#|no\\.|number)';
const PHONE_LABEL = '(?:phone|cell|mobile|telephone|callback|fax)(?: number)?';
/** In dictation no comma parts "the room" from "two nurses were there". */
const HEADCOUNT = `(?<=\\b(?:the|her|his|their|my|our|that) (?:room|bed) )(?:one of\\b|(?:\\d{1,2}|${NUMBER_WORD}) (?:other )?(?:nurses|people|family members|visitors|aides|doctors|of (?:us|them))\\b)`;
const AT = '(?: at | ?[[(]at[\\])] ?| ?@ ?)';
const DOT = '(?: dot | ?[[(]dot[\\])] ?)';
/** Round figures in a row are a range or a schedule: "500-1000", "30-60-90". */
const ROUND_SERIES = '\\d{0,3}[05](?:-\\d{0,3}[05]){2,5}\\b(?!-\\d)|\\d\\d0-\\d\\d[035]0\\b(?!-\\d)';

const PATTERNS: Record<Exclude<IdentifierKind, 'name'>, string[]> = {
  date: DATE_PATTERNS,
  phone: [
    '(?:\\+?\\b1[ .-]?)?(?:\\(\\d{3}\\)|\\b\\d{3})[ ./-]{0,3}\\d{3}[ ./-]{1,3}\\d{4}\\b',
    '(?:\\(\\d{3}\\) ?|\\b\\d{3}[ .-])\\d{7}\\b',
    '\\+\\d(?:[ ().-]{0,2}\\d){7,13}',
    `(?<![\\d.,-])\\b(?!${MEASUREMENT}|${ROUND_SERIES})[2-9]\\d\\d[.-]\\d{4}\\b`,
    `\\b${PHONE_LABEL}${LINK}(?:\\d(?:[ .-]?\\d){6,14}|${NUMBER_WORD}(?:,?[ -]${NUMBER_WORD}){3,14})`,
  ],
  email: [
    '(?<![\\w.+-])[\\w.+-]{1,64} ?@ ?[a-z][\\w-]{0,63}(?:\\.[\\w-]{1,63}){0,4}\\.[a-z]{2,12}\\b',
    `\\b[\\w.+-]{1,64}${AT}(?:[\\w-]{1,63} ){0,2}?[\\w-]{1,63}(?:${DOT}[\\w-]{1,63}){0,3}${DOT}(?:com|org|net|edu|gov|io|us|co|info|health)\\b`,
    `\\b(?!(?:look(?:s|ed|ing)?|up|online|available|guidelines?) )[\\w.+-]{1,64}${AT}[\\w-]{1,63}(?:\\.[\\w-]{1,63}){0,3}\\.(?:com|org|net|edu)\\b`,
  ],
  record: [
    `\\b(?:${RECORD_LABEL})(?!\\. (?:\\d{1,2}|${NUMBER_WORD}) [a-z])${LINK}(?!${MEASUREMENT})(?:${CODE}|(?:[a-z] )?${SPOKEN_NUMBER})`,
    '(?<!\\d)\\d{6,}',
    '\\b\\d{3}[ .]\\d\\d[ .]\\d{4}\\b',
    `(?<![\\d-])\\b(?!${ROUND_SERIES})(?=(?:-?\\d){6})\\d{1,5}(?:-\\d{1,5}){2,11}\\b`,
    `\\b(?:\\d|${DIGIT_WORD})(?:[ -](?:\\d|${DIGIT_WORD})\\b){5,20}`,
    `\\b${DIGIT_WORD}(?:[,.]?[ -](?:double )?${DIGIT_WORD}\\b){5,20}`,
  ],
  place: [
    `(?<!\\d-)\\b(?:rooms?|beds?|rms?\\.?)(?: ?(?:number|num|no\\.?|#)(?: is| was)?)?[ :#(-]{0,3}(?!${MEASUREMENT}|${HEADCOUNT})` +
      `(?:(?:[a-z]-?|[b-hj-z] )?\\d{1,5}[a-z]{0,2}(?:-\\d{1,5})?\\b|(?<![a-z])(?:[b-hj-z] )?${SPOKEN_NUMBER})`,
  ],
};

const NEVER = '\\b\\B';

/**
 * `MEASUREMENT` only ever excuses a match, and is most of what a pattern costs to compile. So each pattern is
 * first tried without it, and compiled in full only for a text that it might match.
 */
const RULES = Object.entries(PATTERNS).flatMap(([kind, sources]) =>
  sources.map((source) => ({
    kind: kind as IdentifierKind,
    source,
    suspect: new RegExp(source.replaceAll(MEASUREMENT, NEVER)),
  })),
);

/**
 * Finds details that could identify a patient. The app runs it before sending, the server again on arrival,
 * and the bank's build on every example.
 */
export function findIdentifiers(input: string): Identifier[] {
  const { text, asTyped } = readPlainly(input);

  // Lower-casing first is far cheaper to compile than case-blind patterns.
  const lower = text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
  const matches = [
    ...RULES.filter(({ suspect }) => lower.search(suspect) >= 0).flatMap(({ kind, source }) =>
      [...lower.matchAll(new RegExp(source, 'g'))].map((match) => ({
        kind,
        start: match.index,
        end: match.index + match[0].length,
      })),
    ),
    ...findTitledNames(text).map((range) => ({ kind: 'name' as const, ...range })),
  ].sort((a, b) => a.start - b.start || b.end - a.end);

  const found = new Map<string, Identifier>();
  let covered = 0;
  for (const { kind, start, end } of matches) {
    if (end <= covered) continue;
    covered = end;
    const words = text.slice(start, end);
    if (!found.has(words)) found.set(words, { kind, words, ...asTyped({ start, end }) });
  }
  return [...found.values()];
}
