import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';
import type { Haptic } from '@/device/haptics';
import { usePress } from './usePress';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable that is not a pill button: thumb-sized, felt, and dimmed while pressed. */
export function Tap({
  onPress,
  haptic = 'selection',
  style,
  role = 'button',
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={usePress(onPress, haptic)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
