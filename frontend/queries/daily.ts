import { unlockedBy } from '@nursing/shared/access';
import type { QuestionSummary } from '@nursing/shared/bank';
import { completeDay, currentStreak, dayAnsweredBy, pickDailyQuestion } from '@nursing/shared/daily';
import type { Attempt, DailyState } from '@nursing/shared/records';
import { timeZone, today } from '@/device/clock';
import { KINDS } from '@/storage/kinds';
import { catalog, findSummary } from './bank';
import { useIsPro } from './entitlement';
import { storedProfile } from './profile';
import { recordQueries } from './records';
import { useToday } from './today';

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

export function useStreak(): number {
  return currentStreak(days.useAll(), useToday());
}

export function sourceFor(questionId: string): Attempt['source'] {
  return days.all()[today()]?.questionId === questionId ? 'daily' : 'practice';
}

/** Completes the day, if any, whose question this attempt answered at `moment`. */
export async function creditDaily(attempt: Attempt, moment: Date): Promise<void> {
  const state = dayAnsweredBy(attempt, days.all(), moment, timeZone());
  if (state && !state.completed) await days.keep(state.date, completeDay(days.all(), state));
}

/** Whether a question's premium tabs are open. */
export function useIsUnlocked(question: QuestionSummary): boolean {
  const isPro = useIsPro();
  const isDaily = useDaily()?.questionId === question.id;
  return unlockedBy(question, { isPro, isDaily }) !== null;
}

export function useCanSelfRate(attempt: Attempt): boolean {
  const isPro = useIsPro();
  const isDaily = dayAnsweredBy(attempt, days.useAll(), new Date(), timeZone()) !== undefined;
  return unlockedBy(findSummary(attempt.questionId), { isPro, isDaily }) !== null;
}
