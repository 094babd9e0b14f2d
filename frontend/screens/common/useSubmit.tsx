import { type ReactElement, useState } from 'react';
import { findIdentifiers } from '@nursing/shared/privacy';
import { checkAnswer } from '@nursing/shared/review';
import { findBlanks } from '@nursing/shared/text';
import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import { Line } from '@/components/Stack';
import { plural } from '@/constants/labels';
import { feel } from '@/device/haptics';
import { attempts } from '@/queries/attempts';
import { restorePro } from '@/queries/purchases';
import { type Hold, submitAttempt } from '@/queries/reviews';
import { openPaywall } from './navigation';

const MOST_WORDS_SHOWN = 5;

function wordsToChange(text: string): string | null {
  const words = findIdentifiers(text).map((identifier) => `“${identifier.words.slice(0, 60)}”`);
  if (words.length === 0) return null;
  const more = words.length - MOST_WORDS_SHOWN;
  return words.slice(0, MOST_WORDS_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

interface NoticeProps {
  hold: Hold;
  text: string;
  onClear: () => void;
  onSendAnyway: () => void;
}

/** Says why nothing was sent, for as long as that is still so. */
function HoldNotice({ hold, text, onClear, onSendAnyway }: NoticeProps): ReactElement | null {
  switch (hold) {
    case 'privacy': {
      const words = wordsToChange(text);
      return words === null ? null : (
        <Banner
          tone="red"
          icon="shield-outline"
          title="Remove identifying details"
          message={`Nothing was sent. Change ${words}.`}
        />
      );
    }
    case 'too_short':
    case 'too_long': {
      const fault = checkAnswer(text);
      return fault?.code === hold ? (
        <Banner tone="gold" icon="create-outline" message={fault.message} />
      ) : null;
    }
    case 'offline':
      return (
        <Banner
          tone="gold"
          icon="cloud-offline-outline"
          title="Connect to get feedback"
          message="Your answer is saved on this device."
        />
      );
    case 'receipt':
      return (
        <Banner
          tone="gold"
          icon="receipt-outline"
          message="Your Pro purchase needs restoring before a review can be sent."
        >
          <Line>
            <TextButton label="Restore purchase" onPress={() => void restorePro().then(onClear)} />
          </Line>
        </Banner>
      );
    case 'blanks':
      return (
        <ConfirmSheet
          title="Send with blanks?"
          message={`Your answer still has ${plural(findBlanks(text).length, 'blank')} in [square brackets]. Blanks earn no points, and this will use a review.`}
          confirm="Send anyway"
          cancel="Fill them in first"
          onConfirm={onSendAnyway}
          onClose={onClear}
        />
      );
    default:
      return null;
  }
}

/** The screens' side of submitting: the editor, Retry and the mock summary all use it. */
export function useSubmit(
  attemptId: string,
  text: string,
  onSent?: () => void,
): { submit: () => Promise<void>; notice: ReactElement | null } {
  const [hold, setHold] = useState<Hold | null>(null);

  async function send(allowBlanks: boolean): Promise<void> {
    const submission = await submitAttempt(attemptId, { allowBlanks });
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
        hold={hold}
        text={text}
        onClear={() => setHold(null)}
        onSendAnyway={() => void send(true)}
      />
    ),
  };
}
