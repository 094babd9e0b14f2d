import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { isSent } from '@nursing/shared/attempts';
import type { Question } from '@nursing/shared/bank';
import { cleanText } from '@nursing/shared/text';
import { Button, TextButton } from '@/components/Button';
import { TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { useLooksOffline } from '@/device/network';
import { sourceFor, useCanSelfRate } from '@/queries/daily';
import { showToast } from '@/queries/toast';
import { Expectations } from '../common/Expectations';
import { FaultNotice } from '../common/HoldNotice';
import { openPaywall, openSelfCheck } from '../common/navigation';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { useSubmit } from '../common/useSubmit';
import { WithQuestion } from '../common/WithBank';
import { Composer } from './Composer';
import { useAnswerForm } from './useAnswerForm';
import { type Draft, useDraft } from './useDraft';

function RateButton({ draft }: { draft: Draft }): ReactElement {
  const canSelfRate = useCanSelfRate(draft.opened);

  async function rate(): Promise<void> {
    const { text } = await draft.save();
    if (canSelfRate) openSelfCheck({ ...draft.opened, text }, { from: 'editor' });
    else openPaywall();
  }

  return (
    <TextButton
      icon={canSelfRate ? 'checkbox-outline' : 'lock-closed'}
      tone={canSelfRate ? 'lilac' : 'gold'}
      label="Rate it myself"
      onPress={() => void rate()}
    />
  );
}

function SubmitButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Line gap="row" spread>
      <ReviewsLeft />
      <Column fill style={styles.submit}>
        <Button main label="Submit" dimmed={useLooksOffline()} onPress={onPress} />
      </Column>
    </Line>
  );
}

function AnswerEditor({ question, attemptId }: { question: Question; attemptId: string }): ReactElement {
  const draft = useDraft(attemptId, question, sourceFor(question.id));
  const { submit, notice } = useSubmit(attemptId, () => router.replace(`/attempt/${attemptId}`));
  const { text, fault, setText, submit: submitForm } = useAnswerForm(draft.opened.text, submit);

  const saveDraft = async (): Promise<void> => {
    const saved = await draft.save();
    if (cleanText(saved.text) === '') showToast('There is nothing to save yet.', 'info');
    else if (saved.isStored) showToast('Draft saved on this device.');
  };

  const send = async (): Promise<void> => {
    Keyboard.dismiss();
    await draft.save();
    await submitForm();
  };

  if (isSent(draft.opened)) return <Redirect href={`/attempt/${attemptId}`} />;
  return (
    <Composer
      text={text}
      onChangeText={(typed) => {
        setText(typed);
        draft.changed(typed);
      }}
      prompt={question.prompt}
      topBar={
        <TopBar title="Your answer">
          <TextButton label="Save draft" onPress={() => void saveDraft()} />
        </TopBar>
      }
      tools={<RateButton draft={draft} />}
      guidance={<Expectations question={question} />}
      notice={fault ? <FaultNotice fault={fault} text={text} /> : notice}
      actions={<SubmitButton onPress={() => void send()} />}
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

const styles = StyleSheet.create({ submit: { minWidth: '50%' } });
