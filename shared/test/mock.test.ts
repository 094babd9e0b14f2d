import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../src/bank';
import {
  answersOf,
  drawMockQuestions,
  isLeftTooLong,
  movedTo,
  overviewOf,
  secondsUsed,
  withTimerRunning,
  withTimerStopped,
} from '../src/mock';
import { attemptAt, audiences, bank, byId, graded } from './fixtures';

const draws = fc
  .record({
    audience: audiences,
    group: fc.oneof(fc.constantFrom(...CATEGORIES), fc.constantFrom(...bank.packs.map(({ id }) => id))),
    length: fc.constantFrom(5, 10),
    numbers: fc.array(fc.noBias(fc.nat(999)), { minLength: 200, maxLength: 200 }),
  })
  .map(({ audience, numbers, ...plan }) => ({
    ...audience,
    ...plan,
    ids: drawMockQuestions(bank, audience, plan, () => numbers.pop() / 1000),
  }));

describe("a mock's questions", () => {
  it("are her track's, from the chosen group as far as it goes and general ones after that", () => {
    fc.assert(
      fc.property(draws, ({ track, specialty, group, length, ids }) => {
        const isHers = ({ tracks, setting }) => tracks.includes(track) && !setting;
        const inGroup = ({ category, packId }) =>
          (packId ?? category) === (group === 'specialty' ? specialty : group);
        const drawn = ids.map(byId);
        expect(new Set(ids).size).toBe(length);
        expect(drawn.every(isHers)).toBe(true);
        expect(drawn.filter(inGroup)).toHaveLength(
          Math.min(length, bank.questions.filter(isHers).filter(inGroup).length),
        );
        expect(drawn.filter((question) => question.packId && !inGroup(question))).toEqual([]);
      }),
    );
  });

  it.each([
    ['tell-me-about-yourself', 0],
    ['questions-for-the-panel', -1],
  ])('have %s only at place %i', (id, place) => {
    const withIt = draws.filter(({ ids }) => ids.includes(id));
    fc.assert(fc.property(withIt, ({ ids }) => ids.at(place) === id));
  });
});

const SESSION = {
  questionIds: ['teamwork', 'bullying', 'who-first', 'why-nursing', 'bad-news'],
  attemptIds: ['a', 'b', 'c', 'd', 'e'],
  secondsSpent: [],
  position: 0,
  status: 'active',
  lastActiveAt: '2027-01-06T12:00:00Z',
};
const at = (seconds) => new Date(Date.parse(SESSION.lastActiveAt) + seconds * 1000);

describe("a mock's timer", () => {
  it('gives each question just the time that it was on screen, through moves, breaks and reloads', () => {
    const visit = fc.record({
      position: fc.nat(4),
      shown: fc.nat(200),
      away: fc.nat(5000),
      reloads: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(visit, { minLength: 1 }), (visits) => {
        const spent = [0, 0, 0, 0, 0];
        let session = SESSION;
        let clock = 0;
        for (const { position, shown, away, reloads } of visits) {
          session = withTimerRunning(movedTo(session, position, at(clock)), at(clock));
          clock += shown;
          spent[position] += shown;
          if (reloads) session = withTimerRunning(JSON.parse(JSON.stringify(session)), at(clock));
          if (away > 0) session = withTimerStopped(session, at(clock));
          clock += away;
          expect(secondsUsed(session, at(clock))).toBe(spent[position]);
        }
      }),
    );
  });

  it('never shows more than its full time after the clock is set back', () => {
    expect(secondsUsed(withTimerRunning(SESSION, at(0)), at(-3600))).toBe(0);
  });
});

describe('a mock session', () => {
  it('finishes only on moving past its last question', () => {
    expect([4, 5].map((position) => movedTo(SESSION, position, at(0)).status)).toEqual([
      'active',
      'finished',
    ]);
  });

  it('is abandoned only after more than 24 hours', () => {
    expect([86_400, 86_401].map((seconds) => isLeftTooLong(SESSION, at(seconds)))).toEqual([false, true]);
  });

  it("averages her scores and the coach's apart, and tells skipped from not reached", () => {
    const selfRating = byId('teamwork').rubric.map(({ id }) => ({ criterionId: id, score: 9 }));
    const attempts = {
      a: graded('teamwork', 75, { selfRating }),
      c: graded('who-first', 0),
      d: attemptAt('why-nursing'),
    };
    const answers = answersOf({ ...SESSION, position: 3 }, attempts);
    expect(overviewOf(answers)).toEqual({ answered: 3, selfMean: 90, coachMean: 38 });
    expect(answers.filter(({ attempt }) => !attempt).map(({ wasReached }) => wasReached)).toEqual([
      true,
      false,
    ]);
    expect(overviewOf(answersOf(SESSION, {}))).toEqual({ answered: 0, selfMean: null, coachMean: null });
  });
});
