import { queryOptions, useQuery } from '@tanstack/react-query';
import { datesOpenAt } from '@nursing/shared/daily';
import { timeZone, today } from '@/device/clock';
import { queryClient } from './client';

/** The dates whose daily questions can be answered now. */
export const openDates = (): string[] => datesOpenAt(new Date(), timeZone());

const readCalendar = (): { today: string; openDates: string[] } => ({
  today: today(),
  openDates: openDates(),
});

const calendarQuery = queryOptions({
  queryKey: ['calendar'],
  queryFn: readCalendar,
  initialData: readCalendar,
  // It is read again each minute, and only a change should render.
  structuralSharing: true,
});

/** The device's calendar day. It changes at midnight and with the time zone. */
export function useToday(): string {
  return useQuery(calendarQuery).data.today;
}

export function useOpenDates(): string[] {
  return useQuery(calendarQuery).data.openDates;
}

export function refreshToday(): string {
  const calendar = readCalendar();
  queryClient.setQueryData(calendarQuery.queryKey, calendar);
  return calendar.today;
}
