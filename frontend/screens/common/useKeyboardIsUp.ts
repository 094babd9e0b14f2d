import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';

function subscribe(notify: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboardIsUp(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}

/** The keyboard is up on a short screen, which leaves room for little but the field. */
export function useIsCramped(): boolean {
  const { height } = useWindowDimensions();
  return useKeyboardIsUp() && height < size.shortScreen;
}
