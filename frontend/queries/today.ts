import { useQuery } from '@tanstack/react-query';
import { today } from '@/device/clock';
import { queryClient } from './client';

const KEY = ['today'];

/** The device's calendar day. It changes at midnight and with the time zone. */
export function useToday(): string {
  return useQuery({ queryKey: KEY, queryFn: today, initialData: today }).data;
}

export function refreshToday(): string {
  const day = today();
  if (queryClient.getQueryData(KEY) !== day) queryClient.setQueryData(KEY, day);
  return day;
}
