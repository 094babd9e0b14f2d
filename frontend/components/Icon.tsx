import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import type { IconName } from '@/constants/labels';
import { color, type Tone } from '@/constants/theme';

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  tone = 'soft',
  size = 20,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Ionicons name={name} size={size} color={color[tone]} aria-hidden testID="icon" />;
});
