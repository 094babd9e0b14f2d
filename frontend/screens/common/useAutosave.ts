import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

const SAVE_EVERY_MS = 400;

export interface Autosave<Value> {
  /** Notes a change, to be saved shortly. */
  changed(value: Value): void;
  /** Drops the change that is waiting, because the caller is about to save or discard it. */
  cancel(): void;
}

/** Saves while the user types, when the screen is left and when the app goes to the background. */
export function useAutosave<Value>(save: (value: Value) => unknown): Autosave<Value> {
  const waiting = useRef<{ run: () => unknown; timer: ReturnType<typeof setTimeout> } | null>(null);

  const cancel = useCallback(() => {
    clearTimeout(waiting.current?.timer);
    waiting.current = null;
  }, []);

  const flush = useCallback(() => {
    const run = waiting.current?.run;
    cancel();
    run?.();
  }, [cancel]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [flush]);

  return {
    cancel,
    changed(value) {
      waiting.current = {
        run: () => save(value),
        timer: waiting.current?.timer ?? setTimeout(flush, SAVE_EVERY_MS),
      };
    },
  };
}
