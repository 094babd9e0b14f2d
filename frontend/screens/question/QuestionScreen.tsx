import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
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
import { keptAnswers } from '@/queries/kept';
import { savedQuestions, setSaved } from '@/queries/saved';
import { AttemptCard } from '../common/AttemptCard';
import { ButtonPair } from '../common/ButtonPair';
import { DailyBadge } from '../common/DailyBadge';
import { Expectations } from '../common/Expectations';
import { openRehearsal } from '../common/navigation';
import { WithQuestion } from '../common/WithBank';
import { Coaching } from './Coaching';
import { KeptAnswerCard } from './KeptAnswerCard';
import { PracticeButton } from './PracticeButton';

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
  const attempts = useAttemptsAt(question.id);
  const kept = keptAnswers.useOne(question.id);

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
        <ButtonPair>
          {kept && (
            <Button label="Rehearse" icon="play-circle-outline" onPress={() => openRehearsal(question.id)} />
          )}
          <PracticeButton questionId={question.id} />
        </ButtonPair>
      }
    >
      <Column gap="sm">
        <Line gap="row" wrap>
          <DailyBadge questionId={question.id} />
          <Badge label={groupName(question)} />
        </Line>
        <Heading level={1} face={question.prompt.length > LONG_PROMPT ? 'row' : 'section'}>
          {question.prompt}
        </Heading>
      </Column>
      {kept && <KeptAnswerCard kept={kept} />}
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
