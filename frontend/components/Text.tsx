import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { color, type Tone, typeface } from '@/constants/theme';

type Face = keyof typeof typeface;

interface Props extends TextProps {
  face?: Face;
  tone?: Tone;
  centered?: boolean;
}

const READING: Face[] = ['body', 'small', 'caption'];

export function Text({ face = 'body', tone, centered, style, ...props }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        faces[face],
        tones[tone ?? (READING.includes(face) ? 'body' : 'ink')],
        styles.text,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} face={level === 1 ? 'title' : 'section'} {...props} />;
}

const faces = StyleSheet.create(typeface);
export const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(color).map(([name, value]) => [name, { color: value }])),
);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
