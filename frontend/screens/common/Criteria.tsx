import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Criterion } from '@nursing/shared/bank';
import type { GradedCriterion, GradedPoint } from '@nursing/shared/review';
import { type CriterionScore, readAnchors, type Verdict } from '@nursing/shared/rubric';
import { LabeledBar } from '@/components/Bar';
import { Icon } from '@/components/Icon';
import { Bullets } from '@/components/Section';
import { Column, Line } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/labels';
import { bandOf, color, space, type Tone } from '@/constants/theme';

const VERDICT_LOOKS: Record<Verdict, { word: string; icon: IconName; tone: Tone }> = {
  made: { word: 'Made', icon: 'checkmark-circle', tone: 'green' },
  partly: { word: 'Partly', icon: 'contrast', tone: 'gold' },
  missing: { word: 'Missing', icon: 'ellipse-outline', tone: 'soft' },
};

function Quote({ words }: { words: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.quote}>
      <Text face="caption" tone="lilac">
        You said
      </Text>
      <Text face="small">“{words}”</Text>
    </Column>
  );
}

/** A point that has evidence opens to her own words. */
function Point({ point: { text, verdict, evidence } }: { point: GradedPoint }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { word, icon, tone } = VERDICT_LOOKS[verdict];
  const row = (
    <Line top style={styles.point}>
      <Icon name={icon} tone={tone} />
      <Text face="small" style={styles.words}>
        <Text face="label" tone={tone}>
          {word}
        </Text>
        {` · ${text}`}
      </Text>
      {evidence && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="faint" size={18} />}
    </Line>
  );
  if (!evidence) return row;
  return (
    <View>
      <Tap aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        {row}
      </Tap>
      {isOpen && <Quote words={evidence} />}
    </View>
  );
}

type Scored = CriterionScore & Partial<GradedCriterion>;

/** A score that has no verdicts lists what the criterion asked for. */
function Points({ criterion, scored }: { criterion: Criterion; scored: Scored }): ReactElement {
  if (scored.points?.length)
    return (
      <View>
        {scored.points.map((point, index) => (
          <Point key={index} point={point} />
        ))}
      </View>
    );
  return (
    <>
      <Text face="caption" tone="soft">
        For a 10:
      </Text>
      <Bullets small tone="faint" items={readAnchors(criterion.description).ten} />
      {scored.evidence && <Quote words={scored.evidence} />}
    </>
  );
}

export function Criteria({
  rubric,
  scores,
}: {
  rubric: readonly Criterion[];
  scores: readonly Scored[];
}): ReactElement {
  return (
    <Column gap="md">
      {rubric.map((criterion) => {
        const scored = scores.find(({ criterionId }) => criterionId === criterion.id);
        return (
          scored && (
            <Column key={criterion.id} gap="sm">
              <LabeledBar
                label={criterion.label}
                figure={`${scored.score}/10`}
                value={scored.score}
                max={10}
                tone={bandOf(scored.score * 10).tone}
              />
              <Points criterion={criterion} scored={scored} />
            </Column>
          )
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  point: { paddingVertical: 6 },
  words: { flex: 1 },
  quote: {
    marginLeft: 9,
    marginBottom: space.xs,
    paddingLeft: 17,
    borderLeftWidth: 2,
    borderLeftColor: color.purple,
  },
});
