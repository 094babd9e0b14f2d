import type { ReactElement } from 'react';
import type { Question } from '@nursing/shared/bank';
import { levelExpectations } from '@nursing/shared/rubric';
import { Bullets } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { useProfile } from '@/queries/profile';

export function Expectations({ question }: { question: Question }): ReactElement {
  const { track } = useProfile();
  return (
    <Column gap="xs">
      <Text face="label" tone="lilac">
        What a panel expects of {TRACK_LABELS[track].asPerson}
      </Text>
      <Bullets small items={levelExpectations(question, track)} />
    </Column>
  );
}
