import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { IconName } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import { tones } from './Text';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/**
 * Decoration: the control or text beside it carries the meaning. The font loads at launch, so the glyph is
 * drawn directly, without the two components that Ionicons would add to check for it.
 */
export function Icon({ name, tone = 'soft', size = 20 }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      testID="icon"
      allowFontScaling={false}
      style={[styles.glyph, tones[tone], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
