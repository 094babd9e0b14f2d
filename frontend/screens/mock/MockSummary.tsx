import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isSent } from '@nursing/shared/attempts';
import type { Attempt, MockSession } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListScreen, TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { attempts } from '@/queries/attempts';
import { findSummary } from '@/queries/bank';
import { AttemptStatus } from '../common/AttemptCard';
import { Criteria } from '../common/Criteria';
import { editorHref, openAttempt, openSelfCheck } from '../common/navigation';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { useSubmit } from '../common/useSubmit';

function Answer({ attempt }: { attempt: Attempt }): ReactElement {
  const { id, questionId, text, rubric, selfRating } = attempt;
  const { submit, notice } = useSubmit(id, () => router.navigate(`/attempt/${id}`));
  return (
    <>
      <AttemptStatus attempt={attempt} />
      <Text selectable>{text}</Text>
      <Text face="label" tone="lilac">
        Self-check
      </Text>
      <Criteria rubric={rubric} scores={selfRating} />
      {notice}
      {isSent(attempt) ? (
        <Button label="See feedback" onPress={() => openAttempt(attempt)} />
      ) : (
        <>
          <Line wrap>
            <Button grow label="Rate it myself" onPress={() => openSelfCheck(attempt)} />
            <Button grow label="Send to AI" tone="lilac" onPress={() => void submit()} />
          </Line>
          <TextButton
            icon="create-outline"
            label="Edit answer"
            onPress={() => router.navigate(editorHref(questionId, id))}
          />
        </>
      )}
    </>
  );
}

export function MockSummary({ session }: { session: MockSession }): ReactElement {
  const records = attempts.useAll();
  const items = session.questionIds.map((questionId, index) => ({
    questionId,
    attempt: records[session.attemptIds[index] ?? ''],
  }));
  const answered = items.filter(({ attempt }) => attempt).length;
  return (
    <ListScreen
      header={<TopBar title="Mock Summary" />}
      data={items}
      keyExtractor={({ questionId }) => questionId}
      ListHeaderComponent={
        <Column gap="xs">
          <Text>
            {session.title}: {answered} of {items.length} answered.
            {session.status === 'abandoned' &&
              ' This session was left for over a day, and its answers were kept.'}{' '}
            Each one that you send uses a review.
          </Text>
          <ReviewsLeft />
        </Column>
      }
      renderItem={({ item: { questionId, attempt }, index }) => (
        <Card compact testID="mock-answer">
          <Heading face="strong">
            {index + 1}. {attempt?.prompt ?? findSummary(questionId)?.prompt}
          </Heading>
          {attempt ? (
            <Answer attempt={attempt} />
          ) : (
            <Badge
              label={index < session.position ? 'Skipped' : 'Not reached'}
              icon="play-skip-forward-outline"
            />
          )}
        </Card>
      )}
    />
  );
}
