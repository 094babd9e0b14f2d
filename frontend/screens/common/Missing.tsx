import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen, TopBar } from '@/components/Screen';

export function Missing({ what }: { what: string }): ReactElement {
  return (
    <Screen header={<TopBar />}>
      <EmptyState
        icon="help-circle-outline"
        title={`That ${what} isn't here`}
        message="It may have been deleted, or the link may be wrong."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
