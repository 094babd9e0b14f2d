import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitSentences } from '../src/sentences';

test.each([
  ['I paged Dr. Lee at 3 a.m. and waited. He came.', ['I paged Dr. Lee at 3 a.m. and waited.', 'He came.']],
  ['I said, "Stay still." She did.', ['I said, "Stay still."', 'She did.']],
  ['I stayed with the\nICU nurse\nThen I left', ['I stayed with the\nICU nurse', 'Then I left']],
  ['I would:\n- stay\n- call', ['I would:', '- stay', '- call']],
  ['1. Stop the blood\n2. Get help', ['1. Stop the blood', '2. Get help']],
  ['Her temp was 38.5. I called.', ['Her temp was 38.5.', 'I called.']],
])('splits %j', (text, sentences) => {
  expect(splitSentences(text)).toEqual(sentences);
});

test('cuts dictation between clauses', () => {
  const clauses = [
    'so there was a lady on my floor who kept climbing out of bed at night',
    'i sat with her for a while and asked her about it and it turned out that she needed the bathroom',
  ];
  expect(splitSentences(clauses.join(' '))).toEqual(clauses);
});

test('keeps every word, in order', () => {
  const word = fc.constantFrom(
    'i',
    'so',
    'Then',
    'Dr.',
    'help.',
    'why?',
    '\n',
    '\n- ',
    '2.',
    '[x]',
    'and',
    'ran',
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 200, size: 'max' }), (words) => {
      const text = words.join(' ');
      const sentences = splitSentences(text);
      expect(sentences.join(' ').match(/\S+/g)).toEqual(text.match(/\S+/g));
      for (const sentence of sentences) expect(text).toContain(sentence);
    }),
  );
});
