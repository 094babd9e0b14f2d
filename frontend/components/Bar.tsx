import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, type Tone } from '@/constants/theme';
import { Column, Line } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  max: number;
  /** Without one, the bar runs from gold to orange. */
  tone?: Tone;
}

export function Bar({ label, value, max, tone }: Props): ReactElement {
  return (
    <Progress
      aria-label={label}
      aria-valuetext={`${value} of ${max}`}
      aria-orientation={undefined}
      tabIndex={-1}
      value={(value / max) * 100}
    >
      <ProgressFilledTrack style={tone && { backgroundColor: color[tone] }}>
        {!tone && (
          <LinearGradient
            colors={[color.gold, color.orange]}
            start={[0, 0]}
            end={[1, 0]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </ProgressFilledTrack>
    </Progress>
  );
}

/** A bar under its label and figure. */
export function LabeledBar({ figure, ...bar }: Props & { figure: string }): ReactElement {
  return (
    <Column gap="sm">
      <Line spread wrap>
        <Text face="row">{bar.label}</Text>
        <Text
          face="label"
          tone={bar.tone === 'purple' ? 'lilac' : (bar.tone ?? 'gold')}
          style={styles.figure}
        >
          {figure}
        </Text>
      </Line>
      <Bar {...bar} />
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 0 } });
