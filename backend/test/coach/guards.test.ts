import { VERDICTS } from '@nursing/shared/rubric';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scoresOf } from '../../src/services/coach/findings';
import { newNames, newNumbers } from '../../src/services/coach/guards/new-facts';
import { locate, misquotes } from '../../src/services/coach/guards/quotes';
import { ANSWER, RUBRIC } from './fixtures';

test.each([
  ['It read 120/80.', 'it read one twenty over eighty', []],
  ['Her sat was eighty-eight.', 'sat 88%', []],
  ['It was 101.5.', 'one oh one point five', []],
  ['I gave 2,500 units.', 'two thousand five hundred units', []],
  ['It was 105.', 'a hundred and five', []],
  ['I work three 12-hour shifts.', 'three twelve hour shifts', []],
  ['A woman in her nineties.', 'in her 90s', []],
  ['I checked every 15 minutes.', 'q15 checks', []],
  ['It was 2:30 a.m.', 'at 0230', []],
  ['She had one three-patient day.', 'three patients', []],
  ['No one had his O2 on.', 'nobody had his oxygen on', []],
  ['Her sat was 98.', 'It read 90/50 after 8 hours.', ['98']],
  ['I gave 500 mL over two hours.', 'I gave 5 mL.', ['500', 'two']],
])('%j after %j has the new numbers %j', (text, source, numbers) => {
  expect(newNumbers(text, source)).toEqual(numbers);
});

test.each([
  ['I gave Tylenol.', 'i gave tylonol', []],
  ['I work in the ICU and use SBAR.', 'intensive care unit, s bar', []],
  ['Then I said, "Please wait." I\'d stay.', 'wait', []],
  ['I told the CNAs.', 'told a cna', []],
  ['I have my CCRN from the ICU.', 'it was difficult', ['CCRN', 'ICU']],
  ['I paged Dr. Okafor at Mercy.', 'i paged the dr', ['Okafor', 'Mercy']],
])('%j after %j has the new names %j', (text, source, names) => {
  expect(newNames(text, source)).toEqual(names);
});

test('any run of an answer is found again as typed, whatever its case and quotation marks', () => {
  const words = ANSWER.split(' ');
  fc.assert(
    fc.property(fc.nat(words.length - 1), fc.integer({ min: 1, max: 9 }), (start, length) => {
      const run = words.slice(start, start + length).join(' ');
      const found = locate(run.toUpperCase().replaceAll("'", '’'), ANSWER);
      expect(found).toBe(run.replace(/\.$/, ''));
    }),
  );
});

test('a quotation that drops a denial is not found', () => {
  expect(locate('I would leave him alone', ANSWER)).toBeNull();
  expect(locate('I would', ANSWER)).toBeNull();
  expect(misquotes('You say “take his vital signs… ask when” and "call him".', ANSWER)).toEqual(['call him']);
});

test('making a point never lowers a score, and a concern holds it to 30', () => {
  const scoreOf = (verdicts, safetyConcern = null) =>
    scoresOf(RUBRIC, { points: verdicts.map((verdict) => ({ verdict, evidence: null })), safetyConcern })
      .score;
  const verdicts = fc.array(fc.constantFrom(...VERDICTS), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(verdicts, fc.nat(3), (some, index) => {
      expect(scoreOf(some.with(index, 'made'))).toBeGreaterThanOrEqual(scoreOf(some));
      expect(scoreOf(some, 'Unsafe.')).toBeLessThanOrEqual(Math.min(30, scoreOf(some)));
    }),
  );
  expect(() => scoreOf(['made'])).toThrow('A point has no verdict.');
});
