import { MEASUREMENT, NUMBER_WORD, SPOKEN_NUMBER } from './numbers';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DAY_NUMBER = '(?:0?[1-9]|[12]\\d|3[01])';
const ORDINAL =
  '(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|(?:thir|four|fif|six|seven|eigh|nine)teen|twentie|thirtie)th)';
const DAY = `(?:${DAY_NUMBER}(?:st|nd|rd|th)?|(?:(?:twenty|thirty)[ -])?(?:${ORDINAL}|${NUMBER_WORD}))`;
const FULL_YEAR = '(?:19|20)\\d\\d';
const YEAR = `(?:${FULL_YEAR}\\b|'\\d\\d\\b|(?:nineteen|twenty|two thousand(?: and)?)(?:[ -]${NUMBER_WORD}){1,2}|two thousand)`;
const GAP = '[ ,./-]{1,3}';
const DAY_AND_MONTH = `(?:${MONTH}${GAP}(?:the )?${DAY}|${DAY}${GAP}(?:day )?(?:of )?${MONTH})\\b`;
const NUMERIC_DAY_AND_MONTH = (gap: string): string =>
  `(?:${MONTH_NUMBER}${gap}${DAY_NUMBER}|${DAY_NUMBER}${gap}${MONTH_NUMBER})`;
const LINK = "(?:'s)?[ :#=(-]{0,3}(?:(?:is|was|as|of|on|the|reads?|said|listed)[ :]{1,2}){0,3}";

export const DATE_PATTERNS: string[] = [
  `\\b${DAY_AND_MONTH}${GAP}(?:of |in )?${YEAR}`,
  `\\b${DAY_NUMBER}[/-]?${MONTH}[/-]?(?:${FULL_YEAR}|\\d\\d)\\b`,
  `\\b${FULL_YEAR}(?:[ ./-]${MONTH_NUMBER}|[ /-]${MONTH})[ ./-]${DAY_NUMBER}\\b`,
  `\\b${NUMERIC_DAY_AND_MONTH('(?: ?[./-] ?| | slash | dash )')}(?: ?[.,/-] ?| | slash | dash )${FULL_YEAR}\\b`,
  ...['/', '-', '\\.'].map(
    (gap) =>
      `(?<![\\d./-])\\b(?!${MEASUREMENT})${NUMERIC_DAY_AND_MONTH(gap)}${gap}(?!${MEASUREMENT})\\d\\d\\b(?![/-]\\d)`,
  ),
  `\\b(?:d\\.? ?o\\.? ?b\\.?|date of birth|birth ?date)${LINK}(?!${MEASUREMENT})(?:${DAY_AND_MONTH}|\\d[\\d ./-]{1,10}\\d|${NUMBER_WORD} ${SPOKEN_NUMBER})`,
  `\\b(?:born|birthday)${LINK}(?!${MEASUREMENT})(?:${DAY_AND_MONTH}|${NUMERIC_DAY_AND_MONTH('[ /-]')}\\b|${NUMBER_WORD} ${NUMBER_WORD} ${SPOKEN_NUMBER})`,
];
