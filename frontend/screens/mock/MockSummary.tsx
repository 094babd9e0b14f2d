import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { answersOf, overviewOf } from '@nursing/shared/mock';
import type { MockSession } from '@nursing/shared/records';
import { Card } from '@/components/Card';
import { Screen, TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDayOf } from '@/device/clock';
import { attempts } from '@/queries/attempts';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { SummaryRow } from './SummaryRow';

function Figure({ label, value }: { label: string; value: string | number | null }): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'none yet'}`}
      gap="xs"
      style={styles.figure}
    >
      <Text face="section" tone={value === null ? 'soft' : 'ink'}>
        {value ?? '–'}
      </Text>
      <Text face="caption" tone="soft">
        {label}
      </Text>
    </Column>
  );
}

export function MockSummary({ session }: { session: MockSession }): ReactElement {
  const answers = answersOf(session, attempts.useAll());
  const { answered, selfMean, coachMean } = overviewOf(answers);
  return (
    <Screen gap="row" header={<TopBar title="Mock Summary" />}>
      <Card compact accented>
        <Text face="label" tone="lilac">
          {session.title} · {formatDayOf(session.startedAt)}
        </Text>
        <Line wrap top gap="row">
          <Figure label="Answered" value={`${answered} of ${answers.length}`} />
          <Figure label="Your average" value={selfMean} />
          <Figure label="AI average" value={coachMean} />
        </Line>
      </Card>
      <Column gap="xs">
        <Text face="small" tone="soft">
          {session.status === 'abandoned' && "This session wasn't finished, and its answers were kept. "}
          Open an answer to check it yourself. Each one that you send to the AI uses a review.
        </Text>
        <ReviewsLeft />
      </Column>
      {answers.map((answer, index) => (
        <SummaryRow key={answer.attemptId} answer={answer} number={index + 1} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
