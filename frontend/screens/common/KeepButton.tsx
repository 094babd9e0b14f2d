import type { ReactElement } from 'react';
import type { Answer } from '@nursing/shared/kept';
import { Button, TextButton } from '@/components/Button';
import { keepAnswer, useIsKept } from '@/queries/kept';
import { openMyAnswers } from './navigation';

interface Props {
  /** An attempt will do. */
  answer: Answer;
  label?: string;
  /** A pill in place of a text button. */
  pill?: boolean;
}

/** Keeps this text as her answer to its question. Once it is kept, the button leads to My answers. */
export function KeepButton({ answer, label = 'Keep', pill }: Props): ReactElement {
  const Control = pill ? Button : TextButton;
  return useIsKept(answer) ? (
    <Control grow label="Kept" icon="albums" tone="green" onPress={openMyAnswers} />
  ) : (
    <Control grow label={label} icon="albums-outline" onPress={() => void keepAnswer(answer)} />
  );
}
