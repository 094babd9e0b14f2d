import type { ReactElement } from 'react';
import { addDays } from '@nursing/shared/calendar';
import { Badge } from '@/components/Badge';
import { formatDay } from '@/device/clock';
import { useDayOf, useStreak } from '@/queries/daily';
import { useToday } from '@/queries/today';

function nameOf(date: string, today: string): string {
  if (date === today) return "Today's question";
  return date === addDays(today, -1) ? "Yesterday's question" : `The question for ${formatDay(date)}`;
}

/** Says that a question counts for a day, or has counted. */
export function DailyBadge({ questionId }: { questionId: string }): ReactElement | null {
  const day = useDayOf(questionId);
  const today = useToday();
  const streak = useStreak();
  if (!day) return null;
  const name = nameOf(day.date, today);
  return day.completed ? (
    <Badge label={`${name} done · ${streak}-day streak`} icon="flame" tone="gold" />
  ) : (
    <Badge label={day.date === today ? name : `${name} still counts`} icon="sunny" tone="lilac" />
  );
}
