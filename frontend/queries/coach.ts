import { queryOptions, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type CoachHealth, fetchCoachHealth } from '@/api/health';
import { queryClient } from './client';

const ASK_EVERY_MS = 3000;

const healthQuery = queryOptions({
  queryKey: ['coach-health'],
  queryFn: fetchCoachHealth,
  refetchInterval: ({ state }) => state.data?.state === 'preparing' && ASK_EVERY_MS,
});

/** Asked once, and then only while the coach is getting ready and the screen is in view. */
export function useCoachHealth(): CoachHealth | undefined {
  return useQuery({ ...healthQuery, subscribed: useIsFocused() }).data;
}

export function noteCoachPreparing(): void {
  queryClient.setQueryData(healthQuery.queryKey, (health) => ({ ...health, state: 'preparing' as const }));
}
