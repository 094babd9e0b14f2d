import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { setIn } from 'formik';
import { useEffect } from 'react';
import { runWhenIdle } from '@/device/idle';
import { answerFault } from '@/queries/reviews';

/** Gets the next screens ready while the first one is being read. */
export function useWarmUp(tabs: BottomTabBarProps['navigation']): void {
  useEffect(
    () =>
      runWhenIdle([
        () => tabs.preload('library'),
        () => tabs.preload('stories'),
        // A module runs when it is first used, and these two run those of the editor's form and its checks.
        () => setIn({}, 'text', ''),
        () => answerFault(''),
      ]),
    [tabs],
  );
}
