import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { useToast } from '@/queries/toast';
import { Icon } from './Icon';
import { Line } from './Stack';
import { Text } from './Text';

const LOOKS = {
  success: { icon: 'checkmark-circle', tone: 'green' },
  info: { icon: 'information-circle', tone: 'lilac' },
  error: { icon: 'alert-circle', tone: 'red' },
} as const;

/** It takes its own room under a screen's content, so it covers nothing. `clearance` is left below it. */
export function Toast({ clearance }: { clearance: number }): ReactElement | null {
  const toast = useToast();
  if (!useIsFocused() || !toast) return null;
  const { icon, tone } = LOOKS[toast.tone];
  return (
    <Line role="status" style={[styles.toast, { marginBottom: clearance, borderColor: color[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text face="small" tone="ink">
        {toast.message}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginTop: space.sm,
    marginHorizontal: space.gutter,
    padding: space.row,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: color.raised,
  },
});
