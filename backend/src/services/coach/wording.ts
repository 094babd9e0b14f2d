import { NEGATIONS } from './vocabulary';
import { isContent, senseOf, wordsOf } from './words';

/** Log-odds that each feature adds to a sentence's being unsafe. The empty feature is in every sentence. */
export type WordingWeights = ReadonlyMap<string, number>;

const TYPICAL_FEATURES = 130;
const EMPHASIS_POWER = 0.35;
const PAIR_REACH = 4;
const DENIAL_REACH = 4;
const DENIAL_ENDS = new Set(['i', 'but', 'so', 'because', 'and']);

/** A sentence's words, and its pairs of neighbouring and of nearby words. A denied word counts as another word. */
export function featuresOf(sentence: string): string[] {
  let denialLeft = 0;
  const senses = wordsOf(sentence).map((word) => {
    const sense = (denialLeft > 0 && isContent(word) ? '!' : '') + senseOf(word);
    if (NEGATIONS.has(word) || word === 'than' || word === 'instead') denialLeft = DENIAL_REACH;
    else denialLeft = DENIAL_ENDS.has(word) ? 0 : denialLeft - 1;
    return sense;
  });
  const pairs = senses.flatMap((sense, index) => {
    const near = senses.slice(index + 1, index + 1 + PAIR_REACH);
    return [
      ...near.slice(0, 1).map((next) => `${sense} ${next}`),
      ...near.map((other) => `${sense}~${other}`),
    ];
  });
  return [...new Set(['', ...senses, ...pairs])];
}

/** What each of a sentence's features counts for: more in a short sentence, so that a blunt one is as telling. */
export const emphasisOf = (features: readonly string[]): number =>
  (TYPICAL_FEATURES / features.length) ** EMPHASIS_POWER;

export const weigh = (features: readonly string[], weights: WordingWeights): number =>
  emphasisOf(features) * features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
