import { type ReactElement, useState } from 'react';
import { asPlainText } from '@nursing/shared/kept';
import { findIdentifiers } from '@nursing/shared/privacy';
import type { KeptAnswer } from '@nursing/shared/records';
import { TextButton } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import { shareText } from '@/device/share';
import { showToast } from '@/queries/toast';
import { editCopy, KEPT } from '../common/navigation';
import { PRIVACY_TITLE, whatToChange } from '../common/PrivacyNotice';

/** Shares kept answers as text, unless one of them could identify a patient. */
export function ShareButton({
  answers,
  label = 'Share',
}: {
  answers: KeptAnswer[];
  label?: string;
}): ReactElement {
  const [refused, setRefused] = useState<KeptAnswer>();

  function share(): void {
    const identifying = answers.find(({ text }) => findIdentifiers(text).length > 0);
    if (identifying) return setRefused(identifying);
    shareText(asPlainText(answers)).then(
      (outcome) => outcome === 'copied' && showToast('Copied. Paste it wherever you like.'),
      () => showToast("That couldn't be shared. You can select an answer's text and copy it.", 'error'),
    );
  }

  return (
    <>
      <TextButton label={label} icon="share-outline" onPress={share} />
      {refused && (
        <ConfirmSheet
          title={PRIVACY_TITLE}
          message={`Nothing was shared. ${whatToChange(findIdentifiers(refused.text))}\n\nIt is in your answer to: ${refused.prompt}`}
          confirm="Edit that answer"
          onConfirm={() => editCopy(refused.questionId, KEPT)}
          onClose={() => setRefused(undefined)}
        />
      )}
    </>
  );
}
