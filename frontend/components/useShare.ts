import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * The style of one part of a wrapping line, which needs at least `percent` of it at the usual text size. Larger
 * text wraps the line rather than breaking a word: a phone reports its text size, and a browser measures the words.
 */
export function useShare(percent: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: `${Math.min(100, percent * fontScale)}%`, minWidth: 'auto' };
}
