import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The props of a message that screen readers speak when it appears. iOS has no live regions, so it is told. */
export function useAnnouncement(message: string | undefined): { role?: 'alert'; 'aria-live'?: 'polite' } {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, isFocused]);
  return message ? { role: 'alert', 'aria-live': 'polite' } : {};
}
