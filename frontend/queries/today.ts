import { today } from '@/device/clock';
import { useCached } from './cached';
import { queryClient } from './client';

const KEY = ['today'];

/** The device's calendar day. It changes at midnight and with the time zone. */
export function useToday(): string {
  return useCached(() => queryClient.getQueryData<string>(KEY) ?? today());
}

export function refreshToday(): string {
  const day = today();
  if (queryClient.getQueryData(KEY) !== day) queryClient.setQueryData(KEY, day);
  return day;
}
