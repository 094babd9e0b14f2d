import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { Column } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  detail: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so that its target is thumb-sized. */
export function Toggle({ label, detail, on, onChange }: Props): ReactElement {
  return (
    <Tap role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <Column gap="xs" fill>
        <Text tone="ink">{label}</Text>
        <Text face="small" tone="soft">
          {detail}
        </Text>
      </Column>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: color.line },
  on: { backgroundColor: color.purple, alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: color.ink },
});
