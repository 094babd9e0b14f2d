import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { findSummary } from '@/queries/bank';
import { useUnfinishedYesterday } from '@/queries/daily';
import { openQuestion } from '../common/navigation';

export function YesterdayCard(): ReactElement | null {
  const day = useUnfinishedYesterday();
  const question = day && findSummary(day.questionId);
  if (!question) return null;
  return (
    <Card compact onPress={() => openQuestion(question.id)}>
      <Line>
        <Column gap="xs" fill>
          <Badge label="Still open from yesterday" icon="time-outline" tone="gold" />
          <Text face="small" tone="ink" numberOfLines={2}>
            {question.prompt}
          </Text>
        </Column>
        <Icon name="arrow-forward" tone="ink" />
      </Line>
    </Card>
  );
}
