import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, size, type Tone } from '@/constants/theme';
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
  const width = `${(value / max) * 100}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={`${value} of ${max}`}
      style={styles.track}
    >
      {tone ? (
        <View style={[styles.filled, { width, backgroundColor: color[tone] }]} />
      ) : (
        <LinearGradient
          colors={[color.gold, color.orange]}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.filled, { width }]}
        />
      )}
    </View>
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

const styles = StyleSheet.create({
  track: { height: size.bar, borderRadius: size.bar / 2, backgroundColor: color.line, overflow: 'hidden' },
  filled: { height: '100%', borderRadius: size.bar / 2 },
  figure: { flexShrink: 0 },
});
