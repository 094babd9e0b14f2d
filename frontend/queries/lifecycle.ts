import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { runWhenIdle } from '@/device/idle';
import { loadBank } from './bank';
import { catchUpWithClock } from './device-data';
import { syncPurchase, watchPurchases } from './purchases';

const MINUTE_MS = 60_000;
const AFTER_FIRST_SCREEN_MS = 100;

/** Keeps the open app in step with the clock and the store. */
export function useLifecycle(): void {
  useEffect(() => {
    // Every time zone's midnight falls on a whole minute.
    let tick: ReturnType<typeof setTimeout>;
    const tickEachMinute = (): void => {
      catchUpWithClock();
      tick = setTimeout(tickEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tickEachMinute();

    let watching: ReturnType<typeof watchPurchases> | undefined;
    const background = setTimeout(loadBank, AFTER_FIRST_SCREEN_MS);
    const stopOpening = runWhenIdle([() => (watching = watchPurchases()), syncPurchase]);

    const appState = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state !== 'active') return;
      catchUpWithClock();
      void syncPurchase();
    });

    return () => {
      clearTimeout(tick);
      clearTimeout(background);
      stopOpening();
      appState.remove();
      void watching?.then((stop) => stop?.());
    };
  }, []);
}
