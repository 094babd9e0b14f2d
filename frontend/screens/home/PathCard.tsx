import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Bar } from '@/components/Bar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { findSummary } from '@/queries/bank';
import { useProfile } from '@/queries/profile';
import { usePath } from '@/queries/progress';
import { openQuestion } from '../common/navigation';

export function PathCard({ leads }: { leads?: boolean }): ReactElement {
  const name = `${TRACK_LABELS[useProfile().track].name} path`;
  const { done, total, nextId } = usePath();
  return (
    <Card accented={leads} compact={!leads} onPress={() => openQuestion(nextId)} testID="path">
      <Line spread wrap>
        <Badge label={name} icon="footsteps" tone="lilac" />
        <Badge label={`${done} of ${total}`} tone="gold" />
      </Line>
      <Bar label={name} value={done} max={total} />
      <Text face={leads ? 'row' : 'body'} tone="ink">
        {findSummary(nextId)?.prompt}
      </Text>
      <Line spread>
        <Text face="small" tone="soft">
          {done < total ? 'Up next' : "You've practiced them all. This one has the most room to grow."}
        </Text>
        <Icon name="arrow-forward" tone="ink" />
      </Line>
    </Card>
  );
}
