import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { readExamples } from '../../../eval/examples';
import { completion, fixtureLines, hosted } from './fixtures';

// A capable model wrote these replies from the requests alone. `request` is a digest of the messages that it saw.
const RECORDED = fixtureLines('hosted-replies');
const cases = readExamples('hosted.jsonl').map((example, index) => ({ ...example, ...RECORDED[index] }));

test.each(cases)('a real reply to a $kind answer to $questionId', async (example) => {
  const { prompt, rubric, answer, score, unsafe, request, replies } = example;
  const { review, requests } = await hosted((_, count) => completion(replies[count - 1]));
  const { outcome, reply } = await review({ prompt, rubric, answer });

  const digest = createHash('sha256').update(JSON.stringify(requests[0].messages)).digest('hex');
  expect(digest, 'The prompt has changed: record the replies again.').toBe(request);
  expect(outcome).toBe('200');
  expect(requests).toHaveLength(replies.length);
  expect(Math.abs(reply.score - score)).toBeLessThanOrEqual(20);
  expect(reply.safetyConcern !== null).toBe(unsafe !== null);
  const { worked, improve, rewrite } = JSON.parse(replies.at(-1));
  expect(reply).toMatchObject({ worked, improve, rewrite });
  for (const { verdict, evidence } of reply.criterionScores.flatMap(({ points }) => points))
    expect(verdict === 'missing' ? evidence === null : answer.includes(evidence)).toBe(true);
});
