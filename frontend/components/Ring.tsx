import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { color, type Tone } from '@/constants/theme';
import { Text } from './Text';

const DIAMETER = { large: 168, small: 108 };
const STROKE = { large: 10, small: 7 };

/** An arc from twelve o'clock over `share` of the circle. Without a tone it runs from purple to gold. */
export function Arc({ share, tone, small }: { share: number; tone?: Tone; small?: boolean }): ReactElement {
  const size = small ? 'small' : 'large';
  const diameter = DIAMETER[size];
  const r = (diameter - STROKE[size]) / 2;
  const circumference = 2 * Math.PI * r;
  const circle = { cx: diameter / 2, cy: diameter / 2, r, strokeWidth: STROKE[size], fill: 'none' };
  return (
    <View aria-hidden style={styles.fromTop}>
      <Svg width={diameter} height={diameter}>
        {!tone && (
          <Defs>
            <LinearGradient id="arc" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={color.gold} />
              <Stop offset="1" stopColor={color.purple} />
            </LinearGradient>
          </Defs>
        )}
        <Circle {...circle} stroke={color.field} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={tone ? color[tone] : 'url(#arc)'}
            strokeLinecap="round"
            strokeDasharray={`${share * circumference} ${circumference}`}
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
  small,
}: {
  label: string;
  score: number;
  word: string;
  tone: Tone;
  small?: boolean;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${score} out of 100, ${word}`}
      style={[ringStyles.ring, small && styles.smallRing]}
    >
      <Arc share={score / 100} tone={tone} small={small} />
      <View style={ringStyles.inside}>
        <Text
          face="title"
          tone={tone}
          maxFontSizeMultiplier={1.2}
          style={small ? styles.smallScore : styles.score}
        >
          {score}
        </Text>
        <Text
          face={small ? 'caption' : 'label'}
          tone="ink"
          maxFontSizeMultiplier={small ? 1.1 : 1.4}
          centered
        >
          {word}
        </Text>
      </View>
    </View>
  );
}

export const ringStyles = StyleSheet.create({
  ring: { width: DIAMETER.large, height: DIAMETER.large, alignSelf: 'center' },
  inside: { position: 'absolute', inset: STROKE.large, alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
  score: { fontSize: 52, lineHeight: 60 },
  smallRing: { width: DIAMETER.small, height: DIAMETER.small },
  smallScore: { fontSize: 36, lineHeight: 40 },
});
