import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Criterion } from '@nursing/shared/bank';
import { type CriterionScore, readAnchors } from '@nursing/shared/rubric';
import { LabeledBar } from '@/components/Bar';
import { Bullets } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { bandOf, color, space } from '@/constants/theme';

export function WhatEarnsTen({ criterion }: { criterion: Criterion }): ReactElement {
  const { ten, fails } = readAnchors(criterion.description);
  return (
    <Column gap="xs">
      <Text face="caption" tone="soft">
        {Math.round(criterion.weight * 100)}% of the score. For a 10:
      </Text>
      <Bullets small tone="faint" items={ten} />
      {fails.length > 0 && (
        <Text face="small" tone="soft">
          <Text face="label" tone="red">
            Fails outright:{' '}
          </Text>
          {fails.join('. ')}.
        </Text>
      )}
    </Column>
  );
}

function Evidence({ words }: { words: string | null }): ReactElement {
  return words === null ? (
    <Text face="small" tone="soft">
      The coach could not point to any of your words for this.
    </Text>
  ) : (
    <Column gap="xs" style={styles.quote}>
      <Text face="caption" tone="lilac">
        You said
      </Text>
      <Text face="small">“{words}”</Text>
    </Column>
  );
}

interface Props {
  rubric: readonly Criterion[];
  /** The coach's scores carry evidence; a self-rating has none. */
  scores: readonly (CriterionScore & { evidence?: string | null })[] | null;
}

export function Criteria({ rubric, scores }: Props): ReactElement {
  return (
    <Column gap="gutter">
      {rubric.map((criterion) => {
        const entry = scores?.find(({ criterionId }) => criterionId === criterion.id);
        return (
          <Column key={criterion.id} gap="sm">
            {entry ? (
              <LabeledBar
                label={criterion.label}
                figure={`${entry.score}/10`}
                value={entry.score}
                max={10}
                tone={bandOf(entry.score * 10).tone}
              />
            ) : (
              <Text face="row">{criterion.label}</Text>
            )}
            <WhatEarnsTen criterion={criterion} />
            {entry?.evidence !== undefined && <Evidence words={entry.evidence} />}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, borderLeftColor: color.purple, paddingLeft: space.row },
});
