import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { currentEntitlement } from '@/queries/entitlement';
import { openPaywall } from '../common/navigation';
import { type Filters, NO_FILTERS } from './filter';

/** Choosing a locked pack opens Paywall, and the pack opens if she comes back with Pro. */
export function useFilters(): [Filters, (changes: Partial<Filters>) => void] {
  const [filters, setFilters] = useState(NO_FILTERS);
  const wanted = useRef<Filters | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (wanted.current && currentEntitlement().isPro) setFilters(wanted.current);
      wanted.current = null;
    }, []),
  );

  function change(changes: Partial<Filters>): void {
    if (changes.packId && !currentEntitlement().isPro) {
      wanted.current = { ...filters, ...changes };
      openPaywall();
    } else setFilters({ ...filters, ...changes });
  }

  return [filters, change];
}
