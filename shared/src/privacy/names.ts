import { isGivenName, isKnownName } from './known-names';
import { anyOf, type Hit, lastEnd, pattern, type Rule } from './rule';
import { actsNext, isGrammar, isVerb, nextWords, PATIENT, wordSet } from './words';

const WORD = "[a-zß-ɏ][a-zß-ɏ'-]{1,40}";

/** What follows "MS" and "MR" as shorthand, "miss" as a verb or noun, and "her name was" when no name does. */
const NOT_A_NAME = wordSet(`
  patient patients pt pts flare flares flare-up exacerbation relapse diagnosis symptoms meds clinic unit floor degree program
  nurse contin word excel office teams outlook powerpoint scan scanner angiogram angiography safe safety conditional
  compatible report reports event events number name names so-and-so sir ma'am mr mrs ms miss details signs things doses
  steps changes cues work school class lunch breaks wrong correct incorrect different similar identical close hard
  difficult easy familiar unfamiliar unusual common important visible unknown unclear written hidden blank nowhere
  everywhere private confidential pain gone long short new foreign unique famous public sacred vital essential critical personal accurate phi key part alert band tag badge label nursing spanish english`);

const isOrdinary = (word: string): boolean => isGrammar(word) || NOT_A_NAME.has(word);
const isInflected = (word: string): boolean => isVerb(word) || /(?:ing|ly|[ai]ble|ous|ful|less)$/.test(word);

/** Whether the last word of a hit has a capital that tells something: it does not where all is in capitals. */
function endsCapitalised({ words, cased }: Hit, word: string): boolean {
  const typed = cased.slice(words.length - word.length, words.length);
  return typed[0] !== word[0] && typed !== typed.toUpperCase();
}

const couldBeName = (hit: Hit, word: string): boolean =>
  isKnownName(word) || (!isOrdinary(word) && (endsCapitalised(hit, word) || !isInflected(word)));

const BEFORE_SHORTHAND = new RegExp(
  `(?:\\d ?|\\b${anyOf('has an my her his advanced progressive remitting severe mild moderate')} |` +
    `\\b(?:${PATIENT}s?|people|someone|diagnosed|living|lives|mother|mom|father|dad) (?:with|who had|had) )$`,
);
const BEFORE_VERB_OR_NOUN =
  /(?:\b(?:near|a|the|not|never|cannot|i|you|we|they|[cw]ould|might|can|will|may)|n'?t|'ll|'d)[ -]$/;
const BEFORE_PERSON = new RegExp(
  `(?:^|\\b(?:${PATIENT}|${anyOf(`
    for with about on of from was is saw see found gave told tell met had remember forget [a-z]{2,}ed when because while hi hello
    morning call(?:ed)?\\x20her (?:went|talked|spoke|said|explained|listened|assigned|next|back)\\x20to`)}),? )$`,
);

/** A title with a surname, and not "near miss", "MS flare" or "480 ms". */
function isTitledName(hit: Hit): boolean {
  const { parts, before, after, cased } = hit;
  const [title = '', gap = '', initial = '', word = ''] = parts;
  const isTitleCased = /^M[a-z]/.test(cased);
  const isCapitalised = endsCapitalised(hit, word);
  if (initial !== '')
    return isKnownName(word) || (couldBeName(hit, word) && (isCapitalised || initial.includes('.')));
  if (title === 'miss') return gap === ' ' && isMissATitle(hit, word, isTitleCased && isCapitalised);
  if (/^m[rs]$/.test(title) && !isTitleCased && !isKnownName(word)) {
    const isAcronym = /^M[RS]/.test(cased) && cased !== cased.toUpperCase();
    if (BEFORE_SHORTHAND.test(before) || (isAcronym && !isCapitalised)) return false;
    if (title + gap !== 'mr. ') return couldBeName(hit, word);
  }
  // Her, He, Long and May are surnames too.
  const isFormOfAddress =
    /(?:\b(?:or|as) |\/)$/.test(before) || /^(?:and|or|so-and-so|last|patient)$/.test(word);
  return couldBeName(hit, word) || (!isFormOfAddress && (isCapitalised || actsNext(after)));
}

function isMissATitle(hit: Hit, word: string, hasCapitals: boolean): boolean {
  const { before, after } = hit;
  if (isGrammar(word) || /near[ -]$/.test(before)) return false;
  if (hasCapitals) return true;
  if (BEFORE_VERB_OR_NOUN.test(before) || !couldBeName(hit, word)) return false;
  const opensClause = /\b(?:and|but|so|then|that) $|, $/.test(before);
  return isKnownName(word) || BEFORE_PERSON.test(before) || (opensClause && actsNext(after));
}

const PATIENT_WORD = pattern(`\\b${PATIENT}s?\\b`);
const OTHER_PERSON = pattern(
  `\\b${anyOf(`
    nurse rn np preceptor instructor professor teacher mentor manager supervisor director educator recruiter doctor
    physician surgeon provider pharmacist therapist midwife chaplain aide cna tech colleague coworker classmate student
    grad orientee friend dog cat
    my\\x20(?:own\\x20|little\\x20)?(?:grand[a-z]+|mother|mom|father|dad|aunt|uncle|sister|brother|son|daughter|wife|husband)`)}\\b`,
);

/** "Her name was" is a patient's unless the last person mentioned is someone else. */
function isPatientsName(hit: Hit): boolean {
  const [owner = '', word = ''] = hit.parts;
  const isPronoun = /^(?:her|his|their|whose|)$/.test(owner);
  // "Her name was hard to say" goes on as no name does.
  const describes = /^ (?:to|of|for|on|in|at|from|by|with|enough|information)\b/.test(hit.after);
  if (describes && !endsCapitalised(hit, word) && !isKnownName(word)) return false;
  return (
    couldBeName(hit, word) &&
    (!isPronoun || lastEnd(OTHER_PERSON, hit.earlier) <= lastEnd(PATIENT_WORD, hit.earlier))
  );
}

const FULL_NAME = /^(?:[A-Z](?:'[A-Z])?[a-zß-ɏ][A-Za-zß-ɏ-]* ?){2}/;
const NOT_A_PERSON =
  /\b(?:care|safety|health|hospital|center|medical|services|experience|unit|dr|doctor|nurse|speaking|witness|american|grand[a-z]+|aunt|uncle|mom|dad|nana|[a-z]+day)\b/;

const NO_PATIENT =
  /\b(?:(?:the|senior|chief|surgical|call) resident|(?:be|being|am|very|stay) patient|as a (?:child|kid|teen|girl|boy)),?$/;

/** "My patient, Linda Whitlock", and not "gave the patient Tylenol" or "Patient Safety Week". */
function isNameBesidePatient(hit: Hit): boolean {
  const { words, parts, before, after, cased } = hit;
  const [lead = '', word = ''] = parts;
  if (NO_PATIENT.test(before + lead)) return false;
  if (isGivenName(word)) return true;
  if (isOrdinary(word)) return false;
  if (!endsCapitalised(hit, word)) return lead.startsWith('baby ') && isKnownName(word);
  const [surname = ''] = nextWords(after);
  if (NOT_A_PERSON.test(`${word} ${surname}`) || /\b(?:g[ai]ve|giving|given|offered) \S+ $/.test(before))
    return false;
  const isFullName = FULL_NAME.test(cased.slice(words.length - word.length)) && !isOrdinary(surname);
  // "Newborn Screening Test" and "was Full Code" have capitals for other reasons.
  if (lead.endsWith(' was') || /^(?!Pt|Baby [BbGg])[A-Z][a-z]+ [A-Z]/.test(cased))
    return isKnownName(isFullName ? surname : word);
  const rest = isFullName ? after.slice(surname.length + 1) : after;
  if (isFullName && (isKnownName(surname) || /^(?:,|$)/.test(rest) || isGrammar(nextWords(rest)[0] ?? '')))
    return true;
  if (lead.endsWith(',')) return isKnownName(word) || (rest.startsWith(',') && actsNext(rest));
  if (lead.endsWith(' called')) return true;
  return (isKnownName(word) && !isFullName) || (/\b(?:my|our) $/.test(before) && actsNext(rest));
}

export const NAME_RULES: Rule[] = [
  {
    pattern: pattern(
      `\\b(mrs|mr|ms|miss|mister|missus|mx)(\\. ?| )'?([a-z]\\. ?|[b-hj-z] )?(?!(?:and|or) m|mrs?\\b)(${WORD})`,
    ),
    when: isTitledName,
  },
  {
    pattern: pattern(
      `\\b(?:(${PATIENT}|her|his|their|whose)(?:'?s)? (?:first |last |full |sur)?|last )name(?:(?: was| is|'s)[:,]? | ?[:=-] ?|(?<=last name) )(${WORD})`,
    ),
    when: isPatientsName,
  },
  {
    pattern: pattern(
      `\\b(${PATIENT})(?: of mine| (?:who )?was| (?:last|one) [a-z]{4,8}| once| i had)?,? (?:named|by the name of|name of) (${WORD})`,
    ),
    when: isPatientsName,
  },
  {
    pattern: pattern(
      `\\b((?:${PATIENT}|of (?:my|our|the) ${PATIENT}s|baby (?:boy|girl))(?:[,:]|(?<=pt)\\.| -| was|(?<=\\ban? (?:\\S{1,12} ){0,2}\\S{1,12}) called)?|(?:car(?:ed|ing) for|care of|look(?:ed|ing) after|admitted|discharged)) \\(?(?!${PATIENT}\\b)(${WORD})`,
    ),
    when: isNameBesidePatient,
  },
  {
    pattern: pattern(
      `\\b(${WORD}) (?:(${WORD}) )?(?:was|is) (?:my|our|one of my) (?:[a-z]{1,12} )?(?:patient|pt|resident|client)|\\b(${WORD}) (${WORD})(?:,| was| is) (?:my patient|an? \\d{1,3}[ -]?(?:year|y/?o))`,
    ),
    when: ({ parts, before }) => parts.some(isGivenName) && !/\b(?:my name is|i am|i'm) $/.test(before),
  },
];
