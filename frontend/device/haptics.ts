import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  light: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type Haptic = keyof typeof EFFECTS;

export function feel(effect: Haptic): void {
  // A phone without a haptic engine loses nothing.
  if (Platform.OS !== 'web') EFFECTS[effect]().catch(() => undefined);
}
