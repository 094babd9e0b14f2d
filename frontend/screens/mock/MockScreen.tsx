import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { isSent } from '@nursing/shared/attempts';
import type { Question } from '@nursing/shared/bank';
import type { MockSession } from '@nursing/shared/records';
import { cleanText } from '@nursing/shared/text';
import { Banner } from '@/components/Banner';
import { Button, TextButton } from '@/components/Button';
import { TopBar } from '@/components/Screen';
import { useIsPro } from '@/queries/entitlement';
import { mocks, moveMock, touchMock } from '@/queries/mocks';
import { Missing } from '../common/Missing';
import { WithQuestion } from '../common/WithBank';
import { Composer } from '../editor/Composer';
import { useDraft } from '../editor/useDraft';
import { MockProOnly } from './MockSetup';
import { MockSummary } from './MockSummary';
import { Timer } from './Timer';

function MockQuestion({
  session,
  question,
  attemptId,
}: {
  session: MockSession;
  question: Question;
  attemptId: string;
}): ReactElement {
  const { id, position, questionIds, timed } = session;
  const draft = useDraft(attemptId, question, 'mock', () => touchMock(id));
  const [text, setText] = useState(draft.opened.text);
  const isFinal = isSent(draft.opened);
  const isLast = position === questionIds.length - 1;
  const label = cleanText(text) === '' ? (isLast ? 'Skip and finish' : 'Skip') : isLast ? 'Finish' : 'Next';

  const move = (by: number): void => void draft.save().then(() => moveMock(id, position + by));

  useEffect(() => touchMock(id), [id]);

  return (
    <Composer
      text={text}
      onChangeText={(typed) => {
        setText(typed);
        draft.changed(typed);
      }}
      readOnly={isFinal}
      notice={
        isFinal && (
          <Banner icon="lock-closed" message="You sent this answer for review, so it can't be changed." />
        )
      }
      prompt={question.prompt}
      topBar={
        <TopBar title={`${position + 1} of ${questionIds.length}`}>
          {timed && <Timer session={session} />}
        </TopBar>
      }
      tools={
        position > 0 && <TextButton icon="arrow-back" label="Previous question" onPress={() => move(-1)} />
      }
      actions={<Button main label={label} onPress={() => move(1)} />}
    />
  );
}

export function MockScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = mocks.useOne(id);
  const isPro = useIsPro();
  if (!isPro) return <MockProOnly />;
  if (!session) return <Missing what="session" />;
  const attemptId = session.attemptIds[session.position];
  if (session.status !== 'active' || attemptId === undefined) return <MockSummary session={session} />;
  return (
    <WithQuestion id={session.questionIds[session.position]}>
      {(question) => (
        <MockQuestion key={attemptId} session={session} question={question} attemptId={attemptId} />
      )}
    </WithQuestion>
  );
}
