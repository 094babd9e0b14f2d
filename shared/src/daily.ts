import { isAskedOf } from './audience';
import type { QuestionSummary } from './bank';
import { addDays, dayAt } from './calendar';
import type { Audience, ById, DailyState } from './records';

const SPECIALTY_WEIGHT = 3;
const MIDNIGHT_GRACE_MS = 60 * 60_000;

/** The ids of the questions that she is asked, with those of her specialty counted three times. */
export function dailyPool(questions: readonly QuestionSummary[], audience: Audience): string[] {
  return questions
    .filter((question) => isAskedOf(question, audience))
    .flatMap(({ id, packId }) => Array<string>(packId === null ? 1 : SPECIALTY_WEIGHT).fill(id));
}

/** FNV-1a, with its high bits folded in so that neighbouring dates land far apart. */
function hash(text: string): number {
  const sum = [...text].reduce(
    (value, character) => Math.imul(value ^ character.charCodeAt(0), 16_777_619),
    2_166_136_261,
  );
  return (sum ^ (sum >>> 15)) >>> 0;
}

export function pickDailyQuestion(
  questions: readonly QuestionSummary[],
  audience: Audience,
  day: string,
): string {
  const pool = dailyPool(questions, audience);
  const id = pool[hash(day) % pool.length];
  if (id === undefined) throw new Error('The track has no questions.');
  return id;
}

/** A day of the open dates, or one whose answer was sent in time but has not been graded. */
export function isOpen({ date, answerSent, completed }: DailyState, openDates: readonly string[]): boolean {
  return openDates.includes(date) || (answerSent === true && !completed);
}

/** Counts completed days back from `last`, as far as the first that is neither completed nor `isExcused`. */
function runEndingOn(
  days: ById<DailyState>,
  last: string,
  isExcused: (day: DailyState) => boolean = () => false,
): number {
  let length = 0;
  for (let day = days[last]; day && (day.completed || isExcused(day)); day = days[addDays(day.date, -1)])
    length += Number(day.completed);
  return length;
}

/** The day, completed, and any completed days after it, whose streaks a late answer joins up. */
export function completeDay(days: ById<DailyState>, state: DailyState): DailyState[] {
  const done = { ...state, completed: true, streak: runEndingOn(days, addDays(state.date, -1)) + 1 };
  const next = days[addDays(state.date, 1)];
  return [done, ...(next?.completed ? completeDay({ ...days, [done.date]: done }, next) : [])];
}

/**
 * The run of completed days, or 0 once a whole day has been missed. A day that is still open has not been missed.
 * Tomorrow counts after a flight west.
 */
export function currentStreak(days: ById<DailyState>, today: string, openDates: readonly string[]): number {
  return Math.max(
    ...[-1, 0, 1].map((offset) => runEndingOn(days, addDays(today, offset), (day) => isOpen(day, openDates))),
  );
}

/** Today and, for an hour after midnight, yesterday. */
export function datesOpenAt(now: Date, timeZone: string | undefined): string[] {
  return [
    ...new Set([now, new Date(now.getTime() - MIDNIGHT_GRACE_MS)].map((moment) => dayAt(moment, timeZone))),
  ];
}

/** The days that an answer to this question counts for, oldest first. */
export function daysOpenFor(
  questionId: string,
  days: ById<DailyState>,
  openDates: readonly string[],
): DailyState[] {
  return Object.values(days)
    .filter((day) => day.questionId === questionId && isOpen(day, openDates))
    .sort((a, b) => a.date.localeCompare(b.date));
}
