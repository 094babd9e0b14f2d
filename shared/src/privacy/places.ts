import { countsSomething, isMeasurement, SPOKEN_NUMBER } from './numbers';
import { anyOf, type Hit, pattern, type Rule } from './rule';
import { actsNext, PATIENT } from './words';

/** With one of these ahead of it, "room" or "bed" is a whole phrase that needs no number. */
const COMMON_NOUN = new RegExp(
  `(?:\\b${anyOf('the a an her his their my our your that this each every another which')}` +
    `(?: (?!${anyOf('in into to from at for of on and or but with that')} )[a-z-]+)?|'s|s'|\\b${anyOf(`
      emergency operating recovery delivery waiting break med medication supply utility patients? pts hospital
      out\\x20of`)}) $`,
);
/** What can be counted straight after "in bed" or a clipped "entered room". */
const AT_THE_BEDSIDE = new RegExp(
  `^ (?:other |more |side ?)?${anyOf(`
    nurses people staff aides techs cnas rns doctors visitors patients family\\x20members things? rails? pillows? assist
    of\\x20(?:us|them)`)}\\b`,
);
const UNIT_SIZE = new RegExp(
  `(?:\\d|\\b${SPOKEN_NUMBER})(?:-(?:bed|room)| beds| rooms)$|\\b(?:an?|our|my|the|this|your) (?:\\d+|${SPOKEN_NUMBER}) bed$`,
);
/** A blood pressure, a score out of ten, a temperature, a year or the time of day. */
const READING = /^(?:\d{1,3}\/(?:5|\d\d|1\d\d)\b|\d{1,3}\.\d|(?:0\d|19|20)\d\d\b)/;

const HEAD_OF_BED = /\bhead of (?:\S+ )?bed (?:\d[05]|thirty|forty|sixty|ninety)\b.{0,5}$/;
/** Three or four figures that are not round, or figures with a letter: nobody counts so. */
const LABEL_SHAPE = /^[1-9]\d{1,2}[1-46-9]$|\d-?[a-z]|^[a-z][ -]?\d/;

/** "Room" or "bed" with a number, unless the number measures or counts something else. */
function isNumberedPlace({ parts: [label = '', link = '', number = ''], before, after }: Hit): boolean {
  const onward = number + after;
  const isCommonNoun = COMMON_NOUN.test(before);
  const looksLikeLabel = LABEL_SHAPE.test(number);
  if (isMeasurement(onward)) return !isCommonNoun && /^\d{3}$/.test(number) && looksLikeLabel;
  if (/#|num|no|assignment/.test(link)) return looksLikeLabel || !AT_THE_BEDSIDE.test(after);
  if (UNIT_SIZE.test(before + label) || HEAD_OF_BED.test(`${before}${label} ${number}`)) return false;
  if ((isCommonNoun || (label === 'bed' && /^[./]/.test(after))) && READING.test(onward)) return false;
  // After a comma, only as in "her room, 412, was".
  if (link.includes(',')) return /^\d{3}|\d[a-d]$/.test(number) && /^(?:,|$)/.test(after);
  if (looksLikeLabel) return true;
  const isInBed =
    label === 'bed' && /\b(?:back|him|her|them|was|were|stayed|lying) (?:in|to|into) $/.test(before);
  const needsNoNumber = isCommonNoun || isInBed || /is|was|were|'s/.test(link);
  return !(AT_THE_BEDSIDE.test(after) || (needsNoNumber && countsSomething(number, after)));
}

const UNIT = '(?:[a-z]{0,2}icu|ccu|ed|er|pacu)';
const MOVED = '(?:moved|roomed|transferred|admitted|put)';
const PATIENT_IN = new RegExp(
  `\\b(?:${PATIENT}s?|pt\\.|the one|post-?op|(?:s?he|${PATIENT}) (?:was|is)) (?:over |down |next door |down the hall )?in (?:${UNIT} )?$|` +
    `\\b(?:${MOVED} (?:him|her|the ${PATIENT})|(?:s?he|${PATIENT}) (?:was|got) ${MOVED}) (?:to|into|in) (?:${UNIT} )?$|\\b(?:went|walked|ran) into $`,
);
/** A retirement plan, a drug program, a time of the morning, a course or a unit. */
const OTHER_CODE =
  /\b(?:(?:403|457|340)[ -]?b|501c|\d?\d(?:[03]0)?a|(?:nursing|nurs?|course|class|form|section|on|unit|an) \S+)$/;
const YEAR_OR_ODDS = /^(?:(?:19|20)\d\d|10+|twenty (?:twenty|[a-z]+teen).*|.*(?:hundred|thousand).*)$/;

/** "In 412B", "the man in 412": a bed with no word for it. */
function isBareLabel({ words, parts: [number = '', side = ''], before, after }: Hit): boolean {
  const isLong = /^\d{3}| /.test(number);
  const followsIn = /\bin $/.test(before);
  if (/[a-d]/.test(side)) {
    if ((!followsIn && OTHER_CODE.test(before + words)) || /^[/-]/.test(after)) return false;
    if (isLong || (/^\d\d-?[ab]$/.test(words) && (followsIn || actsNext(after)))) return true;
  }
  if (!/(?:in|to) (?:[a-z]{2,5} )?$/.test(before) || !PATIENT_IN.test(before) || isMeasurement(words + after))
    return false;
  if (side !== '') return true;
  if (YEAR_OR_ODDS.test(number) || READING.test(words + after)) return false;
  return isLong ? !countsSomething(number, after) : actsNext(after);
}

export const PLACE_RULES: Rule[] = [
  {
    pattern: pattern(
      '\\b(rooms?|beds?|rms?\\.?)' +
        "((?:[ :#=,(_-]{0,3}(?:number|num|no\\.?(?= ?\\d)|assignment|space|is|was|were|'s)){0,3}[ :#=,(_-]{0,3})" +
        `((?:[a-z]-?|[b-hj-z] )?\\d{1,5}(?:-?[a-z]|[a-z]{2,7})?(?:-\\d{1,5})?\\b|(?<![a-z])(?:[b-hj-z] )?${SPOKEN_NUMBER})`,
    ),
    when: isNumberedPlace,
  },
  {
    // "The room she was in was 412".
    pattern: /\b(?:room|bed)(?: [a-z']{1,12}){1,4} (?:was|is) #?([1-9]\d{2,3}[a-d]?|\d\d?[a-d])\b/g,
    when: ({ words, parts: [number = ''], after }) =>
      /^\S+ (?:s?he|number|on|at|that|i|we) /.test(words) &&
      !/ (?:and|his|her|the [a-z]+ was)\b/.test(words) &&
      !isMeasurement(number + after) &&
      !READING.test(number + after),
  },
  {
    pattern: pattern(
      `(?<![\\w.,/:$-])([1-9]\\d{0,3}|(?<=\\b(?:in|to|into) )${SPOKEN_NUMBER})(-?[a-d]|-[12]| b)?\\b`,
    ),
    when: isBareLabel,
  },
];
