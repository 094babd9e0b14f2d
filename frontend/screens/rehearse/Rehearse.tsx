import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { inRehearsalOrder } from '@nursing/shared/kept';
import { goBack } from '@/components/Screen';
import { plural } from '@/constants/labels';
import { feel } from '@/device/haptics';
import { markRehearsed, useKeptAnswers } from '@/queries/kept';
import { showToast } from '@/queries/toast';
import { Turn } from './Turn';

/** Rehearses the answer to one question, or all of them. The order is fixed at the start. */
export function Rehearse(): ReactElement {
  const { question } = useLocalSearchParams<{ question?: string }>();
  const answers = useKeptAnswers();
  const [queue] = useState(() =>
    question ? [question] : inRehearsalOrder(answers).map(({ questionId }) => questionId),
  );
  const [position, setPosition] = useState(0);
  const [isTimed, setIsTimed] = useState(false);
  const kept = answers.find(({ questionId }) => questionId === queue[position]);
  if (!kept) return <Redirect href="/answers" />;

  async function finishTurn(questionId: string): Promise<void> {
    const isStored = await markRehearsed(questionId);
    if (position < queue.length - 1) return setPosition(position + 1);
    feel('success');
    goBack();
    if (isStored) showToast(`You rehearsed ${plural(queue.length, 'answer')}.`);
  }

  return (
    <Turn
      key={kept.questionId}
      kept={kept}
      title={queue.length > 1 ? `${position + 1} of ${queue.length}` : 'Rehearse'}
      isTimed={isTimed}
      onTimed={setIsTimed}
      onGotIt={() => void finishTurn(kept.questionId)}
    />
  );
}
