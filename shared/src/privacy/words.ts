/** The classes of word that tell an identifier from ordinary speech when capitals and commas are missing. */
import { anyOf } from './rule';

export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Words of grammar, which are neither names nor things that can be counted. */
export const GRAMMAR = wordSet(`
  a about above across after again against ago all almost alone along already also always am among an and another any
  anyone anything are around as at away back be because been before behind being below beside between both but by can
  cannot could did does down during each either else enough even ever every everyone everything few first for from had
  has have he her here hers herself him himself his how however i if in inside instead into is it its just last later
  less like many may me might mine more most much must my near needs neither never next no nobody none nor not nothing
  now of off often on once one only onto or other our out outside over per please plus quite rather right same several
  she should since so some someone something sometimes soon still such than that the their them then there these they
  this those though through throughout till to today tomorrow tonight too toward twice two three four five under unless
  until up upon us versus very via vs was we were what whatever when whenever where whether which while who whom whose
  why will with within without would yesterday yet you your`);

/** Common verbs whose form does not show that they are verbs. */
const VERBS = wordSet(`
  asks became becomes began calls came comes complains desats fell feels felt found gave gets goes got hit keeps kept knew
  left lives looks lost made makes means put ran rang refuses said sat says seems spoke starts stood takes tells thought
  threw told took wants went woke`);

export const isGrammar = (word: string): boolean => GRAMMAR.has(word.replace(/n't$|'[a-z]{1,2}$/, ''));
export const isVerb = (word: string): boolean => VERBS.has(word) || /^[a-z]{2,}[^e]ed$/.test(word);

/** The words that open `text`, up to the first mark of punctuation. */
export const nextWords = (text: string): string[] =>
  /^(?: [a-z][a-z'-]*){1,4}/.exec(text)?.[0].slice(1).split(' ') ?? [];

export const PATIENT = anyOf(`
  patient pt resident client man woman lady gentleman guy boy girl baby infant newborn toddler child kid kiddo teen
  teenager veteran male female admit admission year[-\\x20]old`);

/** Whether the words after a name or a label go on to say something of a person. */
export function actsNext(after: string): boolean {
  const [next = ''] = nextWords(after.replace(/^,/, ''));
  return isVerb(next) || /^(?:was|is|had|has|who|did|needs|[cw]ould)(?:n'?t)?$/.test(next);
}
