const DAY_MS = 86_400_000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** The "YYYY-MM-DD" that a wall calendar in `timeZone`, or else in the engine's own zone, shows at `moment`. */
export function dayAt(moment: Date, timeZone: string | undefined): string {
  if (timeZone === undefined)
    return new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formats.set(timeZone, format);
  const [month, day, year] = format.format(moment).split('/');
  return `${year}-${month}-${day}`;
}

/** Calendar arithmetic, done in UTC where no day is 23 or 25 hours long. */
export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function firstOfNextMonth(day: string): string {
  return `${monthOf(addDays(`${monthOf(day)}-28`, 4))}-01`;
}

/** Moves an "HH:mm" round the clock. */
export function shiftTime(time: string, minutes: number): string {
  return new Date(Date.parse(`2000-01-01T${time}:00Z`) + minutes * 60_000).toISOString().slice(11, 16);
}
