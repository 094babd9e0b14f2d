import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { isSent } from '@nursing/shared/attempts';
import type { Question } from '@nursing/shared/bank';
import { findBlanks } from '@nursing/shared/text';
import { TextButton } from '@/components/Button';
import { selectIn } from '@/device/selection';
import { attempts } from '@/queries/attempts';
import { sourceFor, useCanSelfRate } from '@/queries/daily';
import { keepAnswer, keptAnswers } from '@/queries/kept';
import { CoachStatus } from '../common/CoachStatus';
import { Expectations } from '../common/Expectations';
import { FaultNotice } from '../common/HoldNotice';
import { KeepButton } from '../common/KeepButton';
import { KEPT, openPaywall, openSelfCheck } from '../common/navigation';
import { useSubmit } from '../common/useSubmit';
import { WithQuestion } from '../common/WithBank';
import { Actions } from './Actions';
import { Blanks } from './Blanks';
import { Composer } from './Composer';
import { Cue } from './Cue';
import { EditorBar } from './EditorBar';
import { Guide } from './Guide';
import { useAnswerForm } from './useAnswerForm';
import { useChangesElsewhere } from './useChangesElsewhere';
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

type Stage = 'guide' | 'blanks' | 'text';

interface Props {
  question: Question;
  attemptId: string;
  /** What it starts from, as `editCopy` names it. */
  copyOf: string;
}

function AnswerEditor({ question, attemptId, copyOf }: Props): ReactElement {
  const { id: questionId, prompt } = question;
  const startText = (copyOf === KEPT ? keptAnswers.all()[questionId] : attempts.all()[copyOf])?.text;
  const draft = useDraft(attemptId, question, sourceFor(questionId), undefined, startText);
  const { submit, notice } = useSubmit(attemptId, () => router.replace(`/attempt/${attemptId}`));
  const { text, fault, setText, submit: submitForm } = useAnswerForm(draft.opened.text, submit);
  const field = useRef<TextInput>(null);
  const isRewrite = draft.opened.rewriteOf !== null;
  const hasBlanks = findBlanks(text).length > 0;
  const isEmpty = text.trim() === '';
  const [stage, setStage] = useState<Stage>(isRewrite && hasBlanks ? 'blanks' : 'text');

  const write = (typed: string): void => {
    setText(typed);
    draft.changed(typed);
  };

  const send = async (): Promise<void> => {
    Keyboard.dismiss();
    await draft.save();
    await submitForm();
  };

  const keepAndLeave = async (): Promise<void> => {
    const saved = await draft.save();
    if (await keepAnswer({ questionId, prompt, text: saved.text })) router.dismissTo('/answers');
  };

  if (isSent(draft.opened)) return <Redirect href={`/attempt/${attemptId}`} />;
  if (stage === 'guide')
    return <Guide question={question} onChangeText={write} onDone={() => setStage('text')} />;
  if (stage === 'blanks') return <Blanks text={text} onChangeText={write} onDone={() => setStage('text')} />;
  const lead = isEmpty ? 'start' : isRewrite || copyOf === KEPT ? 'keep' : 'submit';
  return (
    <Composer
      fieldRef={field}
      text={text}
      onChangeText={write}
      prompt={prompt}
      topBar={<EditorBar draft={draft} />}
      status={<CoachStatus />}
      tools={
        <>
          <RateButton draft={draft} />
          {hasBlanks ? (
            <TextButton
              icon="create-outline"
              tone="gold"
              label="Fill blanks"
              onPress={() => setStage('blanks')}
            />
          ) : (
            lead === 'submit' && <KeepButton answer={{ questionId, prompt, text }} />
          )}
        </>
      }
      guidance={<Expectations question={question} />}
      cue={lead !== 'keep' && <Cue question={question} />}
      notice={
        fault ? (
          <FaultNotice
            fault={fault}
            text={text}
            onSelect={(range) => field.current && selectIn(field.current, range)}
          />
        ) : (
          notice
        )
      }
      actions={
        <Actions
          lead={lead}
          onStart={() => setStage('guide')}
          onSubmit={() => void send()}
          onKeep={() => void keepAndLeave()}
        />
      }
    />
  );
}

export function Editor(): ReactElement {
  const {
    questionId,
    attemptId,
    copyOf = '',
  } = useLocalSearchParams<{
    questionId: string;
    attemptId: string;
    copyOf?: string;
  }>();
  const key = `${attemptId}/${useChangesElsewhere(attemptId)}`;
  return (
    <WithQuestion id={questionId}>
      {(question) => <AnswerEditor key={key} question={question} attemptId={attemptId} copyOf={copyOf} />}
    </WithQuestion>
  );
}
