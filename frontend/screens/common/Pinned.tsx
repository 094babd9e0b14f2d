import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { color, radius, space } from '@/constants/theme';

/** What stays in view over a form. It scrolls rather than take more than `share` of the screen's height. */
export function Pinned({
  share,
  boxed,
  children,
}: {
  share: number;
  boxed?: boolean;
  children: ReactNode;
}): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.pinned, boxed && styles.box, { maxHeight: height * share }]}
      contentContainerStyle={[styles.content, boxed && styles.padded]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, marginHorizontal: space.gutter, marginBottom: space.xs },
  box: { borderRadius: radius.card, borderWidth: 1, borderColor: color.line },
  padded: { padding: space.row },
  content: { gap: space.row },
});
