import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { attempts } from '@/queries/attempts';

function stateOf(attemptId: string): string {
  const { status, text } = attempts.all()[attemptId] ?? {};
  return JSON.stringify([status, text]);
}

/**
 * How often she has come back to this screen to find the attempt edited or sent. An editor holds its own text, so
 * it must start again each time, or its next save would undo the change.
 */
export function useChangesElsewhere(attemptId: string): number {
  const [count, setCount] = useState(0);
  const leftAs = useRef<string>(null);
  useFocusEffect(
    useCallback(() => {
      if (leftAs.current !== null && leftAs.current !== stateOf(attemptId)) setCount((before) => before + 1);
      return () => {
        leftAs.current = stateOf(attemptId);
      };
    }, [attemptId]),
  );
  return count;
}
