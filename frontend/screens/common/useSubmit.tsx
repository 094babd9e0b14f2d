import { type ReactElement, useState } from 'react';
import { feel } from '@/device/haptics';
import { attempts } from '@/queries/attempts';
import { type Hold, submitAttempt } from '@/queries/reviews';
import { HoldNotice } from './HoldNotice';
import { openPaywall } from './navigation';

/** The screens' side of submitting: the editor, Retry and the mock summary all use it. */
export function useSubmit(
  attemptId: string,
  onSent?: () => void,
): { submit: () => Promise<void>; notice: ReactElement | null } {
  const [hold, setHold] = useState<Hold | null>(null);

  async function send(confirmed: boolean): Promise<void> {
    const submission = await submitAttempt(attemptId, { confirmed });
    if ('hold' in submission) {
      setHold(submission.hold);
      if (submission.hold === 'quota') openPaywall('quota');
      return;
    }
    setHold(null);
    onSent?.();
    void submission.outcome.then((outcome) => {
      if (outcome === 'graded') feel('success');
      if (outcome === 'quota' && attempts.all()[attemptId]) openPaywall('quota');
    });
  }

  return {
    submit: () => send(false),
    notice: hold && (
      <HoldNotice
        attemptId={attemptId}
        hold={hold}
        onClear={() => setHold(null)}
        onSendAnyway={() => void send(true)}
      />
    ),
  };
}
