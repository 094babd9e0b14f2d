import type { ReactElement } from 'react';
import type { Attempt } from '@nursing/shared/records';
import { TextButton } from '@/components/Button';
import { updateAttempt } from '@/queries/attempts';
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
