import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { color } from '@/constants/theme';

/** A [blank] within other text. */
export function BlankText(props: Pick<ComponentProps<typeof Text>, 'face' | 'children'>): ReactElement {
  return <Text tone="gold" style={styles.blank} {...props} />;
}

const styles = StyleSheet.create({ blank: { backgroundColor: color.goldWash } });
