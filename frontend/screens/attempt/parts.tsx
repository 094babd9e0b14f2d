import type { ReactElement } from 'react';
import type { Attempt } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { TextButton } from '@/components/Button';
import { updateAttempt } from '@/queries/attempts';
import { useDaily, useStreak } from '@/queries/daily';
import { showToast } from '@/queries/toast';

export function FlagButton({ attempt: { id, flagged } }: { attempt: Attempt }): ReactElement {
  async function toggle(): Promise<void> {
    if ((await updateAttempt(id, { flagged: !flagged })) && !flagged)
      showToast('Flagged as needs work. Find it under Saved.');
  }
  return (
    <TextButton
      label={flagged ? 'Flagged' : 'Flag'}
      hint={flagged ? 'Flagged as needs work' : 'Flag as needs work'}
      icon={flagged ? 'flag' : 'flag-outline'}
      tone={flagged ? 'orange' : 'lilac'}
      onPress={() => void toggle()}
    />
  );
}

export function DailyCredit({ questionId }: { questionId: string }): ReactElement | null {
  const daily = useDaily();
  const streak = useStreak();
  if (daily?.questionId !== questionId || !daily.completed) return null;
  return <Badge label={`Today's question done · ${streak}-day streak`} icon="flame" tone="gold" />;
}
