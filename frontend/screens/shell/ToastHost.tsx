import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { color, radius, size, space } from '@/constants/theme';
import { dismissToast, useToast } from '@/queries/toast';

const LOOKS = {
  success: { icon: 'checkmark-circle', tone: 'green', ms: 2500 },
  info: { icon: 'information-circle', tone: 'lilac', ms: 5000 },
  error: { icon: 'alert-circle', tone: 'red', ms: 8000 },
} as const;

export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, LOOKS[toast.tone].ms);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, tone } = LOOKS[toast.tone];
  return (
    <Line role="status" style={[styles.toast, { top: top + size.button, borderColor: color[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text face="small" tone="ink">
        {toast.message}
      </Text>
    </Line>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.row,
    right: space.row,
    padding: space.row,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: color.raised,
    pointerEvents: 'none',
  },
});
