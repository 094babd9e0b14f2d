import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';
import type { Haptic } from '@/device/haptics';
import { usePress } from './usePress';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress: () => void;
  haptic?: Haptic;
  /** Each tap of a quick series counts, as on a stepper. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable that is not a pill button: thumb-sized, felt, and dimmed while pressed. */
export function Tap({
  onPress,
  haptic = 'selection',
  repeats,
  style,
  role = 'button',
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      {...usePress(onPress, haptic, repeats)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
