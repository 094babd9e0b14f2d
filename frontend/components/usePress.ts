import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { feel, type Haptic } from '@/device/haptics';
import { isSecondTap, noteTouch } from './double-tap';

type Handlers = Record<'onPressIn' | 'onPress', (event: GestureResponderEvent) => void>;

/**
 * Every control's press. It is felt, and it is ignored on a screen that is being left or as the second half of
 * a double tap, unless the control `repeats`.
 */
export function usePress(onPress: () => void, haptic: Haptic, repeats = false): Handlers {
  const navigation = use(NavigationContext);
  return {
    onPressIn: noteTouch,
    onPress(event) {
      if (navigation?.isFocused() === false || (isSecondTap(event) && !repeats)) return;
      feel(haptic);
      onPress();
    },
  };
}
