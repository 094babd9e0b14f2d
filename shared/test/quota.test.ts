import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countReview, grantPro, isCountKnown, markSpent, newEntitlement, reviewsLeft } from '../src/quota';

const [MARCH, APRIL] = ['2027-03', '2027-04'];
const pro = (isNew, month = MARCH) =>
  grantPro(newEntitlement(month), month, { purchasedAt: '2027-03-01T00:00:00.000Z', isNew });

describe('the count shown', () => {
  it('falls by one for each reply, in whatever order they come', () => {
    const replies = Array.from({ length: 10 }, (_, index) => 49 - index);
    fc.assert(
      fc.property(fc.shuffledSubarray(replies, { minLength: replies.length }), (order) => {
        order.reduce((before, remaining, index) => {
          const unsettled = order.length - index - 1;
          const after = countReview(before, MARCH, { asPro: true, remaining, month: MARCH, unsettled });
          expect(reviewsLeft(after, MARCH)).toBe(49 - index);
          return after;
        }, pro(true));
      }),
    );
  });

  it('goes on falling when the server starts to charge the new month', () => {
    let state = pro(true, APRIL);
    const shown = [MARCH, MARCH, MARCH, APRIL].map((month) => {
      state = countReview(state, APRIL, { asPro: true, remaining: month === APRIL ? 49 : 20, month });
      return reviewsLeft(state, APRIL);
    });
    expect(shown).toEqual([49, 48, 47, 46]);
  });

  it('is unknown after a Restore, until the server speaks of this month or the month ends', () => {
    const restored = pro(false, APRIL);
    const afterReply = (month) => countReview(restored, APRIL, { asPro: true, remaining: 5, month });
    expect(isCountKnown(restored, APRIL)).toBe(false);
    expect(isCountKnown(afterReply(MARCH), APRIL)).toBe(false);
    expect(isCountKnown(afterReply(APRIL), APRIL)).toBe(true);
    expect(isCountKnown(markSpent(restored, APRIL, true), APRIL)).toBe(true);
    expect(isCountKnown(restored, '2027-05')).toBe(true);
  });
});
