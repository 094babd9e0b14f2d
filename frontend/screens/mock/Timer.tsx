import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { MOCK_SECONDS, secondsUsed } from '@nursing/shared/mock';
import type { MockSession } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { Line } from '@/components/Stack';
import { minutesAndSeconds } from '@/constants/labels';
import { runMockTimer } from '@/queries/mocks';
import { useSecondsSince } from '../common/useSecondsSince';

/** Runs while its question is on screen. A guide only: at zero, nothing happens to the text. */
export function Timer({ session }: { session: MockSession }): ReactElement {
  const { id } = session;
  const isAppOpen = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnScreen = useIsFocused() && isAppOpen;
  useEffect(() => (isOnScreen ? runMockTimer(id) : undefined), [id, isOnScreen]);

  const [shownAt] = useState(() => Date.now());
  const now = new Date(shownAt + 1000 * useSecondsSince(shownAt));
  const left = MOCK_SECONDS - Math.round(secondsUsed(session, now));
  return (
    <Line role="timer">
      <Badge
        icon="timer-outline"
        tone={left > 0 ? 'soft' : 'gold'}
        label={left > 0 ? minutesAndSeconds(left) : "Time's up"}
      />
    </Line>
  );
}
