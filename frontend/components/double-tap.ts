import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** From touch to touch: the 300 ms gap that phones allow in a double tap, plus the time that a finger rests. */
const WINDOW_MS = 400;
/** Less than the 44 points between two controls. */
const REACH = 32;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'> & { type?: string };

let current: Touch | undefined;
let lastActed: Touch | undefined;

export function noteTouch({ nativeEvent }: GestureResponderEvent): void {
  const { pageX, pageY, timestamp, type }: Touch = nativeEvent;
  current = { pageX, pageY, timestamp, type };
}

/**
 * Whether this press fell on the same spot as the last one and just after it, whatever is there by now. The times
 * are the touches' own, so a slow render between the two makes no difference. A key press has no spot.
 */
export function isSecondTap(press: GestureResponderEvent): boolean {
  const touch = current;
  current = undefined;
  if (!touch) return false;
  // The system counts a mouse's clicks itself, by the user's own setting.
  if (touch.type?.startsWith('mouse')) return (press as { detail?: number }).detail === 2;
  const isSecond =
    lastActed !== undefined &&
    touch.timestamp - lastActed.timestamp <= WINDOW_MS &&
    Math.hypot(touch.pageX - lastActed.pageX, touch.pageY - lastActed.pageY) <= REACH;
  if (!isSecond) lastActed = touch;
  return isSecond;
}
