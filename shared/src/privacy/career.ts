import { anyOf, type Hit, pattern } from './rule';
import { PATIENT } from './words';

const CREDENTIAL = anyOf(
  'a?bsn adn asn msn dnp rn lpn lvn cna ccrn pccn cen cnor ocn acls bls cpr pals tncc nrp',
);
const POST = anyOf(`
  job role position career contract employment residency fellowship orientation preceptorship (?:ex|in)ternship practicum
  capstone clinicals rotations? program cohort school classes degree diploma`);
const FEW_WORDS = "(?: [a-z'/-]{1,15}){0,3}?";

/** A graduation, an exam, a license or the start of a job. */
const MILESTONE = pattern(
  `\\b(?:${[
    anyOf(
      'grad graduat[a-z]+ pinning pinned commencement n-?clex hesi boards licen[sc][a-z]+ (?:re)?certifi[a-z]+ hired orientation',
    ),
    `(?:worked|working|employed|been)(?: [a-z'/-]{1,15}){0,6} since`,
    '(?:start|starting|hire|exam|test|testing) date',
    `my${FEW_WORDS} (?:${CREDENTIAL}|${POST}|exams?|test|finals?|(?:first|last) day)`,
    `(?:take|taking|took|sit|sitting|sat|pass|passed|scheduled)${FEW_WORDS} (?:exam|${CREDENTIAL})`,
    `(?:start|beg[iau]n|finish|complet|earn|renew|join|bec[oa]me|been)[a-z]*${FEW_WORDS} (?:${POST}|${CREDENTIAL}|nurse|nursing|work|working|team|unit)`,
    `(?:${POST}|${CREDENTIAL})${FEW_WORDS} (?:start|beg[ia]n|end|expire|renew|exam|good|valid|current)[a-z]*`,
    `i(?:'[a-z]{1,2})?${FEW_WORDS}(?: to)? (?:available|joined|test|(?:start|started|starting|begin|began)(?=$| $| (?:on|at|as|in|with|t?here|any|after|by|full|part|[a-z]+day)\\b))`,
    '(?:available|able|ready|can|could)(?: to)? (?:start|starting|begin)',
  ].join('|')})\\b`,
);
/** "Your July 12, 2027 cohort". */
const NAMES_A_MILESTONE = /^,? (?:start|cohort|residency|graduat[a-z]+|nclex)\b/;
const SOMEONE_ELSE = new RegExp(
  `\\b(?!patient care|mother.baby)(?<!nurse |mother.)(?:${PATIENT}s?|${anyOf(`
    s?he him his her they their who son daughter wife husband mother father born birth[a-z]* dob admitted discharged
    diagnosed died death coded? fell fall surgery error incident happened`)})\\b`,
);
const ANOTHER_DEED =
  /\b(?:i|we) (?!(?:will |am |was |have |had )?(?:took|tak|pass|s[ia]t|got it|renew|earn|receiv|schedul|book|finish|expect|plan|hope|think))/;

const isAboutHer = (between: string): boolean => !SOMEONE_ELSE.test(between) && !ANOTHER_DEED.test(between);

/** The nearest person ahead of a milestone is its owner. */
const isHers = (lead: string): boolean => !SOMEONE_ELSE.test(lead.split(/\b(?:i|my)\b/).at(-1) ?? '');

/** Whether its sentence makes a date the candidate's own graduation, exam, license or start date. */
export function isCareerDate({ before, after }: Hit): boolean {
  if (NAMES_A_MILESTONE.test(after)) return isHers(before);
  const opensClause = /(?:^|, |\b(?:and|but|then|so) )(?:(?:on|as of|by|since) )?(?:the )?$/.test(before);
  if (opensClause) {
    const [next] = after.matchAll(MILESTONE);
    if (next && next.index < 30 && !SOMEONE_ELSE.test(after.slice(0, next.index + next[0].length)))
      return true;
    if (/\bon (?:the )?$/.test(before) && !/^,? (?:and|but|so)\b/.test(after) && !isAboutHer(after))
      return false;
  }
  // "During my clinicals on…" dates something that happened there.
  if (
    /\b(?:during|(?:in|at) my)(?: [a-z-]+){1,4},? on $/.test(before) &&
    !/\b(?:start|beg[ia]n)/.test(before)
  )
    return false;
  const last = [...before.matchAll(MILESTONE)].at(-1);
  if (!last) return false;
  const end = last.index + last[0].length;
  return isHers(before.slice(0, end)) && isAboutHer(before.slice(end));
}
