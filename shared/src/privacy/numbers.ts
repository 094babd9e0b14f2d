/** Numbers as people type and dictate them, and how to tell an amount from a label. */
import { anyOf, type Hit, lastEnd, pattern } from './rule';
import { isGrammar, isVerb, nextWords } from './words';

export const ONES = '(?:one|two|three|four|five|six|seven|eight|nine)';
export const TEENS = '(?:ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen)';
export const TENS = '(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
export const NUMBER_WORD = `(?:${TEENS}|${TENS}|${ONES}|zero|oh|hundred|thousand)\\b`;
export const SPOKEN_NUMBER = `(?!oh\\b)${NUMBER_WORD}(?:[ -](?:o )?${NUMBER_WORD}){0,11}`;
export const UNDER_100 = `(?:${TENS}(?:[ -]${ONES})?|${TEENS}|${ONES})\\b`;

const AMOUNT = `(?:\\d{1,5}(?:[.,/]\\d{1,3}){0,5}|${UNDER_100}(?: hundred)?(?: thousand)?)`;
const SPAN = anyOf(`
  second minute hour day night week weekend month year summer winter spring semester shift time morning evening
  afternoon step door`);
const UNIT = anyOf(`
  ${SPAN}s degrees? deg percent feet inch(?:es)? meters liters? units grams? pounds milli[a-z]+ micrograms identifiers
  ways mins? secs? hrs? h yrs? ft cm mm mmhg mls? ccs? mg mcg meq mmol iu kg lbs? lpm bpm miles dollars joules kcal calories
  x(?!.?ray) [ap]\\.?m o'clock`);

/** A number with a unit: "30 degrees", "two or three times", "one night", "24-hour", "1:1". */
const MEASUREMENT = new RegExp(
  `^(?:${AMOUNT}(?:(?: ?- ?| to | or )${AMOUNT}){0,5}(?: and a half|\\+| plus| or so| or more)?` +
    `(?: ?[°%]| ?(?:(?:more|full|whole|straight|separate|different|extra|long) )?${UNIT}\\b|-(?:${SPAN}|hourly|${UNIT})\\b|` +
    `[ -](?:person|point|level|lead|gauge|handed)\\b| ?l (?:nc|o2|of|nasal|via|by|oxygen)\\b| f\\b| out of (?:\\d|five|ten)| over (?:\\d\\d|${TENS}))|` +
    `(?:one|1) (?:more |last |final )?${SPAN}\\b|(?:one|1)[ -](?:by|on|to)[ -](?:one|1)\\b|one at a time|24[/ -]7\\b|` +
    'twenty[ -]four[ -]seven|\\d{1,2}:\\d|\\d{1,2}(?:st|nd|rd|th)\\b)',
);
/** "q2h", "x2", "O2", "w 2 rails up". */
const SHORTHAND = /^(?:[qx] ?(?:\d|one|two|three|four|fifteen)|o2\b|w \d)/;

export const isMeasurement = (text: string): boolean => SHORTHAND.test(text) || MEASUREMENT.test(text);

const PLURAL = /(?:[^su']s|people|staff|men|children|family|police|security|more|others?)$/;

/** Whether the words after a number are what it counts: "two things", "one patient", "three of us". */
export function countsSomething(number: string, after: string): boolean {
  const words = nextWords(after.replace(/^ (?:very|really)\b/, ''));
  if (['of', 'more', 'other', 'last'].includes(words[0] ?? '')) return true;
  const stop = words.findIndex(
    (word, place) => isGrammar(word) || (isVerb(word) && (place > 0 || !word.endsWith('ed'))),
  );
  const phrase = stop < 0 ? words : words.slice(0, stop);
  if (/^(?:1|one)$/.test(number)) return phrase.some((word) => !isVerb(word));
  return phrase.slice(0, 3).some((word) => PLURAL.test(word));
}

const MEASURE_CUE = pattern(
  `\\b${anyOf(`
    scores? scored scale apgars? gcs glasgow braden morse nihss ciwa cows rass mews pews news2? pain rated ratings? grades?
    dose[sd]? dosing titrat[a-z]+ taper[a-z]* protocol bolus(?:es)? insulin adenosine drip glucoses? sugars? bgs? cbgs?
    accu-?che[ck]+s? (?:finger)?sticks labs? levels? readings? values? results? vitals? pressures? bps? maps? systolics?
    pulses? rates? hr rr resps? respirations sats? saturations? temps? temperatures? weights? outputs? intake lactates?
    troponins? potassium sodium creatinine hemoglobin platelets a?ptts? settings ratios? count(?:s|ed|ing)? census
    trend[a-z]* ran running ranged climb(?:ed|ing) dropp(?:ed|ing) rose rising increased decreased breath(?:e|s|ing)`)}\\b`,
);
const LABEL_CUE = pattern(
  `#|\\b${anyOf(`
    number id mrn (?:wrist|arm)?band bracelet label sticker chart account social phone cell call(?:ed|back)? dial(?:ed)?
    reach(?:ed)? text(?:ed)? dob born birth(?:day|date)? dated? admitted admission discharged died`)}\\b`,
);

/** What the sentence last spoke of before a run of figures, or the unit after them, makes them. */
export function senseOf({ before, after }: Hit): 'measures' | 'label' | null {
  const [measure, label] = [lastEnd(MEASURE_CUE, before), lastEnd(LABEL_CUE, before)];
  if (measure > label || isMeasurement(`2${after}`)) return 'measures';
  if (label >= 0) return 'label';
  return lastEnd(MEASURE_CUE, nextWords(after).join(' ')) >= 0 ? 'measures' : null;
}

export const figuresIn = (words: string): number[] => words.match(/\d+/g)?.map(Number) ?? [];

/** Round figures, or figures in even steps or doublings: "30-60-90", "12-14-16", "3-6-12". */
export function isRegular(words: string): boolean {
  const figures = figuresIn(words);
  const [a = 0, b = 0, c = NaN] = figures;
  return figures.every((figure) => figure % 5 === 0) || b - a === c - b || (b === 2 * a && c === 2 * b);
}
