import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Question } from '@nursing/shared/bank';
import { LIMITS } from '@nursing/shared/review';
import { cleanText, countWords } from '@nursing/shared/text';
import { Button, TextButton } from '@/components/Button';
import { TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { useLooksOffline } from '@/device/network';
import { sourceFor, useCanSelfRate } from '@/queries/daily';
import { showToast } from '@/queries/toast';
import { Expectations } from '../common/Expectations';
import { openPaywall } from '../common/navigation';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { useSubmit } from '../common/useSubmit';
import { WithQuestion } from '../common/WithBank';
import { Composer } from './Composer';
import { useDraft } from './useDraft';

function AnswerEditor({ question, attemptId }: { question: Question; attemptId: string }): ReactElement {
  const draft = useDraft(attemptId, question, sourceFor(question.id));
  const { submit, notice } = useSubmit(attemptId, draft.text, () => router.replace(`/attempt/${attemptId}`));
  const canSelfRate = useCanSelfRate(draft.opened);
  const looksOffline = useLooksOffline();

  if (draft.opened.status === 'submitted' || draft.opened.status === 'graded')
    return <Redirect href={`/attempt/${attemptId}`} />;

  async function saveDraft(): Promise<void> {
    if (cleanText(draft.text) === '') showToast('There is nothing to save yet.', 'info');
    else if (await draft.save()) showToast('Draft saved on this device.');
  }

  async function send(): Promise<void> {
    Keyboard.dismiss();
    await draft.save();
    await submit();
  }

  async function rate(): Promise<void> {
    await draft.save();
    if (!canSelfRate) openPaywall();
    else if (countWords(draft.text) < LIMITS.answerWords)
      showToast(`Write at least ${LIMITS.answerWords} words, then rate them.`, 'info');
    else router.navigate({ pathname: `/self-check/${attemptId}`, params: { from: 'editor' } });
  }

  return (
    <Composer
      draft={draft}
      prompt={question.prompt}
      topBar={
        <TopBar title="Your answer">
          <TextButton label="Save draft" onPress={() => void saveDraft()} />
        </TopBar>
      }
      tools={
        <TextButton
          icon={canSelfRate ? 'checkbox-outline' : 'lock-closed'}
          tone={canSelfRate ? 'lilac' : 'gold'}
          label="Rate it myself"
          onPress={() => void rate()}
        />
      }
      guidance={<Expectations question={question} />}
      notice={notice}
      actions={
        <Line gap="row" spread>
          <ReviewsLeft />
          <Column fill style={{ minWidth: '50%' }}>
            <Button main label="Submit" dimmed={looksOffline} onPress={() => void send()} />
          </Column>
        </Line>
      }
    />
  );
}

export function Editor(): ReactElement {
  const { questionId, attemptId } = useLocalSearchParams<{ questionId: string; attemptId: string }>();
  return (
    <WithQuestion id={questionId}>
      {(question) => <AnswerEditor key={attemptId} question={question} attemptId={attemptId} />}
    </WithQuestion>
  );
}
