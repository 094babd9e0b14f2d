import type { ReactElement } from 'react';
import { findIdentifiers } from '@nursing/shared/privacy';
import { ANSWER_FAULTS, type AnswerFault, checkAnswer } from '@nursing/shared/review';
import { findBlanks } from '@nursing/shared/text';
import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import { Line } from '@/components/Stack';
import { plural } from '@/constants/labels';
import { attempts } from '@/queries/attempts';
import { restorePro } from '@/queries/purchases';
import type { Hold } from '@/queries/reviews';
import { useSavedNote } from './useSavedNote';

const MOST_WORDS_SHOWN = 5;

export function FaultNotice({ fault, text }: { fault: AnswerFault; text: string }): ReactElement | null {
  if (fault !== 'privacy') return <Banner tone="gold" icon="create-outline" message={ANSWER_FAULTS[fault]} />;
  const words = findIdentifiers(text).map((identifier) => `“${identifier.words.slice(0, 60)}”`);
  if (words.length === 0) return null;
  const more = words.length - MOST_WORDS_SHOWN;
  return (
    <Banner
      tone="red"
      icon="shield-outline"
      title="Remove identifying details"
      message={`Nothing was sent. Change ${words.slice(0, MOST_WORDS_SHOWN).join(', ')}${more > 0 ? ` and ${more} more` : ''}.`}
    />
  );
}

interface Props {
  attemptId: string;
  hold: Hold;
  onClear: () => void;
  onSendAnyway: () => void;
}

/** Says why nothing was sent. A fault in the text shows for as long as the text has it. */
export function HoldNotice({ attemptId, hold, onClear, onSendAnyway }: Props): ReactElement | null {
  const text = attempts.useOne(attemptId)?.text ?? '';
  const savedNote = useSavedNote(attemptId);
  switch (hold) {
    case 'privacy':
    case 'too_short':
    case 'too_long':
      return checkAnswer(text)?.code === hold ? <FaultNotice fault={hold} text={text} /> : null;
    case 'offline':
      return (
        <Banner
          tone="gold"
          icon="cloud-offline-outline"
          title="Connect to get feedback"
          message={savedNote}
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
