import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { isSent } from '@nursing/shared/attempts';
import type { Question } from '@nursing/shared/bank';
import { MOCK_SECONDS } from '@nursing/shared/mock';
import type { MockSession } from '@nursing/shared/records';
import { cleanText } from '@nursing/shared/text';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button, TextButton } from '@/components/Button';
import { TopBar } from '@/components/Screen';
import { minutesAndSeconds } from '@/constants/labels';
import { useIsPro } from '@/queries/entitlement';
import { mocks, moveMock } from '@/queries/mocks';
import { Missing } from '../common/Missing';
import { useSecondsSince } from '../common/useSecondsSince';
import { WithQuestion } from '../common/WithBank';
import { Composer } from '../editor/Composer';
import { useDraft } from '../editor/useDraft';
import { MockProOnly } from './MockSetup';
import { MockSummary } from './MockSummary';

/** A guide only: at zero, nothing happens to the text. */
function Timer(): ReactElement {
  const [start] = useState(() => Date.now());
  const left = MOCK_SECONDS - useSecondsSince(start);
  return left > 0 ? (
    <Badge icon="timer-outline" label={minutesAndSeconds(left)} />
  ) : (
    <Badge icon="timer-outline" tone="gold" label="Time's up" />
  );
}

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
  const draft = useDraft(attemptId, question, 'mock', () => moveMock(id));
  const [text, setText] = useState(draft.opened.text);
  const isFinal = isSent(draft.opened);
  const isLast = position === questionIds.length - 1;
  const label = cleanText(text) === '' ? (isLast ? 'Skip and finish' : 'Skip') : isLast ? 'Finish' : 'Next';

  const move = (by: number): void => void draft.save().then(() => moveMock(id, position + by));

  useEffect(() => moveMock(id), [id]);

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
      topBar={<TopBar title={`${position + 1} of ${questionIds.length}`}>{timed && <Timer />}</TopBar>}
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
