import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { dayAt } from '@nursing/shared/calendar';

/** A phone is asked each time, since its JavaScript engine can keep the zone that it had at launch. A browser's follows. */
export function timeZone(): string | undefined {
  return Platform.OS === 'web' ? undefined : (getCalendars()[0].timeZone ?? undefined);
}

export function today(): string {
  return dayAt(new Date(), timeZone());
}

/** A formatter is slow to build, so each is built once, when it is first needed. */
function utcFormat(options: Intl.DateTimeFormatOptions): (moment: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (moment) => {
    format ??= new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...options, timeZone: 'UTC' });
    return format.format(new Date(moment));
  };
}

/** "2027-04-01" as "April 1". */
export const formatDay = utcFormat({ month: 'long', day: 'numeric' });
const formatClock = utcFormat({ hour: 'numeric', minute: '2-digit' });

/** The device's day at a stored moment, as "April 1". */
export function formatDayOf(moment: string): string {
  return formatDay(dayAt(new Date(moment), timeZone()));
}

/** "19:00" as "7:00 PM". */
export function formatTime(time: string): string {
  return formatClock(`2000-01-01T${time}:00Z`);
}
