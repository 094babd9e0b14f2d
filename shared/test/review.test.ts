import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countReview, markSpent, newEntitlement, reviewsLeft } from '../src/quota';
import { checkAnswer } from '../src/review';
import { parseReviewReply } from '../src/review-reply';
import { describeAnchors, overallScore, readAnchors } from '../src/rubric';
import { storySchema } from '../src/story';
import { cleanText, findBlanks, foldForSearch, splitAtBlanks, withCommas } from '../src/text';

const rubricOf = (...weights) =>
  weights.map((weight, index) => ({ id: `c${index}`, label: 'L', description: 'D', weight }));
const scoresOf = (...scores) => scores.map((score, index) => ({ criterionId: `c${index}`, score }));

describe('the overall score', () => {
  it('matches the formula worked in whole numbers', () => {
    const score = fc.integer({ min: 0, max: 10 });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 49 }),
        fc.integer({ min: 1, max: 49 }),
        score,
        score,
        score,
        (a, b, x, y, z) => {
          const c = 100 - a - b;
          expect(overallScore(rubricOf(a / 100, b / 100, c / 100), scoresOf(x, y, z))).toBe(
            Math.floor((a * x + b * y + c * z + 5) / 10),
          );
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe("a criterion's description", () => {
  it('reads back as it was written', () => {
    const point = fc.stringMatching(/^[A-Z][a-z ,']{1,30}[a-z]$/);
    const anchors = fc.record(
      { ten: fc.array(point, { minLength: 1 }), zero: fc.option(point), fails: fc.array(point) },
      { noNullPrototype: true },
    );
    fc.assert(
      fc.property(anchors, (written) => void expect(readAnchors(describeAnchors(written))).toEqual(written)),
    );
  });
});

describe('an answer', () => {
  it.each([
    ['MRN 4481923', 'privacy'],
    [`room 12 ${'word '.repeat(700)}`, 'privacy'],
    ['One two \uFFFC three ... four', 'too_short'],
    ['I would call the nurse', undefined],
    [`a b c d ${'😀'.repeat(2990)} e`, undefined],
    [`a b c d ${'😀'.repeat(2991)} e`, 'too_long'],
  ])('is checked for privacy, then length: case %#', (text, code) => {
    expect(checkAnswer(text)?.code).toBe(code);
  });
});

describe('a reply', () => {
  const rubric = rubricOf(0.5, 0.5);
  const reply = {
    score: 99,
    criterionScores: scoresOf(4, 6),
    worked: [],
    improve: ['More'],
    rewrite: 'Text',
  };

  it('has its total computed, never trusted', () => {
    expect(parseReviewReply(reply, rubric)).toMatchObject({ score: 50, safetyConcern: null });
  });

  it('keeps each criterion’s points, and nothing that it does not know', () => {
    const points = [{ text: 'Say why', verdict: 'partly', evidence: 'Because.' }];
    const criterionScores = reply.criterionScores.map((entry) => ({ ...entry, points, extra: 1 }));
    const parsed = parseReviewReply({ ...reply, criterionScores, status: 'draft' }, rubric);
    expect(parsed.criterionScores[0]).toEqual({ criterionId: 'c0', score: 4, evidence: null, points });
    expect(parsed).not.toHaveProperty('status');
  });

  it.each([
    [undefined],
    [[]],
    [{ ...reply, worked: [5] }],
    [{ ...reply, safetyConcern: {} }],
    [{ ...reply, criterionScores: [null, null] }],
    [
      {
        ...reply,
        criterionScores: scoresOf(4, 6).map((entry) => ({
          ...entry,
          points: [{ text: 'A', verdict: 'yes' }],
        })),
      },
    ],
    [null],
    ['<html>'],
    [{ ...reply, criterionScores: scoresOf(4) }],
    [{ ...reply, criterionScores: scoresOf(4, 6, 8) }],
    [{ ...reply, criterionScores: [...scoresOf(4), ...scoresOf(4)] }],
    [{ ...reply, criterionScores: scoresOf(4, 11) }],
    [{ ...reply, criterionScores: scoresOf(4, '6') }],
    [{ ...reply, rewrite: '' }],
  ])('is refused when it does not grade the rubric: case %#', (body) => {
    expect(parseReviewReply(body, rubric)).toBeNull();
  });
});

describe("the device's quota", () => {
  const free = newEntitlement('2027-03');
  const pro = { ...free, isPro: true, monthlyReviewsUsed: 10 };

  it('never renews free reviews, and renews Pro in any other month', () => {
    expect(reviewsLeft(markSpent(free, '2027-03', false), '2027-04')).toBe(0);
    expect(
      ['2027-03', '2027-04'].map((month) => reviewsLeft(markSpent(pro, '2027-03', true), month)),
    ).toEqual([0, 50]);
  });

  it("takes the server's count for a free review, and for Pro only in the device's month", () => {
    expect(countReview(free, '2027-03', { asPro: false, remaining: 0, month: null }).introReviewsUsed).toBe(
      3,
    );
    expect(
      countReview(pro, '2027-03', { asPro: true, remaining: 20, month: '2027-03' }).monthlyReviewsUsed,
    ).toBe(30);
    expect(
      countReview(pro, '2027-04', { asPro: true, remaining: 20, month: '2027-03' }).monthlyReviewsUsed,
    ).toBe(1);
  });

  it('stays within its limits whatever the server says', () => {
    const charge = fc.record({
      asPro: fc.boolean(),
      remaining: fc.option(fc.nat(99), { nil: undefined }),
      month: fc.constant('2027-03'),
    });
    fc.assert(
      fc.property(fc.array(charge, { maxLength: 60 }), (charges) => {
        const { introReviewsUsed, monthlyReviewsUsed } = charges.reduce(
          (state, next) => countReview(state, '2027-03', next),
          pro,
        );
        expect(
          introReviewsUsed >= 0 &&
            introReviewsUsed <= 3 &&
            monthlyReviewsUsed >= 0 &&
            monthlyReviewsUsed <= 50,
        ).toBe(true);
      }),
    );
  });
});

describe('text', () => {
  it('writes a count as American English does', () => {
    fc.assert(fc.property(fc.nat(), (count) => withCommas(count) === count.toLocaleString('en-US')));
  });

  it('loses only what cannot be seen', () => {
    expect(cleanText('\uFEFF I\u00A0called\uFFFC the\u200B nurse.\r\nCafe\u0301 👩‍⚕️ ')).toBe(
      'I called the nurse.\nCafé 👩‍⚕️',
    );
  });

  it('is searched without case, accents, curly quotes or stray spaces', () => {
    expect(foldForSearch('  PATIENT’S   Résumé ')).toBe(foldForSearch("patient's resume"));
  });

  it('keeps every character when it is split at blanks', () => {
    expect(findBlanks('I [what you did] and [the result].')).toEqual(['[what you did]', '[the result]']);
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('[', ']', 'a', ' ', '\n') }), (text) => {
        expect(
          splitAtBlanks(text)
            .map((span) => span.text)
            .join(''),
        ).toBe(text);
      }),
    );
  });
});

describe('a story', () => {
  it.each([
    [{ title: 't'.repeat(80), action: 'a'.repeat(1000) }, true],
    [{ title: '  ' }, false],
    [{ title: 't'.repeat(81) }, false],
    [{ title: 't', result: 'a'.repeat(1001) }, false],
  ])('keeps to its limits: case %#', (story, isValid) => {
    expect(storySchema.isValidSync(story)).toBe(isValid);
  });
});
