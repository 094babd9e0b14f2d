import { Spinner } from '@gluestack-ui/themed/build/components/Spinner';
import type { ReactElement } from 'react';
import type { Bank, Question } from '@nursing/shared/bank';
import { EmptyState } from '@/components/EmptyState';
import { Screen, TopBar } from '@/components/Screen';
import { color } from '@/constants/theme';
import { useBank } from '@/queries/bank';
import { Missing } from './Missing';

/** Stands in for whatever needs the bank, until that has loaded. */
export function BankPending(): ReactElement {
  const { isError, refetch } = useBank();
  return isError ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="The questions didn't load"
      message="Check your connection, then try again."
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  ) : (
    <Spinner aria-label="Loading" size="large" color={color.purple} />
  );
}

export function WithBank({ children }: { children: (bank: Bank) => ReactElement }): ReactElement {
  const { data } = useBank();
  if (data) return children(data);
  return (
    <Screen header={<TopBar />}>
      <BankPending />
    </Screen>
  );
}

export function WithQuestion({
  id,
  children,
}: {
  id: string | undefined;
  children: (question: Question) => ReactElement;
}): ReactElement {
  return (
    <WithBank>
      {({ questions }) => {
        const question = questions.find((candidate) => candidate.id === id);
        return question ? children(question) : <Missing what="question" />;
      }}
    </WithBank>
  );
}
