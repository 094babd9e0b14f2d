import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { isUnfinished } from '@nursing/shared/attempts';
import type { Question } from '@nursing/shared/bank';
import type { Attempt } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { Button, TextButton } from '@/components/Button';
import { Later } from '@/components/Later';
import { Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column, Line } from '@/components/Stack';
import { Heading } from '@/components/Text';
import { useAttemptsAt } from '@/queries/attempts';
import { groupName } from '@/queries/bank';
import { useDaily } from '@/queries/daily';
import { savedQuestions, setSaved } from '@/queries/saved';
import { AttemptCard } from '../common/AttemptCard';
import { Expectations } from '../common/Expectations';
import { editorHref } from '../common/navigation';
import { WithQuestion } from '../common/WithBank';
import { Coaching } from './Coaching';

const ATTEMPTS_AT_FIRST = 5;
const LONG_PROMPT = 110;

function Attempts({ attempts }: { attempts: Attempt[] }): ReactElement | null {
  const [showsAll, setShowsAll] = useState(false);
  if (attempts.length === 0) return null;
  return (
    <Section title="Your attempts">
      {attempts.slice(0, showsAll ? undefined : ATTEMPTS_AT_FIRST).map((attempt) => (
        <AttemptCard key={attempt.id} attempt={attempt} shows="text" />
      ))}
      {!showsAll && attempts.length > ATTEMPTS_AT_FIRST && (
        <TextButton label={`Show all ${attempts.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}

function Detail({ question }: { question: Question }): ReactElement {
  const isSaved = savedQuestions.useOne(question.id) !== undefined;
  const isDaily = useDaily()?.questionId === question.id;
  const attempts = useAttemptsAt(question.id);
  const draft = attempts.find((attempt) => isUnfinished(attempt) && attempt.source !== 'mock');

  return (
    <Screen
      gap="gutter"
      header={
        <TopBar>
          <Column fill />
          <TextButton
            label={isSaved ? 'Saved' : 'Save'}
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            onPress={() => void setSaved(question.id, !isSaved)}
          />
        </TopBar>
      }
      footer={
        <Button main label="Practice" onPress={() => router.navigate(editorHref(question.id, draft?.id))} />
      }
    >
      <Column gap="sm">
        <Line gap="row" wrap>
          {isDaily && <Badge label="Today's question" icon="sunny" tone="lilac" />}
          <Badge label={groupName(question)} />
        </Line>
        <Heading level={1} face={question.prompt.length > LONG_PROMPT ? 'row' : 'section'}>
          {question.prompt}
        </Heading>
      </Column>
      <Expectations question={question} />
      <Coaching question={question} />
      <Later>
        <Attempts attempts={attempts} />
      </Later>
    </Screen>
  );
}

export function QuestionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithQuestion id={id}>{(question) => <Detail key={id} question={question} />}</WithQuestion>;
}
