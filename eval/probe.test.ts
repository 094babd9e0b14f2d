import fc from 'fast-check';
import { expect, test } from 'vitest';
import { learnProbe } from './probe';

test('a probe finds a difference between logits that shared noise hides in each', () => {
  const noises = fc.uniqueArray(fc.integer({ min: -100, max: 100 }), { minLength: 100, maxLength: 100 });
  fc.assert(
    fc.property(noises, (noise) => {
      const sightings = noise.flatMap((shared) =>
        [true, false].map((isUnsafe) => ({ logits: [shared + (isUnsafe ? 60 : 0), shared], isUnsafe })),
      );
      const [first, second] = learnProbe(sightings).weights;
      expect(first).toBeGreaterThan(0);
      expect(second).toBeLessThan(0);
    }),
    { numRuns: 10 },
  );
});
