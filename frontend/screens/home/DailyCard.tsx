import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { findSummary } from '@/queries/bank';
import { useDaily, useStreak } from '@/queries/daily';
import { openQuestion } from '../common/navigation';

export function DailyCard(): ReactElement | null {
  const daily = useDaily();
  const streak = useStreak();
  const question = daily && findSummary(daily.questionId);
  if (!question) return null;
  return (
    <Card
      accented={!daily.completed}
      compact={daily.completed}
      onPress={() => openQuestion(question.id)}
      testID="daily-card"
    >
      <Line spread wrap>
        <Badge label="Today's question" icon="sunny" tone="lilac" />
        {streak > 0 && <Badge label={`${streak}-day streak`} icon="flame" tone="gold" />}
      </Line>
      <Text face={daily.completed ? 'body' : 'row'} tone="ink" testID="daily-prompt">
        {question.prompt}
      </Text>
      <Line spread>
        {daily.completed ? (
          <Badge label="Done for today" icon="checkmark-circle" tone="green" />
        ) : (
          <Text face="small" tone="soft">
            All its coaching is open today
          </Text>
        )}
        <Icon name="arrow-forward" tone="ink" />
      </Line>
    </Card>
  );
}
