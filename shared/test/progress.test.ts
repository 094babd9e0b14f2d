import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isSent, previousGraded, withText } from '../src/attempts';
import { CATEGORIES } from '../src/bank';
import { nextInCategory, pathFor, pathProgress } from '../src/path';
import { readinessOf, weakestCategories } from '../src/readiness';
import { attemptAt, audiences, bank, byId, graded } from './fixtures';

const NEW_GRAD = { track: 'newGrad', specialty: 'icu' };
const anyGraded = fc
  .tuple(fc.constantFrom(...bank.questions), fc.integer({ min: 0, max: 100 }))
  .map(([{ id }, score]) => graded(id, score));

describe('readiness', () => {
  it('is 40% coverage, 40% mean best score and 20% streak', () => {
    const attempts = [
      graded('teamwork', 50),
      graded('teamwork', 80),
      graded('who-first', 60),
      attemptAt('bullying', { selfRating: [] }),
    ];
    const readiness = readinessOf(bank.questions, NEW_GRAD, attempts, 3);
    expect(readiness).toMatchObject({ covered: 2, mean: 70, score: Math.round(16 + 28 + 60 / 7) });
    expect(weakestCategories(readiness, 5).map(({ category }) => category)).toEqual([
      'common',
      'ethics',
      'specialty',
      'clinical',
      'behavioral',
    ]);
  });

  it('can fill every bar from the questions of her own track and specialty', () => {
    fc.assert(
      fc.property(audiences, (audience) => {
        const hers = bank.questions.filter(
          ({ tracks, packId, setting }) =>
            tracks.includes(audience.track) &&
            !setting &&
            (!packId || !audience.specialty || packId === audience.specialty),
        );
        const bars = (attempts) => readinessOf(bank.questions, audience, attempts, 0).categories;
        expect(bars(hers.map(({ id }) => graded(id, 70))).map((bar) => bar.graded)).toEqual(
          bars([]).map(({ total }) => total),
        );
      }),
    );
  });

  it("shows a graded answer to someone else's question too", () => {
    const { categories, covered } = readinessOf(bank.questions, NEW_GRAD, [graded('labor-why', 70)], 0);
    expect([covered, categories.at(-1)]).toEqual([
      1,
      { category: 'specialty', graded: 1, total: 7, mean: 70 },
    ]);
  });

  it('stays within 0 to 100, and a worse retry never lowers it', () => {
    fc.assert(
      fc.property(fc.array(anyGraded, { minLength: 1 }), fc.nat(400), (attempts, streak) => {
        const { score } = readinessOf(bank.questions, NEW_GRAD, attempts, streak);
        expect(score >= 0 && score <= 100).toBe(true);
        expect(
          readinessOf(bank.questions, NEW_GRAD, [...attempts, { ...attempts[0], score: 0 }], streak).score,
        ).toBe(score);
      }),
    );
  });
});

describe('a path', () => {
  it("holds at least 25 of the track's questions, once each, and all of the specialty's", () => {
    fc.assert(
      fc.property(audiences, (audience) => {
        const path = pathFor(bank, audience);
        const asked = bank.questions.filter(({ tracks }) => tracks.includes(audience.track));
        expect(new Set(path).size).toBe(path.length);
        expect(path.length).toBeGreaterThanOrEqual(25);
        expect(path.filter((id) => !asked.includes(byId(id)))).toEqual([]);
        expect(
          asked.filter(({ id, packId }) => packId && packId === audience.specialty && !path.includes(id)),
        ).toEqual([]);
      }),
    );
  });

  it('holds what nearly every panel asks, in the order of an interview', () => {
    const essentials =
      `greatest-strength greatest-weakness why-nursing why-hire-you coworker-conflict teamwork
      patient-advocacy difficult-patient mistake-you-made why-this-hospital`.split(/\s+/);
    fc.assert(
      fc.property(audiences, (audience) => {
        const path = pathFor(bank, audience);
        const why = bank.questions.find(
          ({ id, packId }) => packId === audience.specialty && id.endsWith('-why'),
        );
        expect(path).toEqual(expect.arrayContaining(essentials));
        expect(path.slice(0, 5)).toContain(why?.id ?? 'why-this-unit');
        expect([path[0], path.at(-1)]).toEqual(['tell-me-about-yourself', 'questions-for-the-panel']);
      }),
    );
  });

  it('moves on after a graded, self-rated or fully written answer, but not after a few words', () => {
    const path = ['teamwork', 'who-first', 'bullying', 'why-nursing'];
    const attempts = [
      graded('teamwork', 90),
      attemptAt('who-first', { selfRating: [] }),
      attemptAt('bullying', { text: 'word '.repeat(50) }),
      attemptAt('why-nursing', { text: 'I like people.' }),
    ];
    expect(pathProgress(path, attempts)).toEqual({ done: 3, total: 4, nextId: 'why-nursing' });
  });

  it('returns to the lowest score once it is done', () => {
    expect(
      pathProgress(['teamwork', 'who-first'], [graded('teamwork', 90), graded('who-first', 40)]).nextId,
    ).toBe('who-first');
  });

  it('offers her own specialty when that is her weakest category', () => {
    const attempts = bank.questions.filter(({ packId }) => packId === 'icu').map(({ id }) => graded(id, 50));
    expect(byId(nextInCategory(bank, NEW_GRAD, attempts, 'specialty')).packId).toBe('icu');
  });

  it("offers one of the track's questions in any category", () => {
    fc.assert(
      fc.property(audiences, fc.constantFrom(...CATEGORIES), (audience, category) => {
        expect(byId(nextInCategory(bank, audience, [], category))).toMatchObject({
          category,
          tracks: expect.arrayContaining([audience.track]),
        });
      }),
    );
  });
});

describe('an attempt', () => {
  it('is sent only while it is with the coach or graded', () => {
    const statuses = ['draft', 'submitted', 'graded', 'failed'];
    expect(statuses.filter((status) => isSent({ ...graded('teamwork', 70), status }))).toEqual([
      'submitted',
      'graded',
    ]);
  });

  const current = { prompt: 'A newer prompt', rubric: [] };
  const failed = attemptAt('teamwork', { text: 'My answer', status: 'failed', failure: 'timeout' });

  it('stays the same request while a failed text is unchanged', () => {
    expect(withText(failed, 'My answer', current, new Date())).toBe(failed);
  });

  it('becomes a draft on the current rubric once it is edited', () => {
    expect(withText(failed, 'Another', current, new Date())).toMatchObject({
      ...current,
      status: 'draft',
      failure: null,
    });
  });

  it('is compared with the graded attempt just before it', () => {
    const [first, second, third] = [40, 60, 80].map((score, index) =>
      graded('teamwork', score, { updatedAt: `2027-01-0${index + 1}` }),
    );
    expect(
      [first, second, third].map(
        (attempt) => previousGraded([third, first, second, graded('bullying', 5)], attempt)?.score,
      ),
    ).toEqual([undefined, 40, 60]);
  });
});
