import type { ReminderAccess } from './reminders';

/** A browser cannot schedule a notification for when it is closed. */
export const reminderAccess = (): Promise<ReminderAccess> => Promise.resolve('unsupported');
export const scheduleReminder = reminderAccess;
export const cancelReminder = (): Promise<void> => Promise.resolve();
