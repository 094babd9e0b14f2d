import type { TextStyle } from 'react-native';

export const color = {
  ground: '#000000',
  raised: '#1A1A1C',
  surface: 'rgba(255, 255, 255, 0.12)',
  field: 'rgba(255, 255, 255, 0.10)',
  line: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  ink: '#FFFFFF',
  body: 'rgba(255, 255, 255, 0.85)',
  soft: 'rgba(255, 255, 255, 0.70)',
  faint: 'rgba(255, 255, 255, 0.55)',
  purple: '#A855F7',
  lilac: '#C084FC',
  purpleWash: 'rgba(168, 85, 247, 0.15)',
  gold: '#F59E0B',
  goldWash: 'rgba(245, 158, 11, 0.15)',
  orange: '#F97316',
  green: '#10B981',
  greenWash: 'rgba(16, 185, 129, 0.18)',
  blue: '#60A5FA',
  red: '#F87171',
  redWash: 'rgba(248, 113, 113, 0.14)',
} as const;
export type Tone = keyof typeof color;

export const space = { xs: 4, sm: 8, row: 12, md: 16, gutter: 20, section: 28 } as const;
export const radius = { card: 16, pill: 28 } as const;
export const size = { touch: 44, button: 56, column: 480, tabBar: 84, bar: 8, shortScreen: 700 } as const;
/** The look of what is chosen or featured. */
export const accent = { borderColor: color.purple, backgroundColor: color.purpleWash } as const;
/**
 * A field that takes all the room over the keyboard. Its `height` keeps it from growing with its text, which
 * `flexBasis` would not: a phone ignores that in a ScrollView.
 */
export const overKeyboard = { flexGrow: 1, height: size.touch, marginBottom: -space.gutter } as const;
export const glow = '0 4px 16px rgba(168, 85, 247, 0.3)';

export const typeface = {
  title: { fontFamily: 'Nunito-Bold', fontSize: 30, lineHeight: 36 },
  section: { fontFamily: 'Nunito-SemiBold', fontSize: 24, lineHeight: 29 },
  row: { fontFamily: 'Nunito-SemiBold', fontSize: 19, lineHeight: 23 },
  button: { fontFamily: 'Nunito-Bold', fontSize: 18, lineHeight: 22 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 24 },
  small: { fontFamily: 'Inter-Regular', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

const BANDS: { from: number; tone: Tone; word: string }[] = [
  { from: 90, tone: 'green', word: 'Excellent' },
  { from: 80, tone: 'blue', word: 'Strong' },
  { from: 70, tone: 'gold', word: 'Solid' },
  { from: 60, tone: 'orange', word: 'Fair' },
];

/** The colour and word for a score out of 100. */
export function bandOf(score: number): { tone: Tone; word: string } {
  return BANDS.find(({ from }) => score >= from) ?? { tone: 'red', word: 'Needs work' };
}
