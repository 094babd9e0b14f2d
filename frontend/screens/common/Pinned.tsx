import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '@/constants/theme';

/** What stays in view over a form. It scrolls rather than take more than `share` of the screen's height. */
export function Pinned({ share, children }: { share: number; children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.pinned, { maxHeight: height * share }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, marginHorizontal: space.gutter, marginBottom: space.xs },
  content: { gap: space.row },
});
