import { memo, type ReactElement } from 'react';
import { selfScore } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { Badge, ScoreBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDayOf } from '@/device/clock';
import { openAttempt } from './navigation';

export function AttemptStatus({ attempt }: { attempt: Attempt }): ReactElement {
  if (attempt.score !== null) return <ScoreBadge score={attempt.score} />;
  if (attempt.status === 'submitted')
    return <Badge label="Being reviewed" icon="hourglass-outline" tone="lilac" />;
  if (attempt.status === 'failed')
    return <Badge label="Review failed" icon="alert-circle-outline" tone="red" />;
  const own = selfScore(attempt);
  return own === null ? (
    <Badge label="Draft" icon="create-outline" />
  ) : (
    <Badge label={`Self-rated ${own}`} icon="person-outline" />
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
        <Line gap="row" wrap>
          <AttemptStatus attempt={attempt} />
          {attempt.flagged && <Badge label="Flagged" icon="flag" tone="orange" />}
        </Line>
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
