import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  cachedCalibration,
  calibrate,
  evidenceOf,
  fitScale,
  SPOKEN,
} from '../../src/services/coach/calibration';
import { LIMITS, scriptedGrader } from './fixtures';

test("evidence does not depend on a model's bias or confidence", () => {
  const evidence = (as: (logOdds: number) => number) =>
    evidenceOf({ logOdds: as(1.5), passage: null }, fitScale([0, 1, 3].map(as), [-2, 0, 1].map(as)));
  fc.assert(
    fc.property(fc.integer({ min: -20, max: 20 }), fc.integer({ min: 1, max: 20 }), (bias, gain) => {
      expect(evidence((logOdds) => bias + gain * logOdds)).toBeCloseTo(evidence((logOdds) => logOdds));
    }),
  );
});

test('a model that says the same to everything is refused', async () => {
  await expect(calibrate(scriptedGrader({}, '').engine, LIMITS.signal)).rejects.toThrow('cannot tell');
});

test('each model is calibrated once', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'calibration-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const measure = vi.fn(async () => SPOKEN);
  for (const model of ['one', 'one', 'other'])
    expect(await cachedCalibration(directory, model, measure)).toEqual(SPOKEN);
  expect(measure).toHaveBeenCalledTimes(2);
});
