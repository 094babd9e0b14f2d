import { type ReactElement, useState } from 'react';
import type { Range } from '@nursing/shared/compose';
import { ANSWER_FAULTS, type AnswerFault } from '@nursing/shared/review';
import { countWords, findBlanks } from '@nursing/shared/text';
import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import { Line } from '@/components/Stack';
import { plural } from '@/constants/labels';
import { useLooksOffline } from '@/device/network';
import { attempts } from '@/queries/attempts';
import { restorePro } from '@/queries/purchases';
import { answerFault, type Hold } from '@/queries/reviews';
import { PrivacyNotice } from './PrivacyNotice';
import { useSavedNote } from './useSavedNote';

export function FaultNotice({
  fault,
  ...privacy
}: {
  fault: AnswerFault;
  text: string;
  onSelect?: (range: Range) => void;
}): ReactElement {
  if (fault === 'privacy') return <PrivacyNotice {...privacy} />;
  return <Banner tone="gold" icon="create-outline" message={ANSWER_FAULTS[fault]} />;
}

/** It goes once the connection is seen to return. */
function OfflineNotice({ attemptId }: { attemptId: string }): ReactElement | null {
  const savedNote = useSavedNote(attemptId);
  const looksOffline = useLooksOffline();
  const [lookedOffline, setLookedOffline] = useState(false);
  if (looksOffline && !lookedOffline) setLookedOffline(true);
  if (lookedOffline && !looksOffline) return null;
  return (
    <Banner tone="gold" icon="cloud-offline-outline" title="Connect to get feedback" message={savedNote} />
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
  switch (hold) {
    case 'privacy':
    case 'too_short':
    case 'too_long':
      return answerFault(text) === hold ? <FaultNotice fault={hold} text={text} /> : null;
    case 'offline':
      return <OfflineNotice attemptId={attemptId} />;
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
    case 'brief':
      return (
        <ConfirmSheet
          title="Send a short answer?"
          message={`This is ${plural(countWords(text), 'word')}, and a panel listens for a minute or two. The coach builds on what you give it, and this will use a review.`}
          confirm="Send anyway"
          cancel="Keep writing"
          onConfirm={onSendAnyway}
          onClose={onClear}
        />
      );
    default:
      return null;
  }
}
