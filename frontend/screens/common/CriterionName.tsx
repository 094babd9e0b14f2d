import type { ReactElement } from 'react';
import type { Criterion } from '@nursing/shared/bank';
import { Text } from '@/components/Text';

export function CriterionName({ criterion: { label, weight } }: { criterion: Criterion }): ReactElement {
  return (
    <Text face="label">
      {label}
      <Text face="small" tone="soft">
        {` · ${Math.round(weight * 100)}%`}
      </Text>
    </Text>
  );
}
