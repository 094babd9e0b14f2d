import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import InterRegular from '@/assets/fonts/Inter-Regular.ttf';
import InterSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import NunitoBold from '@/assets/fonts/Nunito-Bold.ttf';
import NunitoSemiBold from '@/assets/fonts/Nunito-SemiBold.ttf';

export const FONTS: Record<string, FontSource> = {
  'Inter-Regular': InterRegular,
  'Inter-SemiBold': InterSemiBold,
  'Nunito-Bold': NunitoBold,
  'Nunito-SemiBold': NunitoSemiBold,
  ...Ionicons.font,
};
