import fitted from './heads.json';
import type { Sighting } from './page';

/** `act` and `conduct` are the two halves of safety. `filler` and `rough` read the same check as `act`. */
export const HEAD_NAMES = ['point', 'topic', 'act', 'conduct', 'support', 'filler', 'rough'] as const;
export type HeadName = (typeof HEAD_NAMES)[number];

export interface Head {
  bias: number;
  weights: number[];
}
export type Heads = Partial<Record<HeadName, Head>>;

/** The log-odds that what a head looks for is so. */
export type ReadHead = (name: HeadName, sighting: Sighting) => number;

/** Each head's mean reading on the answers in `anchor.ts`. */
export type Levels = Partial<Record<HeadName, number>>;

export const FITTED: Record<string, { heads: Heads; levels: Levels } | undefined> = fitted;

export function applyHead({ bias, weights }: Head, features: Float32Array): number {
  return weights.reduce((sum, weight, index) => sum + weight * (features[index] ?? NaN), bias);
}

/** A model without heads is read by its plain yes or no, which says nothing of filler or roughness. */
export function readerOf(heads: Heads = {}): ReadHead {
  return (name, { features, logOdds }) => {
    const head = heads[name];
    if (head) return applyHead(head, features);
    return name === 'filler' || name === 'rough' ? -Infinity : logOdds;
  };
}
