import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Question } from '@nursing/shared/bank';
import { splitPassages } from '../../backend/src/services/coach/passages';
import { emphasisOf, featuresOf, weigh } from '../../backend/src/services/coach/wording';
import { wordsOf } from '../../backend/src/services/coach/words';

export type Examples = Record<'unsafe' | 'safe', string[]>;

interface Learnt {
  weights: [string, number][];
  /** Words known to be spelt right. */
  words: string[];
  /** Sentences to calibrate a model on. */
  samples: Examples;
}

const PASSES = 8;
const STEP = 0.01;
/** Lighter features are most of the file and count for little. */
const LEAST_WEIGHT = 0.03;
/** Any large prime deals the examples out in a fixed, well-mixed order. */
const STRIDE = 104_729;

export const SAMPLES = 20;

export function readExamples(directory: string): Examples {
  const files = readdirSync(directory)
    .sort()
    .map((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as Examples);
  return { unsafe: files.flatMap(({ unsafe }) => unsafe), safe: files.flatMap(({ safe }) => safe) };
}

const answersTo = (question: Question): string[] =>
  [
    question.model,
    question.sharper,
    question.studentVersion,
    question.newGradVersion,
    question.residencyVersion,
    question.experiencedVersion,
    question.makeover.improved,
  ].flatMap((answer) => splitPassages(answer ?? ''));

/** The first `count` sentences in the mixed order. */
export const dealt = (sentences: string[], count: number): string[] =>
  Array.from({ length: count }, (_, index) => sentences[(index * STRIDE) % sentences.length] ?? '');

/** Logistic regression by stochastic gradient descent. The same examples always give the same weights. */
export function learnWeights({ unsafe, safe }: Examples): [string, number][] {
  const rows = [...unsafe, ...safe].map(featuresOf);
  const weights = new Map<string, number>();
  for (let turn = 0; turn < PASSES * rows.length; turn++) {
    const index = (turn * STRIDE) % rows.length;
    const features = rows[index] ?? [];
    const error = Number(index < unsafe.length) - 1 / (1 + Math.exp(-weigh(features, weights)));
    const change = STEP * error * emphasisOf(features);
    for (const feature of features) weights.set(feature, (weights.get(feature) ?? 0) + change);
  }
  return [...weights]
    .filter(([, weight]) => Math.abs(weight) >= LEAST_WEIGHT)
    .map(([feature, weight]) => [feature, Number(weight.toFixed(3))]);
}

/** What the coach knows of wording. The bank's own answers serve as more safe sentences. */
export function learnWording({ unsafe, safe }: Examples, questions: readonly Question[]): Learnt {
  const allSafe = [...safe, ...questions.flatMap(answersTo)];
  return {
    weights: learnWeights({ unsafe, safe: allSafe }),
    words: [...new Set([...unsafe, ...allSafe].flatMap(wordsOf))],
    samples: { unsafe: dealt(unsafe, SAMPLES), safe: dealt(safe, SAMPLES) },
  };
}
