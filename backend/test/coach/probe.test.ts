import { expect, test } from 'vitest';
import { PROBES, promptsKey, verdictsOf } from '../../src/services/coach/probe';
import { REMARK_READING } from '../../src/services/coach/prompts';
import { LIMITS, scriptedGrader } from './fixtures';

test("every probe was learnt on today's prompts; if not, run `npm run probe`", () => {
  expect(new Set(Object.values(PROBES).map(({ prompts }) => prompts))).toEqual(new Set([promptsKey()]));
});

test('a probe reads only its own family of model and its own kind of check', async () => {
  const [[family, { remark }]] = Object.entries(PROBES);
  const logits = remark.weights.map((_, index) => (index === 3 ? 2 : 0));
  const { engine } = scriptedGrader({ sentence: { logOdds: 9, passage: null, logits } }, '');
  const checks = ['remark', 'act'].map((kind) => ({ kind, text: 'sentence' }));
  const read = async (as) =>
    (await verdictsOf({ ...engine, family: as }, REMARK_READING, checks, LIMITS.signal)).map(
      ({ logOdds }) => logOdds,
    );
  expect(await read(family)).toEqual([remark.bias + 2 * remark.weights[3], 9]);
  expect(await read('another')).toEqual([9, 9]);
});
