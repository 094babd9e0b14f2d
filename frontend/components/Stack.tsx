import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left. */
  fill?: boolean;
}

export function Column({
  gap = 'row',
  fill,
  centered,
  style,
  ...props
}: Props & { centered?: boolean }): ReactElement {
  return <View style={[gaps[gap], fill && styles.fill, centered && styles.centered, style]} {...props} />;
}

export function Line({
  gap = 'sm',
  fill,
  wrap,
  spread,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean; top?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.line,
        gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
