import { checkAnswer, LIMITS } from '@nursing/shared/review';
import { cleanText, findBlanks } from '@nursing/shared/text';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sampleFeedback } from '../src/stand-in/sample';
import { standIn } from '../src/stand-in/scripted-coach';
import { aRequest, post } from './support/requests';
import { testServer } from './support/servers';

it('says that it is a sample, and rewrites the answer with one blank', () => {
  const request = aRequest();
  const { worked, rewrite, safetyConcern } = sampleFeedback(request);
  expect(worked[0]).toContain('sample');
  expect(rewrite).toBe(`${request.answer} ${findBlanks(rewrite)[0]}`);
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
      for (const { evidence } of criterionScores) expect(answer).toContain(evidence);
      expect(checkAnswer(rewrite)).toBeNull();
      expect(findBlanks(rewrite)).toHaveLength(1);
    }),
  );
});

it('follows the request’s script, or else the default', async () => {
  const { url } = await testServer(standIn('402'));
  const under = (script: string) => post(url, aRequest(), { 'x-stand-in': script });
  expect((await post(url, aRequest())).outcome).toBe('402 quota_spent');
  expect((await under('500')).outcome).toBe('500 internal');
  expect((await under('delay=20')).outcome).toBe('200');
  expect((await under('unsafe')).reply.safetyConcern).toContain('Sample');
  expect((await under('dance')).outcome).toBe('400 invalid_request');
  expect(() => standIn('dance')).toThrow('STAND_IN must be');
});
