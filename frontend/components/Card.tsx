import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { accent, color, radius, space } from '@/constants/theme';
import { Tap } from './Tap';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  accented?: boolean;
  /** For lists, where many stand together. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, accented, compact, style, ...props }: Props): ReactElement {
  const look = [styles.card, accented && styles.accented, compact && styles.compact, style];
  return onPress ? <Tap onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.row,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
  accented: accent,
  compact: { gap: space.sm, padding: space.md },
});
