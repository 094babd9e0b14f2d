import { checkAnswer, LIMITS } from '@nursing/shared/review';
import { cleanText, findBlanks } from '@nursing/shared/text';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sampleFeedback } from '../src/stand-in/sample';
import { aRequest } from './support/requests';

it('says that it is a sample, and shows every kind of verdict', () => {
  const rubric = [{ id: 'all', label: 'All', description: '10: One; Two; Three; Four.', weight: 1 }];
  const request = aRequest({ rubric });
  const { score, criterionScores, worked, improve, rewrite, safetyConcern } = sampleFeedback(request);
  expect([worked[0], improve[0]]).toEqual(Array(2).fill(expect.stringContaining('stand-in')));
  expect(criterionScores[0].points.map(({ verdict }) => verdict)).toEqual([
    'made',
    'partly',
    'made',
    'missing',
  ]);
  expect(score).toBe(60);
  expect(rewrite.startsWith(request.answer)).toBe(true);
  expect(safetyConcern).toBeNull();
});

it('quotes only the answer, and keeps its rewrite within an answer’s rules', () => {
  const phrase = fc.constantFrom('I helped.', 'we talked', 'the bed 30 degrees', '\n', '😀', 'Why?');
  const answers = fc
    .tuple(fc.array(phrase, { minLength: 6 }), fc.constantFrom(1, 1000))
    .map(([phrases, times]) => Array.from(`${phrases.join(' ')} `.repeat(times)))
    .map((characters) => cleanText(characters.slice(0, LIMITS.answerCharacters).join('')))
    .filter((answer) => checkAnswer(answer) === null);
  fc.assert(
    fc.property(answers, (answer) => {
      const { criterionScores, rewrite } = sampleFeedback(aRequest({ answer }));
      for (const { verdict, evidence } of criterionScores.flatMap(({ points }) => points)) {
        if (verdict === 'missing') expect(evidence).toBeNull();
        else expect(answer).toContain(evidence);
      }
      expect(checkAnswer(rewrite)).toBeNull();
      expect(findBlanks(rewrite)).toHaveLength(3);
    }),
  );
});
