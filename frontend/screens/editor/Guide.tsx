import { type ReactElement, useState } from 'react';
import type { Question } from '@nursing/shared/bank';
import { joinReplies } from '@nursing/shared/compose';
import { asksFor } from '@nursing/shared/rubric';
import { cleanText } from '@nursing/shared/text';
import { Button } from '@/components/Button';
import { Bullets } from '@/components/Section';
import { Heading } from '@/components/Text';
import { useProfile } from '@/queries/profile';
import { ButtonPair } from '../common/ButtonPair';
import { useKeyboardIsUp } from '../common/useKeyboardIsUp';
import { Step } from './Step';

interface Props {
  question: Question;
  /** Is given her replies so far as one text, so that leaving midway loses none. */
  onChangeText: (text: string) => void;
  onDone: () => void;
}

/** "Help me start": each criterion's points as plain questions. */
export function Guide({ question, onChangeText, onDone }: Props): ReactElement {
  const steps = asksFor(question, useProfile().track);
  const [position, setPosition] = useState(0);
  const [replies, setReplies] = useState(() => steps.map(() => ''));
  const keyboardIsUp = useKeyboardIsUp();
  const { label = '', asks = [] } = steps[position] ?? {};
  const reply = replies[position] ?? '';
  const hasReply = cleanText(reply) !== '';
  const isLast = position === steps.length - 1;
  const next = isLast ? onDone : () => setPosition(position + 1);

  function write(typed: string): void {
    const changed = replies.map((other, index) => (index === position ? typed : other));
    setReplies(changed);
    onChangeText(joinReplies(changed));
  }

  return (
    <Step
      noun="Step"
      position={position}
      count={steps.length}
      onBack={position === 0 ? onDone : () => setPosition(position - 1)}
      field={{
        label: 'Your words',
        placeholder: 'A sentence or two for each, the way you would say it.',
        autoFocus: position > 0,
        value: reply,
        onChangeText: write,
      }}
      note={`The question: ${question.prompt}`}
      actions={
        <ButtonPair>
          <Button label="Skip" disabled={hasReply} onPress={next} />
          <Button
            main
            label={isLast ? 'Put it together' : 'Next'}
            disabled={isLast ? joinReplies(replies) === '' : !hasReply}
            onPress={next}
          />
        </ButtonPair>
      }
    >
      {!keyboardIsUp && <Heading>{label}</Heading>}
      <Bullets items={asks} />
    </Step>
  );
}
