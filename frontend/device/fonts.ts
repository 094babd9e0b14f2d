import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/fonts';

/** Loads the fonts, and says when screens can be drawn. If one fails, the system's takes its place. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
