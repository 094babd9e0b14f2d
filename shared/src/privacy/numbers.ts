/** Pattern pieces for numbers as people type and dictate them. Every repeat is bounded. */

export const DIGIT_WORD = '(?:zero|oh|one|two|three|four|five|six|seven|eight|nine)';
const LARGE_WORD =
  '(?:ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)';
export const NUMBER_WORD = `(?:${LARGE_WORD}|${DIGIT_WORD})\\b`;
export const SPOKEN_NUMBER = `(?!oh\\b)${NUMBER_WORD}(?:[ -]${NUMBER_WORD}){0,11}`;

const AMOUNT = `(?:\\d{1,5}(?:[.,/]\\d{1,3})?|${SPOKEN_NUMBER})`;
const RANGE = `${AMOUNT}(?:(?: ?- ?| to | or )${AMOUNT})?(?: and a half)?`;
const SPAN = '(?:second|minute|hour|day|night|week|month|year|shift|time|step|morning|evening|afternoon)';
const UNIT =
  `(?:${SPAN}s|degrees?|deg|percent|feet|inch(?:es)?|meters|liters|units|grams|pounds|identifiers|ways|` +
  "mins?|secs?|hrs?|yrs?|ft|cm|mm|ml|cc|mg|mcg|kg|lbs?|kcal|calories|x|[ap]\\.?m|o'clock)\\b";

/** A number with a unit: "30 degrees", "two or three times", "one night", "24-hour", "1:1". */
export const MEASUREMENT =
  `(?:${RANGE} ?(?:[°%]|(?:more |full |whole |straight |separate |extra )?${UNIT})|${RANGE}-(?:${SPAN}\\b|${UNIT})|` +
  `(?:one|1) (?:more |last |final )?${SPAN}\\b|one[ -](?:by|on|to)[ -]one|one at a time|24/7|\\d{1,2}:\\d)`;
