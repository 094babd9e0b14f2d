import type { ReactElement } from 'react';
import type { Failure } from '@nursing/shared/records';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { restorePro } from '@/queries/purchases';
import { useSavedNote } from '../common/useSavedNote';

const FAILURES: Record<Failure, { title: string; advice: string }> = {
  timeout: { title: 'The coach took too long', advice: 'No feedback came back in time.' },
  unreachable: { title: "The coach couldn't be reached", advice: 'Check your connection.' },
  server: { title: 'Something went wrong on our side', advice: 'Try again in a moment.' },
  unusable: {
    title: "The coach's reply couldn't be used",
    advice: "We'd rather show no grade than a wrong one.",
  },
  busy: { title: 'The coach is busy', advice: 'Try again in a minute.' },
  unavailable: { title: "The coach isn't available right now", advice: 'Try again a little later.' },
  receipt: { title: "Your purchase couldn't be confirmed", advice: 'Restore it, then retry.' },
  interrupted: { title: 'The app closed during the review', advice: 'Retry to get your feedback.' },
};

/** Why a review failed, and what to do next. */
export function FailureNotice({ attemptId, failure }: { attemptId: string; failure: Failure }): ReactElement {
  const savedNote = useSavedNote(attemptId);
  const { title, advice } = FAILURES[failure];
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        tone="gold"
        title={title}
        message={`${advice} This didn't use a review. ${savedNote}`}
      />
      {failure === 'receipt' && <Button label="Restore purchase" onPress={() => void restorePro()} />}
    </>
  );
}
