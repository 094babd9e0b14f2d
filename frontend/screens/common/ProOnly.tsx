import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen, TopBar } from '@/components/Screen';
import { openPaywall } from './navigation';

/** Stands in for a Pro screen that a free user reached by a link. */
export function ProOnly({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Screen header={<TopBar title={title} />}>
      <EmptyState
        icon="lock-closed"
        tone="gold"
        title="Part of Pro"
        message={message}
        action={{ label: 'See Pro', onPress: () => openPaywall() }}
      />
    </Screen>
  );
}
