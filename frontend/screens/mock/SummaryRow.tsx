import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isSent } from '@nursing/shared/attempts';
import type { MockAnswer } from '@nursing/shared/mock';
import type { Attempt } from '@nursing/shared/records';
import { ANSWER_FAULTS, isLongEnough } from '@nursing/shared/review';
import { speakingSeconds } from '@nursing/shared/text';
import { Badge } from '@/components/Badge';
import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Heading, Text } from '@/components/Text';
import { minutesAndSeconds } from '@/constants/labels';
import { color, space } from '@/constants/theme';
import { findSummary } from '@/queries/bank';
import { AttemptStatus } from '../common/AttemptCard';
import { KeepButton } from '../common/KeepButton';
import { editorHref, openAttempt } from '../common/navigation';
import { PointTicks } from '../common/PointTicks';
import { useSubmit } from '../common/useSubmit';

function Check({ attempt }: { attempt: Attempt }): ReactElement {
  const { submit, notice } = useSubmit(attempt.id, () => router.navigate(`/attempt/${attempt.id}`));
  return (
    <>
      <Column gap="xs">
        <Heading face="row">Self-check</Heading>
        <Text face="small" tone="soft">
          Tick each point that you made.
        </Text>
      </Column>
      <PointTicks attempt={attempt} />
      {notice}
      <Line wrap>
        {isSent(attempt) ? (
          <Button grow label="See feedback" tone="lilac" onPress={() => openAttempt(attempt)} />
        ) : (
          <Button
            grow
            label="Send to AI"
            icon="sparkles-outline"
            tone="lilac"
            onPress={() => void submit()}
          />
        )}
        <KeepButton pill answer={attempt} />
      </Line>
    </>
  );
}

function Details({ answer: { questionId, attemptId, attempt } }: { answer: MockAnswer }): ReactElement {
  const edit = (): void => router.navigate(editorHref(questionId, attemptId));
  if (!attempt) return <Button label="Answer it now" icon="create-outline" onPress={edit} />;
  return (
    <>
      <Column gap="xs">
        <Text selectable>{attempt.text}</Text>
        <Line spread wrap>
          <Text face="caption" tone="soft">
            {minutesAndSeconds(speakingSeconds(attempt.text))} spoken
          </Text>
          {!isSent(attempt) && <TextButton icon="create-outline" label="Edit answer" onPress={edit} />}
        </Line>
      </Column>
      {isLongEnough(attempt.text) ? (
        <Check attempt={attempt} />
      ) : (
        <Text face="small" tone="gold">
          This is too short to check. {ANSWER_FAULTS.too_short}
        </Text>
      )}
    </>
  );
}

/** One question of a session, which opens to the answer and what can be done with it. */
export function SummaryRow({ answer, number }: { answer: MockAnswer; number: number }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { questionId, attempt, wasReached } = answer;
  return (
    <Card style={styles.card} testID="mock-answer">
      <Tap aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.head}>
        <Column gap="sm" fill>
          <Text face="label" numberOfLines={isOpen ? undefined : 2}>
            {number}. {attempt?.prompt ?? findSummary(questionId)?.prompt}
          </Text>
          {attempt ? (
            <AttemptStatus attempt={attempt} />
          ) : (
            <Badge label={wasReached ? 'Skipped' : 'Not reached'} icon="play-skip-forward-outline" />
          )}
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="faint" />
      </Tap>
      {isOpen && (
        <Column style={styles.details}>
          <Details answer={answer} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.row,
    paddingHorizontal: space.md,
  },
  details: { padding: space.md, borderTopWidth: 1, borderTopColor: color.line },
});
