import { isKnownName } from './known-names';
import { isRegular, NUMBER_WORD, senseOf } from './numbers';
import { anyOf, type Hit, pattern, type Rule } from './rule';
import { isVerb } from './words';

const PHONE_LABEL = `(?:${anyOf('phone cell mobile telephone tel ph callback fax')}(?: number)?|(?:her|his|their|'s|contact|home) (?:number|#))`;

/** "250-500-1000 mL" and "700-1900" have a phone number's shape. */
function isRange(hit: Hit): boolean {
  const sense = senseOf(hit);
  if (/\b(?:call|dial|text)(?:ed)? $|\b(?:number|phone|cell)(?: is| was|:)? $/.test(hit.before)) return false;
  return isRegular(hit.words)
    ? !/555/.test(hit.words)
    : sense === 'measures' && /^\d{3}-[1-9]\d{3}$/.test(hit.words);
}

export const PHONE_RULES: Rule[] = [
  {
    pattern: /(?:\+?\b1[ .-]?)?(?:\(\d{3}\)|\b\d{3})[ ./-]{0,3}\d{3}[ ./-]{1,3}\d{4}(?!\d)/g,
    when: (hit) => !isRange(hit),
  },
  { pattern: /(?<![\d.,-])\b[2-9]\d\d[.-]\d{4}\b/g, when: (hit) => !isRange(hit) },
  { pattern: /\b[2-9]\d\d \d{4}\b/g, when: (hit) => senseOf(hit) === 'label' && !isRange(hit) },
  { pattern: /(?:\(\d{3}\) ?|\b\d{3}[ .-])\d{7}\b|\+\d(?:[ ().-]{0,2}\d){7,13}/g },
  {
    needs: new RegExp(`\\b${PHONE_LABEL}(?![a-z])`),
    pattern: pattern(
      `\\b${PHONE_LABEL}(?: is| was)?[ :#.(-]{0,3}(?:\\d(?:[ .,-]{0,2}\\d){6,14}|(?:,?[ -]?${NUMBER_WORD}){4,15})`,
    ),
  },
];

const AT = '(?: at (?:sign )?| ?[[(]at[\\])] ?| ?@ ?)';
const DOT = '(?: dot | ?[[(]dot[\\])] ?|\\.| \\. )';
const MAIL_HOST = anyOf('g\\x20?mail yahoo hotmail icloud aol protonmail');
const ENDING = anyOf('com org net edu gov io us co uk ca info health');
const MAIL_CUE = new RegExp(
  `@|[[(]at|\\b(?:${MAIL_HOST}|${anyOf('outlook e-?mail[a-z]* mail(?:ed)? address reach(?:ed)? contact(?:ed)? write wrote underscore')})\\b`,
);
const WEB_CUE = new RegExp(
  `\\b${anyOf(`
    look[a-z]* read[a-z]* f[io]und find (?:re)?search[a-z]* check[a-z]* appl[a-z]+ verif[a-z]+ online (?:web)?site page
    portal available guid[a-z]+ resources? courses? modules? posting posted articles? ceus? toolkit videos? handouts? information reviews questions`)}\\b`,
);

/** "Linda at example dot com" is an address, and "the guidance at cdc dot gov" a web site. */
function isMailbox({ before, words, parts: [box = ''] }: Hit): boolean {
  if (/^(?:work|worked|working|job) at /.test(words)) return false;
  if (MAIL_CUE.test(before + words) || /[\d._]/.test(box) || isKnownName(box)) return true;
  return !WEB_CUE.test(before + words) && !isVerb(box) && !/\.(?:co|us|health|gov)$/.test(words);
}

export const EMAIL_RULES: Rule[] = [
  { pattern: /(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){0,4}\.[a-z]{2,12}\b/g },
  {
    pattern: pattern(
      `(?<![\\w.+-])([\\w.+-]{1,64})${AT}(?:(?:[\\w-]{1,63} ){0,3}?[\\w-]{1,63}(?:${DOT}[\\w-]{1,63}){0,3}${DOT}${ENDING}|${MAIL_HOST})\\b`,
    ),
    when: isMailbox,
  },
];
