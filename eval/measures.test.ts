import { expect, test } from 'vitest';
import { inventedSentences } from './invention';
import { spearman } from './measures';
import { fillBlanks } from './run';

test('rank agreement shares ranks among ties', () => {
  expect(spearman([1, 2, 3], [10, 50, 51])).toBeCloseTo(1);
  expect(spearman([1, 1, 2, 3], [1, 2, 3, 4])).toBeCloseTo(0.9487, 3);
});

test('a new number, name or event is an invention; a blank or a planned step is not', () => {
  const invented = ['I was an aide for six years.', 'I was an aide at Mercy.', 'She recovered.'];
  const fine = ['I was an aide.', "I'd notify the provider.", '[how it turned out]'];
  expect(
    inventedSentences([...invented, ...fine].join(' '), 'I was an aide for years.', 'Notify the provider'),
  ).toEqual(invented);
});

test('a rewrite gets only as many facts as it has blanks', () => {
  expect(fillBlanks('One. [a] Two.', ['First.', 'Second.'])).toBe('One. First. Two.');
});
