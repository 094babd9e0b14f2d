import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fillBlanks, readBlanks } from '../src/blanks';
import { insertPassage, joinReplies } from '../src/compose';
import { cuesAfterChange, cuesFrom } from '../src/cues';
import { findBlanks } from '../src/text';

const words = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
const HERS = ['I told Dr. Lee at once.', 'He was afraid of falling!', 'We walked at 9 a.m. together.'];
const FRAMES = ['In the end, [what happened].', '[Add a result. Be brief]', '[Who] agreed with [what].'];
const textOf = (parts) =>
  fc
    .array(fc.tuple(fc.constantFrom(...parts), fc.constantFrom(' ', '\n', '\n\n')), { minLength: 1 })
    .map((pairs) => pairs.flat().join('').trim());

describe('blanks', () => {
  it.each([
    ['In the end, [what]. I left.', ['he walked'], 'In the end, he walked. I left.'],
    ['In the end, [what]. I left.', ['He walked.\uFFFC '], 'In the end, he walked. I left.'],
    ['In the end, [what].', ['In the end he walked.'], 'In the end, he walked.'],
    ['I [what you did].', ['I called Maria'], 'I called Maria.'],
    ['I [what you did].', ['informed her'], 'I informed her.'],
    ['Since then I [what you do].', ['I ask first.'], 'Since then I ask first.'],
    ['I told [who] at once.', ['Maria.'], 'I told Maria at once.'],
    ['At [when] I called.', ['9 a.m.'], 'At 9 a.m. I called.'],
    ['[Who] agreed.', ['my preceptor'], 'My preceptor agreed.'],
    ['I sat.\n[Add a result]\nI left.', ['he walked'], 'I sat.\nHe walked.\nI left.'],
    ['I chose [where].', ['The Christ Hospital'], 'I chose The Christ Hospital.'],
    ['I said, “[what]” Then I left.', ['we can wait'], 'I said, “We can wait.” Then I left.'],
    ['It cost [what].', ['$& and $1'], 'It cost $& and $1.'],
    ['I told [who] about [what].', [undefined, 'it'], 'I told [who] about it.'],
    ['I told [who].', ['  '], 'I told [who].'],
  ])('fills %j with %j', (text, fills, filled) => expect(fillBlanks(text, fills)).toBe(filled));

  it.each([
    ['I sat. In the end, [what]. I left.', [null], 'I sat. I left.'],
    ['I sat. In the end, [what].\n\nI left.', [null], 'I sat.\n\nI left.'],
    ['I sat.\n\n[One]\n[Two]\n\nI left.', [null, null], 'I sat.\n\nI left.'],
    ['I sat. [Add a result] I left.', [null], 'I sat. I left.'],
    ['I sat.\n- [One]\n- I left.', [null], 'I sat.\n- I left.'],
    ['I said, “[what]” Then I left.', [null], 'Then I left.'],
    ['I sat. The result: [what]', [null], 'I sat.'],
    ['She [what she did], and he went home.', [null], 'He went home.'],
    [
      "I've nursed adults for years, and the strongest skill I'd bring from that work is [a skill].",
      [null],
      "I've nursed adults for years.",
    ],
    ['We went one step at a time, starting with [the first].', [null], 'We went one step at a time.'],
    [
      'I want to be a good nurse, working in [where], and able to lead.',
      [null],
      'I want to be a good nurse, and able to lead.',
    ],
    [
      'I sat. Ever since that night, whenever a patient of mine refuses a medication, I [what].',
      [null],
      'I sat.',
    ],
    ['I held the dose and rechecked her glucose after [how long].', [null], 'I held the dose.'],
    [
      'I saw that he was confused and his pressure had dropped to [what].',
      [null],
      'I saw that he was confused.',
    ],
    [
      'I held the dose and called the provider and told [who].',
      [null],
      'I held the dose and called the provider.',
    ],
    ['i sat with him [Add a result]', [null], 'i sat with him'],
    ['I told the charge nurse, and she [what she did].', [null], 'I told the charge nurse.'],
    ['I told [who] and [who else].', ['my preceptor', null], 'I told my preceptor.'],
    [
      'I have worked nights on a busy cardiac unit for [how long], and I precept our new nurses.',
      [null],
      'I have worked nights on a busy cardiac unit, and I precept our new nurses.',
    ],
  ])('leaves out of %j', (text, fills, filled) => expect(fillBlanks(text, fills)).toBe(filled));

  it('gives each blank its own sentence', () => {
    const text = 'I sat. In the end, [what? Say it].\n[Add more] I left.';
    expect(
      readBlanks(text).map(({ hint, sentence }) => [hint, text.slice(sentence.start, sentence.end)]),
    ).toEqual([
      ['what? Say it', 'In the end, [what? Say it].'],
      ['Add more', '[Add more]'],
    ]);
  });

  it('keeps her sentences and her fills, and leaves only the blanks that she has not reached', () => {
    const fills = fc.array(fc.constantFrom('zebra', 'Zebra crossed.', null, undefined), { minLength: 30 });
    fc.assert(
      fc.property(textOf([...HERS, ...FRAMES]), fills, (text, all) => {
        const given = all.slice(0, findBlanks(text).length);
        const filled = fillBlanks(text, given);
        for (const sentence of HERS) expect(filled.split(sentence).length).toBe(text.split(sentence).length);
        expect(words(filled).filter((word) => word === 'zebra')).toHaveLength(given.filter(Boolean).length);
        expect(findBlanks(filled)).toEqual(findBlanks(text).filter((_, index) => given[index] === undefined));
      }),
    );
  });
});

describe('putting an answer together', () => {
  it('makes a paragraph of each reply', () =>
    expect(joinReplies(['a man fell,', ' ', 'I said "stay still."', 'pH was low'])).toBe(
      'A man fell.\n\nI said "stay still."\n\npH was low.',
    ));

  it('neither adds nor drops a word', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), (replies) => {
        expect(words(joinReplies(replies))).toEqual(replies.flatMap(words));
      }),
    );
  });

  it('inserts a passage at the cursor, and never inside a word', () => {
    expect(insertPassage('One. Two.', 5, 'Story.')).toEqual({ text: 'One.\n\nStory.\n\nTwo.', end: 12 });
    expect(insertPassage('One.', 0, 'Story.').text).toBe('Story.\n\nOne.');
    fc.assert(
      fc.property(textOf(HERS), fc.nat(200), (text, cursor) => {
        const inserted = insertPassage(text, cursor, 'Zebra');
        expect(inserted.text.slice(0, inserted.end)).toMatch(/Zebra$/);
        expect(words(inserted.text).filter((word) => word !== 'zebra')).toEqual(words(text));
      }),
    );
  });
});

describe('cues', () => {
  const answer =
    'On my medical rotation a man kept refusing to walk. So I sat down and asked what was worrying him. ' +
    'He was afraid of falling. I told his nurse, and we planned a short walk with two of us beside him.';

  it('are the first words of her sentences', () =>
    expect(cuesFrom(answer)).toEqual([
      'On my medical rotation a man kept refusing to walk',
      'I sat down and asked what was worrying him',
      'He was afraid of falling',
      'I told his nurse, and we planned a short walk…',
    ]));

  it('open each paragraph', () =>
    expect(
      cuesFrom('A man fell. He was hurt.\n\nSo I called for help. It came fast.\n\nHe went home.'),
    ).toEqual(['A man fell', 'I called for help', 'He went home']));

  it('are the items of a list', () =>
    expect(cuesFrom('- vitals\n- oxygen\n- call provider')).toEqual(['Vitals', 'Oxygen', 'Call provider']));

  it('are three to five, in her own words, with or without punctuation', () => {
    fc.assert(
      fc.property(textOf([...HERS, 'and then we talked about it for a while']), (text) => {
        const cues = cuesFrom(text);
        expect([3, 4, 5]).toContain(cues.length);
        for (const cue of cues) expect(words(text).join(' ')).toContain(words(cue).join(' '));
      }),
    );
  });

  it('that she wrote outlast a small change, but not a new answer', () => {
    const own = { text: answer, cues: ['Refusing', 'Afraid', 'Walked'] };
    const changed = answer.replace('afraid', 'scared');
    expect(cuesAfterChange(own, changed)).toEqual(own.cues);
    expect(cuesAfterChange(own, HERS.join(' '))).toBeNull();
  });
});
