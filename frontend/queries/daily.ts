import { type Unlock, unlockedBy } from '@nursing/shared/access';
import type { QuestionSummary } from '@nursing/shared/bank';
import { addDays } from '@nursing/shared/calendar';
import { completeDay, currentStreak, daysOpenFor, isOpen, pickDailyQuestion } from '@nursing/shared/daily';
import type { Attempt, DailyState } from '@nursing/shared/records';
import { KINDS } from '@/storage/kinds';
import { catalog, findSummary } from './bank';
import { useIsPro } from './entitlement';
import { storedProfile } from './profile';
import { recordQueries } from './records';
import { openDates, useOpenDates, useToday } from './today';

export const days = recordQueries(KINDS.day);

/** Fixes the day's question, so that a later change of track or specialty does not unlock another. */
export function openDay(date: string): void {
  const profile = storedProfile();
  if (!profile || days.all()[date]) return;
  void days.keep(date, {
    date,
    questionId: pickDailyQuestion(catalog.questions, profile, date),
    completed: false,
    streak: 0,
  });
}

export function useDaily(): DailyState | undefined {
  return days.useOne(useToday());
}

/** Yesterday, for as long as its question can still be answered and has not been. */
export function useUnfinishedYesterday(): DailyState | undefined {
  const day = days.useOne(addDays(useToday(), -1));
  const dates = useOpenDates();
  return day && !day.completed && isOpen(day, dates) ? day : undefined;
}

export function useStreak(): number {
  return currentStreak(days.useAll(), useToday(), useOpenDates());
}

const openDaysOf = (questionId: string): DailyState[] => daysOpenFor(questionId, days.all(), openDates());

export function sourceFor(questionId: string): Attempt['source'] {
  return openDaysOf(questionId).length > 0 ? 'daily' : 'practice';
}

/** Notes that an answer was sent in time, so that a slow or failed review does not cost the day. */
export async function holdDailyOpen(questionId: string): Promise<void> {
  const waiting = openDaysOf(questionId).filter(({ completed }) => !completed);
  await Promise.all(waiting.map((day) => days.keep(day.date, { ...day, answerSent: true })));
}

/** Completes the open days, if any, that asked this question. */
export async function creditDaily(questionId: string): Promise<void> {
  const waiting = openDaysOf(questionId).filter(({ completed }) => !completed);
  await Promise.all(
    waiting.flatMap((day) => completeDay(days.all(), day).map((state) => days.keep(state.date, state))),
  );
}

/** The latest open day that asked this question. */
export function useDayOf(questionId: string): DailyState | undefined {
  return daysOpenFor(questionId, days.useAll(), useOpenDates()).at(-1);
}

/** Tells what opens a question's premium tabs and self-check. */
export function useUnlocks(): (questionId: string) => Unlock | null {
  const isPro = useIsPro();
  const all = days.useAll();
  const dates = useOpenDates();
  return (id) => unlockedBy(findSummary(id), { isPro, isDaily: daysOpenFor(id, all, dates).length > 0 });
}

export function useIsUnlocked({ id }: Pick<QuestionSummary, 'id'>): boolean {
  return useUnlocks()(id) !== null;
}

export function useCanSelfRate({ questionId }: Attempt): boolean {
  return useIsUnlocked({ id: questionId });
}
