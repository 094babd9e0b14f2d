import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { cleanText } from '@nursing/shared/text';
import { TextButton } from '@/components/Button';
import { TopBar } from '@/components/Screen';
import { showToast } from '@/queries/toast';
import { useKeyboardIsUp } from '../common/useKeyboardIsUp';
import type { Draft } from './useDraft';

/** An iPhone's keyboard has no key to put it away, so "Done" does. */
export function EditorBar({ draft }: { draft: Draft }): ReactElement {
  const keyboardIsUp = useKeyboardIsUp();

  async function save(): Promise<void> {
    const saved = await draft.save();
    if (cleanText(saved.text) === '') showToast('There is nothing to save yet.', 'info');
    else if (saved.isStored) showToast('Draft saved on this device.');
  }

  return (
    <TopBar title="Your answer">
      {keyboardIsUp ? (
        <TextButton label="Done" onPress={() => Keyboard.dismiss()} />
      ) : (
        <TextButton label="Save draft" onPress={() => void save()} />
      )}
    </TopBar>
  );
}
