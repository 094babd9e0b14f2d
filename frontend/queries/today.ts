import { queryOptions, useQuery } from '@tanstack/react-query';
import { today } from '@/device/clock';
import { queryClient } from './client';

const todayQuery = queryOptions({ queryKey: ['today'], queryFn: today, initialData: today });

/** The device's calendar day. It changes at midnight and with the time zone. */
export function useToday(): string {
  return useQuery(todayQuery).data;
}

export function refreshToday(): string {
  const day = today();
  queryClient.setQueryData(todayQuery.queryKey, day);
  return day;
}
