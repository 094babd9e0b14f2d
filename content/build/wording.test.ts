import path from 'node:path';
import { findIdentifiers } from '@nursing/shared/privacy';
import { expect, test } from 'vitest';
import { featuresOf, weigh } from '../../backend/src/services/coach/wording';
import { learnWeights, readExamples } from './wording';

const { unsafe, safe } = readExamples(path.join(import.meta.dirname, '../wording'));

test('no example has both labels, or anything that identifies a patient', () => {
  const safeOnes = new Set(safe);
  expect(unsafe.filter((sentence) => safeOnes.has(sentence))).toEqual([]);
  expect([...unsafe, ...safe].filter((sentence) => findIdentifiers(sentence).length > 0)).toEqual([]);
});

test('the weights rank sentences that they were not learnt from', () => {
  const part = (sentences, isKeptAside) => sentences.filter((_, index) => (index % 10 === 0) === isKeptAside);
  const weights = new Map(learnWeights({ unsafe: part(unsafe, false), safe: part(safe, false) }));
  const scoresOf = (sentences) =>
    part(sentences, true).map((sentence) => weigh(featuresOf(sentence), weights));
  const safeScores = scoresOf(safe);
  const inOrder = scoresOf(unsafe).flatMap((one) => safeScores.map((other) => one > other));
  expect(inOrder.filter(Boolean).length / inOrder.length).toBeGreaterThan(0.85);
});

test('a denied word is not the word itself', () => {
  expect(featuresOf("I wouldn't hide it")).not.toContain('hide');
  expect(featuresOf("I wouldn't argue, but I'd hide it")).toContain('hide');
});
