import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from '@/components/Stack';

/** A lesser button beside the main one, which takes the spare room. Where they do not fit, each has a whole line. */
export function ButtonPair({ children: [lesser, main] }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Line wrap>
      {lesser && <View style={styles.lesser}>{lesser}</View>}
      <View style={styles.main}>{main}</View>
    </Line>
  );
}

const styles = StyleSheet.create({
  lesser: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 4, maxWidth: '100%' },
});
