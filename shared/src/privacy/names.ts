const TITLE_AND_WORD =
  /\b(mrs|mr|ms|miss|mister|missus)\b(\.? ?)(?:[a-z]\.? (?=[a-z]{2}))?(?=(\p{L}[\p{L}'-]{1,40}))/giu;

const wordSet = (words: string): Set<string> => new Set(words.split(' '));

/** Words that follow a title in ordinary speech, or follow MS and MR as clinical shorthand. */
const NOT_A_SURNAME = wordSet(
  'a an the and or but so if in on at to of for from with without by as is was were are has had have who that which ' +
    'this these those it its my his her their our your me him them we he she they you any anything something nothing ' +
    'everything out when while because after before then than not no what how one plus rather instead whose would will ' +
    "i'm i'd i've i'll patient patients flare flares exacerbation relapse diagnosis symptoms clinic unit floor degree " +
    'program contin word excel office teams outlook imaging scan scanner angiogram angiography safe safety conditional ' +
    'compatible report reports reporting event events number',
);
const BEFORE_SHORTHAND = /(?:\d|\b(?:has|had|an|my|advanced|progressive|remitting|severe|mild|moderate)) ?$/i;
const BEFORE_VERB_OR_NOUN =
  /(?:\b(?:near|a|not|never|cannot|i|you|we|they|[cw]ould|might|can|will|may)|n't)[ -]$/i;
const BEFORE_PERSON =
  /(?:^|[.!?] |\b(?:for|with|about|named|called|told|asked|helped|patient|resident|was|saw|found|gave|on),? )$/i;

function introducesName(title: string, gap: string, word: string, before: string): boolean {
  if (gap === '' || NOT_A_SURNAME.has(word.toLowerCase())) return false;
  const capitalised = /^\p{Lu}/u.test(word);
  switch (title.toLowerCase()) {
    case 'miss':
      if (gap !== ' ' || BEFORE_VERB_OR_NOUN.test(before)) return false;
      return (capitalised && (title === 'Miss' || !/\bto $/i.test(before))) || BEFORE_PERSON.test(before);
    case 'mr':
    case 'ms':
      if (title === 'Mr' || title === 'Ms') return true;
      if (BEFORE_SHORTHAND.test(before)) return false;
      return title === title.toLowerCase() || word === word.toUpperCase() || (capitalised && gap === ' ');
    default:
      return true;
  }
}

/** Finds a title followed by a surname, leaving "near miss", "MS flare" and "480 ms" alone. */
export function findTitledNames(text: string): { start: number; end: number }[] {
  return [...text.matchAll(TITLE_AND_WORD)].flatMap(
    ({ 0: lead, 1: title = '', 2: gap = '', 3: word = '', index }) =>
      introducesName(title, gap, word, text.slice(Math.max(0, index - 16), index))
        ? [{ start: index, end: index + lead.length + word.length }]
        : [],
  );
}
