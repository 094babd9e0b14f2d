import { DATE_IN_FIGURES } from './dates';
import {
  countsSomething,
  figuresIn,
  isMeasurement,
  isRegular,
  ONES,
  senseOf,
  SPOKEN_NUMBER,
  TEENS,
  TENS,
} from './numbers';
import { anyOf, type Hit, pattern, type Rule } from './rule';

const LABEL =
  'm\\.? ?r\\.? ?n|em ar(?:e)? en|mr ?(?:#|no\\b|number)|ssn|social security|(?:patient|pt|member|medicare|medicaid) id|' +
  `${anyOf('record rec chart account acct id case encounter visit policy member insurance medicare medicaid hospital')}\\.? ?(?:#|no\\b|num(?:ber)?)`;
/** These name a record number only when a long one follows. */
const LOOSE_LABEL = `${LABEL}|medical record|med rec|patient (?:number|#)|last (?:four|4)|${anyOf('mr fin csn id acct social(?!.work) (?:wrist|arm)?band bracelet')}`;
const SAYS = anyOf('is was are were reads? said says showed ending ends ended starts started');
const LINK = `(?:'s)?[ :#=.(-]{0,4}(?:(?:${SAYS}|number|num|no|of|as|in|with|like|um|uh)\\b[ :#.,]{0,4}){0,4}`;
const CODE = `((?:[a-z]{1,3}-?|[b-hj-z] |a (?=\\d{4}))?\\d{1,12}[a-z]?(?:[ .,-]?\\d{1,12}[a-z]?){0,6}|(?:[a-z] |oh |double ){0,2}${SPOKEN_NUMBER})`;

const SPOKEN_DIGITS = pattern(`\\d|${TEENS}|${TENS}(?:[ -]${ONES}\\b)?|${ONES}|zero|\\boh?\\b|double`);

/** How many digits the words stand for: "five fifty-five" is three. */
const countDigits = (words: string): number =>
  (words.match(SPOKEN_DIGITS) ?? []).reduce((sum, word) => sum + (/ty|teen|ten|el/.test(word) ? 2 : 1), 0);

function isLabelledNumber({ words, parts: [code = ''], after }: Hit): boolean {
  if (countDigits(code) > 3) return true;
  if (isMeasurement(code + after)) return false;
  return countDigits(code) > 2 || !(/[a-z]{3}\. /.test(words) || countsSomething(code, after));
}

/** Readings in a row are of a size, and none starts with a zero. */
function isSeries(hit: Hit): boolean {
  const sense = senseOf(hit);
  if (sense === 'measures' || isRegular(hit.words)) return true;
  const figures = figuresIn(hit.words);
  return sense === null && !/\b0|\d{4}/.test(hit.words) && Math.max(...figures) <= 3 * Math.min(...figures);
}

function isDictatedNumber(hit: Hit): boolean {
  const { words } = hit;
  if (!/[a-z]/.test(words) && /\d\d|,/.test(words)) return false;
  if (/^(?:one,? two,? three|1.2.3|twenty (?:twenty|[a-z]+teen))/.test(words))
    return senseOf(hit) === 'label';
  const sense = senseOf(hit);
  const isDigitByDigit = !/ty|teen|ten|el|\d\d/.test(words);
  return sense !== 'measures' && countDigits(words) >= (isDigitByDigit || sense === 'label' ? 6 : 10);
}

const FIGURE = `(?:${TEENS}|${TENS}|${ONES}|zero|oh|\\d{1,4})\\b`;

export const RECORD_RULES: Rule[] = [
  { pattern: /\d{6,}/g },
  { pattern: /\b\d{5}\b/g, when: (hit) => /\bmrn\b/.test(hit.before) && senseOf(hit) === 'label' },
  {
    // Two long halves, unless they are years, times of day or the ends of a range.
    pattern: /\b(?![012]\d{3}-[012]\d{3}\b)\d{4,5}-\d{4,5}\b/g,
    when: (hit) => !isSeries(hit),
  },
  { pattern: /\b\d{3}[ .-]\d\d[ .-]\d{4}\b/g },
  {
    needs: new RegExp(`\\b(?:${LABEL})`),
    pattern: pattern(`\\b(?:${LABEL})${LINK}${CODE}`),
    when: isLabelledNumber,
  },
  {
    needs: new RegExp(`\\b(?:${LOOSE_LABEL})(?![a-z])`),
    pattern: pattern(`\\b(?:${LOOSE_LABEL})(?![a-z]),?(?:(?: [a-z']{1,12}){1,5},? ${SAYS})?${LINK}${CODE}`),
    when: ({ parts: [code = ''], words, after }) =>
      countDigits(code) > 3 && !isMeasurement(code + after) && !/(?:in|of) (?:19|20)\d\d$/.test(words),
  },
  {
    pattern: /(?<![\d-])\b(?=(?:-?\d){6})\d{1,5}(?:-\d{1,5}){2,11}\b/g,
    when: (hit) => !DATE_IN_FIGURES.test(hit.words) && !isSeries(hit),
  },
  {
    pattern: /\b\d{2,4}([. ])\d{2,4}(?:\1\d{2,4}){1,4}\b/g,
    when: (hit) => senseOf(hit) === 'label' && !isSeries(hit),
  },
  {
    pattern: pattern(`\\b(?=\\w)(?:(?:[,.]? |-| dash )?(?:double |o )?${FIGURE}){4,20}`),
    when: isDictatedNumber,
  },
];
