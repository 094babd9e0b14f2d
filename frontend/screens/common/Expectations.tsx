import type { ReactElement } from 'react';
import type { Question } from '@nursing/shared/bank';
import { readAnchors, rubricFor } from '@nursing/shared/rubric';
import { Bullets } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Heading } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { useProfile } from '@/queries/profile';
import { CriterionName } from './CriterionName';

/** Every point that the answer will be graded on. */
export function Expectations({ question }: { question: Question }): ReactElement {
  const { track } = useProfile();
  return (
    <Column gap="sm" testID="rubric">
      <Heading face="label" tone="lilac">
        What a panel expects of {TRACK_LABELS[track].asPerson}
      </Heading>
      {rubricFor(question, track).map((criterion) => (
        <Column key={criterion.id} gap="xs">
          <CriterionName criterion={criterion} />
          <Bullets small items={readAnchors(criterion.description).ten} />
        </Column>
      ))}
    </Column>
  );
}
