import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newAttempt, selfScore, shareRubric, withText } from '../src/attempts';
import { inRehearsalOrder, keptFrom, scoreOf } from '../src/kept';
import { ticksOf, withTickTurned } from '../src/ticks';

const NOW = new Date('2027-01-06T12:00:00Z');
const rubric = [
  { id: 'a', label: 'A', description: '10: One; Two. 0: None.', weight: 0.6 },
  { id: 'b', label: 'B', description: '10: Three. Fails outright: Lying.', weight: 0.4 },
];
const attempt = { ...newAttempt('1', { id: 'q', prompt: 'Why?', rubric }, 'practice', NOW), text: 'Mine.' };
const rated = (turns) => ({
  ...attempt,
  selfRating: turns.reduce((ticks, [id, index]) => withTickTurned(ticks, id, index), ticksOf(attempt)),
});

describe('a self-check', () => {
  it('scores the points that end up ticked, and opens with them again', () => {
    const points = [
      ['a', 0, 30],
      ['a', 1, 30],
      ['b', 0, 40],
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...points)), (turns) => {
        const ticked = points.filter((point) => turns.filter((turn) => turn === point).length % 2 === 1);
        expect(selfScore(rated(turns))).toBe(ticked.reduce((sum, [, , worth]) => sum + worth, 0));
        expect(ticksOf(rated(turns))).toEqual(rated(turns).selfRating);
      }),
    );
  });

  it('outlasts an edit and a change of rubric', () => {
    const current = { prompt: 'Why?', rubric: [{ ...rubric[0], id: 'c', weight: 1 }] };
    const edited = withText(rated([['b', 0]]), 'Changed.', current, NOW);
    expect([edited.text, selfScore(edited)]).toEqual(['Changed.', 40]);
    expect(selfScore({ ...edited, ...current })).toBe(50);
    expect(shareRubric(attempt, edited)).toBe(true);
    expect(shareRubric(attempt, withText(attempt, 'Changed.', current, NOW))).toBe(false);
  });
});

describe('a kept answer', () => {
  const kept = keptFrom(attempt, undefined, NOW);

  it('has a score only where that very text was graded', () => {
    const graded = { ...attempt, status: 'graded', score: 80 };
    expect(scoreOf(kept, [attempt, graded])).toBe(80);
    expect(
      scoreOf(kept, [
        { ...graded, text: 'Mine!' },
        { ...graded, questionId: 'other' },
      ]),
    ).toBeNull();
  });

  it('is rehearsed after those that have waited longer', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.integer({ min: 1, max: 9 }))), (days) => {
        const answers = days.map((day) => ({ ...kept, rehearsedAt: day && `2027-01-0${day}T00:00:00.000Z` }));
        const times = inRehearsalOrder(answers).map(({ rehearsedAt }) => rehearsedAt ?? '');
        expect(times).toEqual(answers.map(({ rehearsedAt }) => rehearsedAt ?? '').sort());
      }),
    );
  });
});
