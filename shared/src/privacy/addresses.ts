import { isMeasurement, SPOKEN_NUMBER } from './numbers';
import { anyOf, type Hit, pattern, type Rule } from './rule';
import { isGrammar, isVerb } from './words';

const STREET = anyOf('street avenue ave boulevard blvd road rd lane ln terrace parkway pkwy highway hwy');
/** These also mean a doctor, a scan, a commute or a manner. */
const MAYBE_STREET = anyOf('st drive dr court ct way place pl circle cir trail loop square pike route plaza');
const HOUSE = `(?:[1-9]\\d{0,4}[a-d]?|${SPOKEN_NUMBER})`;
const NAME = "(?:(?:[a-z][a-z'-]{0,20}|[nsew]\\.|\\d{1,3}(?:st|nd|rd|th)) ){1,4}?";
const HOME =
  '\\b(?:(?:liv(?:e[sd]?|ing)|resid(?:e[sd]?|ing)|home|house|apartment)(?: alone| is| was)? (?:at|on|to)|address(?: is| was| as|:)?) ';
const AFTER_HOME = new RegExp(`${HOME}$`);

const isStreetName = (name: string): boolean =>
  name
    .trim()
    .split(' ')
    .every(
      (word) =>
        word === 'first' ||
        !(isGrammar(word) || isVerb(word) || /^(?:way|minute|hour|miles?|blocks?)$/.test(word)),
    );

const OTHER_SENSE =
  / (?:(?:first|second|third|\d+[a-z]+) place|(?:head|chest|stat|lead) [cs]t|street (?:drug|medicine|outreach)|road (?:rash|accident))/;

/** A number, a name and a word for a street. Without capitals, the sentence must also point to a place. */
function isAddress({ words, parts, before, after, cased }: Hit): boolean {
  const [house = '', name = '', street = ''] = parts;
  if (!isStreetName(name) || isMeasurement(words) || OTHER_SENSE.test(words + after.slice(0, 9)))
    return false;
  const hasCapitals = /[A-Z\d][a-z.]* [A-Z][a-z]+$/.test(cased.slice(0, words.length));
  if (hasCapitals || AFTER_HOME.test(before)) return true;
  const isSmallNumber = /^(?:\d|[a-z]+)$/.test(house);
  if (street !== '') return !isSmallNumber || /\bat $/.test(before);
  if (!/\b(?:at|to|from) $/.test(before) || !/^\d/.test(house)) return false;
  return after === '' || !(isSmallNumber || / (?:dr|ct)$/.test(words));
}

export const ADDRESS_RULES: Rule[] = [
  {
    needs: new RegExp(` (?:${STREET}|${MAYBE_STREET})\\b`),
    pattern: pattern(`(?<![\\w:/.-])(${HOUSE}),? (${NAME})(?:(${STREET})|${MAYBE_STREET})\\b`),
    when: isAddress,
  },
  {
    pattern: pattern(`${HOME}(?:(\\d{2,5}) ([a-z]{3,20})|(${NAME})${STREET})\\b`),
    when: ({ words, parts: [house = '', ...names] }) =>
      isStreetName(names.join('')) &&
      !isMeasurement(`${house} ${names[0]}`) &&
      !/^(?:home|house) at \d{2,4} |^home (?:on|to) \d/.test(words),
  },
  {
    pattern:
      /\b(?:p\.? ?o\.? box|apt\.?|apartment|zip(?: code)?(?: is| was)?)(?: number)?[ #:]{0,3}(\d{1,5}[a-z]?)\b/g,
    when: ({ parts: [number = ''], after }) => !isMeasurement(number + after),
  },
];
