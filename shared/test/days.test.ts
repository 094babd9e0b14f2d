import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, dayAt, firstOfNextMonth, shiftTime } from '../src/calendar';
import {
  completeDay,
  currentStreak,
  dailyPool,
  datesOpenAt,
  daysOpenFor,
  pickDailyQuestion,
} from '../src/daily';
import { audiences, bank, byId } from './fixtures';

const anyDay = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2026-01-01', offset));
const day = (date, completed = true, questionId = 'q') => ({ date, questionId, completed, streak: 0 });
const daysOf = (...states) => Object.fromEntries(states.map((state) => [state.date, state]));

describe('the calendar', () => {
  it.each([
    ['2027-03-14T04:59:00Z', 'America/New_York', '2027-03-13'],
    ['2027-03-15T03:59:00Z', 'America/New_York', '2027-03-14'],
    ['2027-03-15T04:00:00Z', 'America/New_York', '2027-03-15'],
    ['2027-11-08T04:59:00Z', 'America/New_York', '2027-11-07'],
    ['2027-03-31T10:00:00Z', 'Pacific/Kiritimati', '2027-04-01'],
    ['2027-04-01T09:00:00Z', 'Pacific/Honolulu', '2027-03-31'],
  ])('%s in %s is %s', (moment, zone, expected) => {
    expect(dayAt(new Date(moment), zone)).toBe(expected);
  });

  it("reads the engine's own zone when given none", () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const moments = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2036-01-01'),
      noInvalidDate: true,
    });
    fc.assert(fc.property(moments, (moment) => dayAt(moment, undefined) === dayAt(moment, timeZone)));
  });

  it('finds the first of the next month from any day', () => {
    fc.assert(
      fc.property(anyDay, (date) => {
        const first = firstOfNextMonth(date);
        expect(first.slice(8)).toBe('01');
        expect(addDays(first, -1).slice(0, 7)).toBe(date.slice(0, 7));
      }),
    );
  });

  it('moves a reminder round the clock', () => {
    expect([shiftTime('23:45', 15), shiftTime('00:30', -60)]).toEqual(['00:00', '23:30']);
  });
});

describe('the daily question', () => {
  it('is asked of the track, and is the same all day', () => {
    fc.assert(
      fc.property(audiences, anyDay, (audience, date) => {
        const id = pickDailyQuestion(bank.questions, audience, date);
        expect(byId(id).tracks).toContain(audience.track);
        expect(pickDailyQuestion(bank.questions, audience, date)).toBe(id);
      }),
    );
  });

  it('counts the specialty three times', () => {
    const pool = dailyPool(bank.questions, { track: 'newGrad', specialty: 'icu' });
    const count = (id) => pool.filter((entry) => entry === id).length;
    expect(['icu-why', 'emergency-why', 'teamwork', 'precepting'].map(count)).toEqual([3, 0, 1, 0]);
  });

  it('holds no other pack and no other setting', () => {
    expect(byId('home-visit-safety').setting).toBe('home health');
    fc.assert(
      fc.property(audiences, (audience) => {
        const strangers = dailyPool(bank.questions, audience)
          .map(byId)
          .filter(({ packId, setting }) => setting || (packId && packId !== audience.specialty));
        expect(strangers).toEqual([]);
      }),
    );
  });

  it('varies over a month', () => {
    fc.assert(
      fc.property(audiences, anyDay, (audience, start) => {
        const month = Array.from({ length: 30 }, (_, offset) =>
          pickDailyQuestion(bank.questions, audience, addDays(start, offset)),
        );
        expect(new Set(month).size).toBeGreaterThan(17);
      }),
    );
  });
});

describe('the streak', () => {
  it('rises after a completed yesterday, and otherwise starts again at 1', () => {
    fc.assert(
      fc.property(anyDay, fc.array(fc.boolean(), { maxLength: 20 }), (start, practised) => {
        const days = {};
        let run = 0;
        practised.forEach((did, offset) => {
          const date = addDays(start, offset);
          expect(currentStreak(days, date, [date])).toBe(run);
          run = did ? run + 1 : 0;
          if (!did) return;
          [days[date]] = completeDay(days, day(date, false));
          expect([days[date].streak, currentStreak(days, date, [date])]).toEqual([run, run]);
        });
      }),
    );
  });

  it('survives a flight west, back into yesterday', () => {
    expect(currentStreak(daysOf(day('2027-03-30'), day('2027-03-31')), '2027-03-30', ['2027-03-30'])).toBe(2);
  });

  it('stands while yesterday is open, and ends when it closes unanswered', () => {
    const run = [day('2027-03-28'), day('2027-03-29')];
    const yesterday = day('2027-03-30', false);
    const today = '2027-03-31';
    const streaks = (state, openDates) =>
      [false, true].map((done) => currentStreak(daysOf(...run, state, day(today, done)), today, openDates));
    expect(streaks(yesterday, [today, yesterday.date])).toEqual([2, 3]);
    expect(streaks({ ...yesterday, answerSent: true }, [today])).toEqual([2, 3]);
    expect(streaks(yesterday, [today])).toEqual([0, 1]);
  });

  it('comes out the same whichever day is completed late', () => {
    const dates = Array.from({ length: 12 }, (_, offset) => addDays('2027-02-22', offset));
    const completeAll = (order) =>
      order.reduce(
        (days, date) => ({ ...days, ...daysOf(...completeDay(days, days[date])) }),
        daysOf(...dates.map((date) => day(date, false))),
      );
    fc.assert(
      fc.property(fc.shuffledSubarray(dates), (order) => {
        expect(completeAll(order)).toEqual(completeAll(order.toSorted()));
      }),
    );
  });
});

describe('an open day', () => {
  const MINUTE = 60_000;
  const openAt = (questionId, days, moment, zone = 'UTC') =>
    daysOpenFor(questionId, days, datesOpenAt(new Date(moment), zone)).map(({ date }) => date);
  const zones = fc.constantFrom('America/New_York', 'America/Havana', 'Asia/Kathmandu', 'Pacific/Kiritimati');
  const clockChanges = fc.constantFrom('2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07');

  function endOf(date, zone) {
    let moment = Date.parse(date);
    while (dayAt(new Date(moment), zone) <= date) moment += 15 * MINUTE;
    return moment;
  }

  it('lasts until exactly an hour after its midnight, in any zone and across a change of the clocks', () => {
    const minutes = fc.oneof(fc.constantFrom(-1, 0, 59, 60), fc.integer({ min: -22 * 60, max: 3000 }));
    fc.assert(
      fc.property(fc.oneof(clockChanges, anyDay), zones, minutes, (date, zone, after) => {
        const open = openAt('q', daysOf(day(date, false)), endOf(date, zone) + after * MINUTE, zone);
        expect(open).toEqual(after < 60 ? [date] : []);
      }),
    );
  });

  it('waits for an answer that was sent in time, and closes once it is completed', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: 60, max: 20_000 }), (date, after) => {
        const held = { ...day(date, false), answerSent: true };
        const later = endOf(date, 'UTC') + after * MINUTE;
        expect(openAt('q', daysOf(held), later)).toEqual([date]);
        expect(openAt('q', daysOf(...completeDay({}, held)), later)).toEqual([]);
      }),
    );
  });

  it('takes only its own question, and only if she was shown it', () => {
    const days = daysOf(day('2027-03-30', false, 'old'), day('2027-03-31', false, 'new'));
    expect(['old', 'new', 'other'].map((id) => openAt(id, days, '2027-03-31T00:10Z'))).toEqual([
      ['2027-03-30'],
      ['2027-03-31'],
      [],
    ]);
    expect(openAt('old', daysOf(days['2027-03-31']), '2027-03-31T00:10Z')).toEqual([]);
  });

  it("does not take today's answer from today when the question comes round again", () => {
    const days = daysOf(day('2027-03-31', false), { ...day('2027-03-02', false), answerSent: true });
    expect(openAt('q', days, '2027-03-31T12:00Z')).toEqual(['2027-03-02', '2027-03-31']);
  });
});
