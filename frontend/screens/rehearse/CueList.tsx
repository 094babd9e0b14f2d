import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { color, radius, space } from '@/constants/theme';

export function CueList({ cues }: { cues: readonly string[] }): ReactElement {
  return (
    <Column role="list" testID="cues">
      {cues.map((cue, index) => (
        <Line key={index} role="listitem" gap="row" style={styles.cue}>
          <View style={styles.number}>
            <Text face="label" tone="lilac" centered>
              {index + 1}
            </Text>
          </View>
          <Text tone="ink">{cue}</Text>
        </Line>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cue: {
    paddingVertical: space.row,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: color.field,
  },
  number: { minWidth: 28, padding: space.xs, borderRadius: radius.pill, backgroundColor: color.purpleWash },
});
