import { isCareerDate } from './career';
import { isMeasurement, isRegular, NUMBER_WORD, ONES, senseOf, TEENS, TENS, UNDER_100 } from './numbers';
import { type Hit, pattern, type Rule } from './rule';

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DAY_NUMBER = '(?:0?[1-9]|[12]\\d|3[01])';
const ORDINAL =
  '(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|(?:thir|four|fif|six|seven|eigh|nine)teen|twentie|thirtie)th)';
const DAY = `(?:${DAY_NUMBER}(?:st|nd|rd|th)?|(?:(?:twenty|thirty)[ -])?${ORDINAL}|${UNDER_100})`;
const FULL_YEAR = '(?:19|20)\\d\\d';
const SPOKEN_YEAR = `(?:(?:nineteen|twenty)[ -](?:oh? ${ONES}|${TEENS}|${TENS}(?:[ -]${ONES})?)|two thousand(?:(?: and)? ${UNDER_100})?)\\b`;
const YEAR = `(?:${FULL_YEAR}\\b|'\\d\\d\\b|${SPOKEN_YEAR}|(?<=, |of |[dht] )[3-9]\\d(?=$|[.,](?!\\d)| and))`;
const GAP = '[ ,./-]{1,3}';
const DAY_AND_MONTH = `(?:${MONTH}(?:${GAP})?(?:the )?${DAY}|${DAY}${GAP}(?:day )?(?:of )?${MONTH})\\b`;
const inFigures = (gap: string): string =>
  `(?:${MONTH_NUMBER}${gap}${DAY_NUMBER}|${DAY_NUMBER}${gap}${MONTH_NUMBER})`;
const FIGURE_GAP = '(?: ?[./-] ?| | slash | dash )';
const LINK = "(?:'s)?[ :#=,(-]{0,4}(?:(?:is|was|as|of|on|the|reads?|said|listed)[ :]{1,5}){0,4}";

const isFullDate = (hit: Hit): boolean =>
  !(/[05]0$/.test(hit.words) && isMeasurement(`2${hit.after}`)) && !isCareerDate(hit);

/** "8/9/10" is a date or three scores. */
function isShortDate(hit: Hit): boolean {
  const saysDate = /\b0\d/.test(hit.words) || /\b(?:on|since|until|dated?) $/.test(hit.before);
  const sense = senseOf(hit);
  const isSeries = saysDate
    ? isMeasurement(`2${hit.after}`)
    : sense === 'measures' ||
      (sense === null && (isRegular(hit.words) || /\b(?:were|went|gave) $/.test(hit.before)));
  return !isSeries && !isCareerDate(hit);
}

/** Three figures that read as a date, which the rules here decide and no other. */
export const DATE_IN_FIGURES = new RegExp(
  `^(?:${inFigures('-')}-(?:19|20)?\\d\\d|${FULL_YEAR}-${MONTH_NUMBER}-${DAY_NUMBER})$`,
);

export const DATE_RULES: Rule[] = [
  {
    needs: /(?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec).{0,40}(?:\d\d|nineteen|twenty|thousand)/,
    pattern: pattern(`\\b${DAY_AND_MONTH}${GAP}(?:of |in )?${YEAR}`),
    when: isFullDate,
  },
  {
    needs: /nineteen|twenty|thousand|slash/,
    pattern: pattern(
      `\\b(?:${ONES}|ten|eleven|twelve)(?:,? | slash )(?:oh )?${UNDER_100}(?:(?:,? | slash )${SPOKEN_YEAR}| slash ${UNDER_100})`,
    ),
    when: isFullDate,
  },
  ...[
    `\\b${DAY_NUMBER}[/-]?${MONTH}[/-]?(?:${FULL_YEAR}|\\d\\d)\\b`,
    `\\b${FULL_YEAR}(?:[ ./-]${MONTH_NUMBER}|[ /-]${MONTH})[ ./-]${DAY_NUMBER}(?!\\d|[ -]?h)`,
    `\\b${inFigures(FIGURE_GAP)}(?:${FIGURE_GAP}|, ?| of )(?:${FULL_YEAR}|'\\d\\d)\\b`,
  ].map((source) => ({ pattern: pattern(source), when: isFullDate })),
  {
    pattern: pattern(
      `(?<![\\d./-])\\b(?:${['/', '-', '\\.'].map((gap) => inFigures(gap) + gap).join('|')})\\d\\d\\b(?![/-]\\d)`,
    ),
    when: isShortDate,
  },
  {
    needs: /\b(?:d\.? ?o\.? ?b|birth|born|b-?day)/,
    pattern: pattern(
      `\\b(?:(d\\.? ?o\\.? ?b\\.?|date of birth|birth ?date)|born|birthday|b-?day)${LINK}` +
        `(${DAY_AND_MONTH}|\\d[\\d ./-]{1,10}\\d|${NUMBER_WORD}(?:,?[ -]${NUMBER_WORD}){1,9})`,
    ),
    // A baby is also born "34 weeks", "thirty two weeks", "36 5/7" or "1998".
    when: ({ parts: [label = '', date = ''], after }) =>
      !isMeasurement(date + after) &&
      (label !== '' || !/^(?:\d+|[2-4]\d \d\/7|[a-z]+ty[ -][a-z]+)$/.test(date)),
  },
];
