import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromBfloat16, interleaveHeads, Q4_0, Q8_0 } from '../../src/services/model-file/encodings';
import { decode } from './tiny-model';

const block = fc
  .tuple(
    fc.array(fc.integer({ min: -255, max: 255 }), { minLength: 32, maxLength: 32 }),
    fc.integer({ min: -40, max: 2 }),
  )
  .map(([levels, power]) => levels.map((level) => level * 2 ** power));
const blocks = fc.array(fc.oneof(block, fc.constant(Array(32).fill(0))), { minLength: 1, maxLength: 4 });

test.each([
  ['Q8_0', Q8_0, 127],
  ['Q4_0', Q4_0, 8],
])('%s gives each weight back at its nearest level', (_, encoding, levels) => {
  fc.assert(
    fc.property(blocks, (all) => {
      const weights = Float32Array.from(all.flat());
      const bytes = encoding.encode(weights);
      expect(bytes.length).toBe(weights.length * encoding.bytesPerWeight);
      weights.forEach((weight, at) => {
        const peak = Math.max(...all[at >> 5].map(Math.abs));
        const step = peak / levels;
        // Q4_0 has one level fewer on the side away from the peak.
        const rounding = Math.max(step / 2, encoding === Q4_0 ? Math.abs(weight) - 7 * step : 0);
        const scaleRounding = peak * 2 ** -11 + levels * 2 ** -25;
        expect(Math.abs(decode(encoding.type, bytes, at) - weight)).toBeLessThanOrEqual(
          rounding + scaleRounding,
        );
      });
    }),
  );
});

test('bfloat16 is widened exactly', () => {
  expect([...fromBfloat16(Uint16Array.of(0x3f80, 0xc049, 0, 0x3c00).buffer)]).toEqual([
    1,
    -3.140625,
    0,
    2 ** -7,
  ]);
});

test('each row of a head is followed by its partner from the second half', () => {
  const size = fc.integer({ min: 1, max: 6 });
  fc.assert(
    fc.property(size, size, size, (heads, half, width) => {
      const row = (number) => Array.from({ length: width }, (_, column) => number * width + column);
      const expected = [];
      for (let head = 0; head < heads; head++)
        for (let at = 2 * half * head; at < 2 * half * head + half; at++)
          expected.push(...row(at), ...row(at + half));
      expect([...interleaveHeads(Float32Array.from(expected.keys()), width, 2 * half)]).toEqual(expected);
    }),
  );
});
