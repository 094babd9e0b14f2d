import { isAskedOf } from './audience';
import type { QuestionSummary } from './bank';
import { addDays, dayAt } from './calendar';
import type { Attempt, Audience, ById, DailyState } from './records';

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

function runEndingOn(days: ById<DailyState>, last: string): number {
  let length = 0;
  while (days[addDays(last, -length)]?.completed) length += 1;
  return length;
}

export function completeDay(days: ById<DailyState>, state: DailyState): DailyState {
  return { ...state, completed: true, streak: runEndingOn(days, addDays(state.date, -1)) + 1 };
}

/** The run of completed days, or 0 once a whole day has been missed. Tomorrow counts after a flight west. */
export function currentStreak(days: ById<DailyState>, today: string): number {
  return Math.max(...[-1, 0, 1].map((offset) => runEndingOn(days, addDays(today, offset))));
}

/** The day that this attempt would complete now: today, or for an hour after midnight the day it was begun. */
export function dayAnsweredBy(
  attempt: Pick<Attempt, 'questionId' | 'createdAt'>,
  days: ById<DailyState>,
  now: Date,
  timeZone: string | undefined,
): DailyState | undefined {
  const begun = dayAt(new Date(attempt.createdAt), timeZone);
  const inGrace = begun === dayAt(new Date(now.getTime() - MIDNIGHT_GRACE_MS), timeZone);
  return [days[dayAt(now, timeZone)], inGrace ? days[begun] : undefined].find(
    (state) => state?.questionId === attempt.questionId,
  );
}
