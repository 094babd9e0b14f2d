import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { color, type Tone } from '@/constants/theme';
import { Text } from './Text';

const DIAMETER = 168;
const STROKE = 10;
const RADIUS = (DIAMETER - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

/** An arc from twelve o'clock over `share` of the circle. Without a tone it runs from purple to gold. */
export function Arc({ share, tone }: { share: number; tone?: Tone }): ReactElement {
  return (
    <View aria-hidden style={styles.fromTop}>
      <Svg width={DIAMETER} height={DIAMETER}>
        {!tone && (
          <Defs>
            <LinearGradient id="arc" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={color.gold} />
              <Stop offset="1" stopColor={color.purple} />
            </LinearGradient>
          </Defs>
        )}
        <Circle {...CIRCLE} stroke={color.field} />
        {share > 0 && (
          <Circle
            {...CIRCLE}
            stroke={tone ? color[tone] : 'url(#arc)'}
            strokeLinecap="round"
            strokeDasharray={`${share * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          />
        )}
      </Svg>
    </View>
  );
}

export function ScoreRing({
  label,
  score,
  word,
  tone,
}: {
  label: string;
  score: number;
  word: string;
  tone: Tone;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label} ${score} out of 100, ${word}`} style={ringStyles.ring}>
      <Arc share={score / 100} tone={tone} />
      <View style={ringStyles.inside}>
        <Text face="title" tone={tone} maxFontSizeMultiplier={1.2} style={styles.score}>
          {score}
        </Text>
        <Text face="label" maxFontSizeMultiplier={1.4} centered>
          {word}
        </Text>
      </View>
    </View>
  );
}

export const ringStyles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignSelf: 'center' },
  inside: { position: 'absolute', inset: STROKE, alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 52, lineHeight: 60 },
});
