import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Providers } from './Providers';

/** Takes the place of the app when a screen throws. */
export function Crash({ retry }: ErrorBoundaryProps): ReactElement {
  function goHome(): void {
    router.replace('/');
    void retry();
  }

  return (
    <Providers>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="That screen couldn't be shown"
          message="Your saved answers and stories are still on this device."
          action={{ label: 'Go to Home', onPress: goHome }}
        />
      </Screen>
    </Providers>
  );
}
