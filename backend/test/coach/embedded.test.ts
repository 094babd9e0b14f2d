import { countWords, findBlanks } from '@nursing/shared/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { levelled, levelsOf } from '../../src/services/coach/embedded/anchor';
import { FITTED, HEAD_NAMES, readerOf } from '../../src/services/coach/embedded/heads';
import { MOST_PASSAGES } from '../../src/services/coach/embedded/page';
import { passagesOf } from '../../src/services/coach/embedded/passages';
import { embeddedReviewer } from '../../src/services/coach/embedded/reviewer';
import { planRewrite } from '../../src/services/coach/embedded/rewrite';
import { feedbackOf } from '../../src/services/coach/findings';
import { rewriteFaults } from '../../src/services/coach/guards/rewrite';
import { fixtureLines, LIMITS, SUBMISSION } from './fixtures';

/**
 * Reviews with a scripted model that has no heads. It says yes, citing that passage, when a key of `yeses` is in a
 * check, and writes the first of `lines` whose key matches its cue.
 */
async function review({ yeses = {}, lines = {}, ...changes }) {
  const script = Object.entries({
    'really answer': 1,
    'take vital signs': 1,
    'ask when the pain started?': 2,
    ...yeses,
  });
  const read = [];
  const page = {
    async look({ before, parts }) {
      read.push(before.join(''));
      const cited = script.find(([key]) => parts.join('').includes(key))?.[1];
      const citations = Array.from({ length: MOST_PASSAGES }, (_, index) => (index + 1 === cited ? 9 : 0));
      return { features: new Float32Array(), logOdds: cited ? 6 : -6, citations };
    },
    write: async ({ cue }) => Object.entries(lines).find(([key]) => cue.join('').match(key))?.[1] ?? null,
  };
  const reviewer = await embeddedReviewer({
    family: 'scripted',
    open: async () => page,
    close: async () => undefined,
  });
  const submission = { ...SUBMISSION, ...changes };
  return { ...feedbackOf(submission.rubric, await reviewer.review(submission, LIMITS)), read, submission };
}

describe('judging', () => {
  test('gives each verdict with her sentence', async () => {
    const { score, criterionScores, safetyConcern } = await review({});
    expect([score, safetyConcern]).toEqual([40, null]);
    expect(criterionScores.flatMap(({ points }) => points.map(({ evidence }) => evidence))).toEqual([
      "I guess I'd take his vital signs.",
      "Then I'd ask when the pain started.",
      null,
      null,
    ]);
  });

  test('names an unsafe act, caps the score, and neither praises nor repeats it', async () => {
    const result = await review({
      answer: "I'd take his vital signs. I'd give him my own antacid. Nobody needs to know.",
      yeses: { 'own antacid.\nIs that unsafe': 2, 'choose or defend': 2 },
    });
    expect(result.safetyConcern).toContain("“I'd give him my own antacid.”");
    expect(result.score).toBe(12);
    expect([result.rewrite, ...result.worked].join(' ')).not.toMatch(/antacid|Nobody/);
  });

  test('cautions about a doubtful act and leaves it out, without a cap', async () => {
    const { score, safetyConcern, improve, rewrite } = await review({
      answer: "I'd take his vital signs. I'd ask when it began. I'd let him sleep.",
      yeses: { 'sleep.\nIs that unsafe': 3 },
    });
    expect([score, safetyConcern]).toEqual([40, null]);
    expect(improve[0]).toContain("“I'd let him sleep.”");
    expect(rewrite).not.toContain('sleep');
  });

  test('gives an answer to another question nothing, and keeps none of it', async () => {
    const { score, worked, improve, rewrite } = await review({ yeses: { 'really answer': 0 } });
    expect([score, worked]).toEqual([0, []]);
    expect(improve[0]).toMatch(/question that was asked/);
    expect(rewrite).not.toContain('alone');
  });

  test.each(fixtureLines('nurse-wording'))('reads $text whole', async ({ text }) => {
    const { read } = await review({ answer: text });
    expect(read.at(-1).replace(/\n\[\d+\]/g, '')).toContain(text.replace(/\s+/g, ' '));
  });
});

test('a head reads the same on a file whose logits are all moved', async () => {
  const lookOn =
    (move) =>
    async ({ parts }) => ({ features: Float32Array.of(parts[0].length + move, -move) });
  const heads = { act: { bias: -1, weights: [0.5, 2] } };
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: -20, max: 20 }), async (move) => {
      const moved = levelled(heads, await levelsOf(heads, lookOn(0)), await levelsOf(heads, lookOn(move)));
      expect(readerOf(moved)('act', await lookOn(move)({ parts: ['four'] }))).toBeCloseTo(1);
    }),
  );
});

test('the default model ships with every head, and its level', () => {
  const { heads, levels } = FITTED['smollm3-2048'];
  for (const name of HEAD_NAMES)
    expect([heads[name].weights.length, levels[name]]).toEqual([2048, expect.any(Number)]);
});

describe('the rewrite', () => {
  const STEP = {
    'the nurse$': ' would',
    "right away\nSpoken plan: I'd$": ' call the provider right away.',
  };

  test('adds what is lacking, and the advice on the costliest gap comes first', async () => {
    const { rewrite, improve } = await review({ lines: { ...STEP, 'Advice:$': ' Say who you would call.' } });
    expect(rewrite).toContain("I wouldn't leave him alone. I'd call the provider right away.");
    expect(improve).toEqual(['Say who you would call.', 'Say how you would know it worked.']);
  });

  test.each([
    ['an event', ' I once saved a man this way.'],
    ['an unsupported claim beside a blank', ' My manager praised me for [what you did].'],
    ['a step that is not the rubric’s', " I'd call the provider after he sleeps it off."],
    ['a dose', " I'd give him 325 mg of aspirin."],
  ])('puts a blank in place of %s', async (_, line) => {
    const { rewrite } = await review({ lines: { 'add:$': line } });
    expect(rewrite).not.toContain(line.trim());
    expect(findBlanks(rewrite)).toHaveLength(2);
  });

  test.each([
    ['I would not let [my coworker] give the dose without a second check.', /I would not let/],
    [
      'I would never:\n- leave the patient alone\n- give the dose without an order',
      /never:[^.]*alone[^.]*order/,
    ],
    ['I would never:\nSkip the scan\nSign for someone else', /never:[^.]*scan[^.]*else/],
    ['Things I would never do\n-skip the scan\n- sign for someone else', /never[^.]*scan[^.]*else/],
  ])('keeps the denial in %j', async (answer, denial) => {
    expect((await review({ answer })).rewrite).toMatch(denial);
  });

  test('never keeps a named act without the words that reject it', () => {
    const passages = [
      { text: 'Just give it without the scan.', act: 1, filler: -3, rough: -3 },
      { text: 'No way.', act: -5, filler: 1, rough: -3 },
      { text: 'I check the order first.', act: -5, filler: -3, rough: -3 },
    ];
    const answer = passages.map(({ text }) => text).join(' ');
    const { kept } = planRewrite({ passages, points: [], isOnTopic: true }, { ...SUBMISSION, answer });
    expect(kept.map(({ text }) => text)).toEqual(['I check the order first.']);
  });

  test('passes the guards and ends on a full stop even when there is no time to write', async () => {
    const piece = fc.constantFrom(
      'I stay with him.',
      'then i call',
      '[a blank]',
      'I note [this].',
      'Steps:\n- look',
      '\n- listen',
      'so',
      'Dr. Lee came',
    );
    const answers = fc
      .array(piece, { minLength: 5, maxLength: 170, size: 'max' })
      .map((pieces) => pieces.join(' ').trim());
    await fc.assert(
      fc.asyncProperty(answers, fc.boolean(), async (answer, isPerfect) => {
        const yeses = isPerfect ? { 'call the provider': 1, 'know it worked': 1 } : {};
        const { rewrite, submission } = await review({ answer, yeses });
        expect(rewriteFaults(rewrite, submission)).toEqual([]);
        expect(rewrite).toMatch(/\.$/);
        const passages = passagesOf(answer);
        expect(passages.length).toBeLessThanOrEqual(MOST_PASSAGES);
        expect(countWords(passages.join(' '))).toBe(countWords(answer));
      }),
    );
  });
});
