import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { dismissToast, useToast } from '@/queries/toast';
import { TextButton } from './Button';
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
  const { action } = toast;
  const { icon, tone } = LOOKS[toast.tone];
  return (
    <Line role="status" style={[styles.toast, { marginBottom: clearance, borderColor: color[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text face="small" tone="ink" style={styles.message}>
        {toast.message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  toast: {
    marginTop: space.sm,
    marginHorizontal: space.gutter,
    padding: space.row,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: color.raised,
  },
});
