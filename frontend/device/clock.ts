import { getCalendars, getLocales } from 'expo-localization';
import { dayAt } from '@nursing/shared/calendar';

/** Asked each time: the JavaScript engine's own zone can stay as it was at launch. */
export function timeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

export function today(): string {
  return dayAt(new Date(), timeZone());
}

function formatUtc(moment: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(moment).toLocaleString(getLocales()[0].languageTag, { ...options, timeZone: 'UTC' });
}

/** "2027-04-01" as "April 1". */
export function formatDay(day: string): string {
  return formatUtc(day, { month: 'long', day: 'numeric' });
}

/** The device's day at a stored moment, as "April 1". */
export function formatDayOf(moment: string): string {
  return formatDay(dayAt(new Date(moment), timeZone()));
}

/** "19:00" as "7:00 PM". */
export function formatTime(time: string): string {
  return formatUtc(`2000-01-01T${time}:00Z`, { hour: 'numeric', minute: '2-digit' });
}
