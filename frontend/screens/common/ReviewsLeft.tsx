import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { plural } from '@/constants/labels';
import { useAllowance } from '@/queries/entitlement';

export function ReviewsLeft({ centered }: { centered?: boolean }): ReactElement {
  const { isPro, isKnown, left } = useAllowance();
  const count = isPro ? `${plural(left, 'review')} left this month` : `${plural(left, 'free review')} left`;
  return (
    <Text face="small" tone={left === 0 ? 'gold' : 'soft'} centered={centered}>
      {isKnown ? count : 'Pro restored'}
    </Text>
  );
}
