import type { ReactElement } from 'react';
import type { Failure } from '@nursing/shared/records';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/constants/labels';
import { useCoachHealth } from '@/queries/coach';
import { restorePro } from '@/queries/purchases';
import { CoachStatus } from '../common/CoachStatus';
import { useSavedNote } from '../common/useSavedNote';

interface Wording {
  title: string;
  advice: string;
  icon?: IconName;
}

const FAILURES: Record<Failure, Wording> = {
  timeout: { title: 'The coach took too long', advice: 'No feedback came back in time.' },
  unreachable: { title: "The coach couldn't be reached", advice: 'Check your connection.' },
  server: { title: 'Something went wrong on our side', advice: 'Try again in a moment.' },
  unusable: {
    title: "The coach's reply couldn't be used",
    advice: "We'd rather show no grade than a wrong one.",
  },
  busy: { title: 'The coach is busy', advice: 'Try again in a minute.' },
  daily_cap: {
    title: 'The coach has reached its daily limit',
    advice: 'Try again tomorrow.',
  },
  preparing: { icon: 'time-outline', title: 'No feedback yet', advice: 'Tap Retry once the coach is ready.' },
  unavailable: { title: "The coach isn't available right now", advice: 'Try again a little later.' },
  receipt: { title: "Your purchase couldn't be confirmed", advice: 'Restore it, then retry.' },
  interrupted: { title: 'The app closed during the review', advice: 'Retry to get your feedback.' },
};

const BY_HEALTH = {
  preparing: FAILURES.preparing,
  down: FAILURES.unavailable,
  ready: {
    icon: 'checkmark-circle-outline',
    title: 'The coach is ready',
    advice: 'Tap Retry to get your feedback.',
  },
} satisfies Record<string, Wording>;

function Explanation({
  attemptId,
  title,
  advice,
  icon = 'alert-circle-outline',
}: Wording & { attemptId: string }): ReactElement {
  const savedNote = useSavedNote(attemptId);
  return (
    <EmptyState
      icon={icon}
      tone="gold"
      title={title}
      message={`${advice} This didn't use a review. ${savedNote}`}
    />
  );
}

function WhilePreparing({ attemptId }: { attemptId: string }): ReactElement {
  const state = useCoachHealth()?.state ?? 'preparing';
  return (
    <>
      <CoachStatus />
      <Explanation attemptId={attemptId} {...BY_HEALTH[state]} />
    </>
  );
}

/** Why a review failed, and what to do next. */
export function FailureNotice({ attemptId, failure }: { attemptId: string; failure: Failure }): ReactElement {
  if (failure === 'preparing') return <WhilePreparing attemptId={attemptId} />;
  return (
    <>
      <Explanation attemptId={attemptId} {...FAILURES[failure]} />
      {failure === 'receipt' && <Button label="Restore purchase" onPress={() => void restorePro()} />}
    </>
  );
}
