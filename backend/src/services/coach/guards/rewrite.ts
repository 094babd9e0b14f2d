import { findIdentifiers } from '@nursing/shared/privacy';
import { LIMITS } from '@nursing/shared/review';
import { readAnchors } from '@nursing/shared/rubric';
import { splitSentences } from '@nursing/shared/sentences';
import { charactersOver, countWords, findBlanks, splitAtBlanks } from '@nursing/shared/text';
import type { Submission } from '../coach';
import { newNames, newNumbers } from './new-facts';

/** 90 seconds at a brisk pace. */
export const MOST_WORDS = 225;
export const MOST_BLANKS = 3;

const withoutBlanks = (text: string): string =>
  splitAtBlanks(text)
    .map((span) => (span.isBlank ? '' : span.text))
    .join('');

const listed = (fault: string, items: string[]): string[] =>
  items.length > 0 ? [`${fault}: ${[...new Set(items)].join('; ')}`] : [];

/**
 * What is wrong with any part of a rewrite, worded for the model that wrote it. `terms` are clinical names and
 * thresholds that the model says it added.
 */
export function passageFaults(
  passage: string,
  { prompt, rubric, answer }: Submission,
  terms: string[] = [],
): string[] {
  const asked = rubric.flatMap(({ label, description }) => [label, ...readAnchors(description).ten]);
  const source = [answer, prompt, ...asked, ...terms].join('\n');
  const stated = withoutBlanks(passage);
  const isBareBlank = (sentence: string): boolean =>
    findBlanks(sentence).length > 0 && countWords(withoutBlanks(sentence)) === 0;
  return [
    ...listed('The rewrite has numbers that the candidate did not give', newNumbers(stated, source)),
    ...listed('The rewrite has names or acronyms that the candidate did not use', newNames(stated, source)),
    ...listed(
      'The rewrite has words that could identify a patient',
      findIdentifiers(passage).map(({ words }) => words),
    ),
    ...listed(
      'The rewrite has blanks that are not inside a sentence',
      splitSentences(passage).filter(isBareBlank),
    ),
  ];
}

/** What is wrong with a whole rewrite. */
export function rewriteFaults(rewrite: string, submission: Submission, terms: string[] = []): string[] {
  const words = countWords(rewrite);
  const rules: [boolean, string][] = [
    [words >= LIMITS.answerWords, 'The rewrite is missing.'],
    [
      words <= MOST_WORDS && charactersOver(rewrite, LIMITS.answerCharacters) <= 0,
      `The rewrite has ${words} words, too many to say in 90 seconds.`,
    ],
    [findBlanks(rewrite).length <= MOST_BLANKS, `The rewrite has more than ${MOST_BLANKS} blanks.`],
  ];
  return [
    ...rules.flatMap(([holds, fault]) => (holds ? [] : [fault])),
    ...passageFaults(rewrite, submission, terms),
  ];
}
