import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from '@/components/Stack';
import { color, space } from '@/constants/theme';

/** The line of buttons at the foot of a compact card. */
export function CardTools({ children }: { children: ReactNode }): ReactElement {
  return (
    <Line spread wrap gap="xs" style={styles.tools}>
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  tools: {
    marginTop: space.xs,
    marginBottom: -space.row,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: color.line,
  },
});
