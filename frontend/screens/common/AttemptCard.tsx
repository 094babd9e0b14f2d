import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isUnfinished, selfScore } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { Badge, ScoreBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDayOf } from '@/device/clock';
import { useIsKept } from '@/queries/kept';
import { openAttempt } from './navigation';

/** Badges for all that has become of an attempt. */
export function AttemptStatus({ attempt }: { attempt: Attempt }): ReactElement {
  const { status, score, flagged } = attempt;
  const own = score === null ? selfScore(attempt) : null;
  const isKept = useIsKept(attempt);
  return (
    <Line gap="row" wrap style={styles.badges}>
      {score !== null && <ScoreBadge score={score} />}
      {status === 'submitted' && <Badge label="Being reviewed" icon="hourglass-outline" tone="lilac" />}
      {status === 'failed' && <Badge label="Review failed" icon="alert-circle-outline" tone="red" />}
      {own !== null && <Badge label={`Self-rated ${own}`} icon="person-outline" />}
      {isUnfinished(attempt) && !isKept && <Badge label="Draft" icon="create-outline" />}
      {isKept && <Badge label="Kept" icon="albums" tone="green" />}
      {flagged && <Badge label="Flagged" icon="flag" tone="orange" />}
    </Line>
  );
}

/** Shows the question in a mixed list, and the answer among one question's attempts. */
export const AttemptCard = memo(function AttemptCard({
  attempt,
  shows,
}: {
  attempt: Attempt;
  shows: 'prompt' | 'text';
}): ReactElement {
  return (
    <Card compact onPress={() => openAttempt(attempt)} testID="attempt">
      <Line spread wrap>
        <AttemptStatus attempt={attempt} />
        <Text face="small" tone="soft">
          {formatDayOf(attempt.updatedAt)}
        </Text>
      </Line>
      <Text face="small" numberOfLines={shows === 'text' ? 2 : undefined}>
        {attempt[shows]}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({ badges: { flexShrink: 1, rowGap: 0 } });
