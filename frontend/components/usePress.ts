import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';
import { feel, type Haptic } from '@/device/haptics';

/** A press that is felt. It is ignored on a screen that is being left, so a double tap navigates once. */
export function usePress(onPress: () => void, haptic: Haptic): () => void {
  const navigation = use(NavigationContext);
  return () => {
    if (navigation?.isFocused() === false) return;
    feel(haptic);
    onPress();
  };
}
