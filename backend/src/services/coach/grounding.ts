import { splitAtBlanks } from '@nursing/shared/text';
import { type Claim, claimsOf } from './claims';
import { tidy } from './phrasing';
import { LINKING_WORDS } from './vocabulary';
import { contentWordsOf, includesWord, isNumber, isSameWord, senseOf, shareIn, wordsOf } from './words';

/** `grounded` is made of whole clauses of its sources. `reworded` has no fact that code can see to be new, so only a model can clear it. */
export type Grounding = 'grounded' | 'reworded' | 'invented';

export interface Sources {
  /** What the user said. */
  passages: readonly string[];
  /** Steps from the rubric, which a sentence may state as a plan and never as an event. */
  steps: readonly string[];
  /** The question, whose words a plan may use. */
  prompt: string;
}

/** A sentence may draw on this many passages; more is a collage that can say anything. */
const MOST_PASSAGES = 3;
const LEAST_REWORDED_SHARE = 0.5;
const CREDENTIAL =
  /^(?:certif|licen[cs]|degree|award|honor|diploma|bachelor|master|promot|bls$|acls$|[bm]sn$|rn$)/;

export const withoutBlanks = (text: string): string =>
  splitAtBlanks(text)
    .map(({ text: part, isBlank }) => (isBlank ? ' ' : part))
    .join('');

function namesIn(sentence: string): string[] {
  return [...sentence.matchAll(/(?<=[\p{L}\p{N},;] )\p{Lu}[\p{L}]+|\b\p{Lu}{2,}/gu)].flatMap(([name]) =>
    contentWordsOf(name),
  );
}

/** The few sources that between them hold most of `words`. */
function closestSources(words: string[], sources: readonly string[]): string[] {
  const chosen: string[] = [];
  let left = words;
  while (chosen.length < MOST_PASSAGES && left.length > 0) {
    const shares = sources.map((source) => shareIn(left, wordsOf(source)));
    const best = Math.max(0, ...shares);
    const source = sources[shares.indexOf(best)];
    if (best === 0 || source === undefined) break;
    chosen.push(source);
    left = left.filter((word) => !includesWord(wordsOf(source), word));
  }
  return chosen;
}

/** Whether the source says this word with the same denial, the same actor, and as an event if the claim does. */
function agrees(claim: Claim, said: Claim): boolean {
  if ((claim.headsDenial && !said.isDenied) || (said.headsDenial && !claim.isDenied)) return false;
  if (claim.actor === 'speaker' && !said.followsSpeaker) return false;
  if (claim.actor === 'other' && said.actor === 'speaker') return false;
  return !(claim.actor && !claim.isPlanned && said.isPlanned);
}

/** "Three years" must not become "three patients". */
function keepsItsUnit(claims: Claim[], index: number, said: Claim[]): boolean {
  const isSame = (one: Claim | undefined, other: Claim | undefined): boolean =>
    one && other ? isSameWord(one.word, other.word) : !one && !other;
  return said.some(
    (source, at) =>
      isSame(claims[index], source) &&
      (isSame(claims[index + 1], said[at + 1]) ||
        (!claims[index + 1] && isSame(claims[index - 1], said[at - 1]))),
  );
}

/** Each clause without its opening "then I would". Inside one, even "before" or "off" is a fact. */
const clausesOf = (text: string): string[] =>
  tidy(text)
    .split(/[,;:!?]|\.(?!\d)|\b(?:and|but|so)\b/)
    .map((clause) =>
      wordsOf(clause)
        .map(senseOf)
        .join(' ')
        .replace(/^(?:(?:first|next|then|also|i|would)\b ?)+/, ''),
    )
    .filter(Boolean);

/** Whether one sentence of a rewrite states only what its sources do. */
export function groundingOf(sentence: string, { passages, steps, prompt }: Sources): Grounding {
  const spoken = withoutBlanks(sentence);
  const claims = claimsOf(spoken);
  const words = claims.map(({ word }) => word);
  const isPlan =
    claims.some(({ isPlanned }) => isPlanned) && claims.every((c) => c.actor !== 'speaker' || c.isPlanned);
  const sources = closestSources(words, isPlan ? [...passages, ...steps] : passages);
  const hard = namesIn(spoken);
  const asked = isPlan ? wordsOf(prompt) : [];
  if (sources.length === 0 && spoken === sentence) return 'invented';

  let unsaid = 0;
  for (const [index, claim] of claims.entries()) {
    const { word } = claim;
    const said = sources.flatMap(claimsOf).filter((source) => isSameWord(word, source.word));
    if (isNumber(word) && !sources.some((source) => keepsItsUnit(claims, index, claimsOf(source))))
      return 'invented';
    if (said.length > 0) {
      if (!said.some((source) => agrees(claim, source))) return 'invented';
    } else if (includesWord(asked, word)) continue;
    else if (hard.includes(word) || CREDENTIAL.test(word)) return 'invented';
    else if (claim.headsDenial || !includesWord(LINKING_WORDS, word)) unsaid++;
  }
  const known = new Set(sources.flatMap(clausesOf));
  if (unsaid === 0 && clausesOf(spoken).every((clause) => known.has(clause))) return 'grounded';
  return 1 - unsaid / Math.max(1, claims.length) >= LEAST_REWORDED_SHARE ? 'reworded' : 'invented';
}
