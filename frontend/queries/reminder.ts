import { queryOptions, useQuery } from '@tanstack/react-query';
import { cancelReminder, type ReminderAccess, reminderAccess, scheduleReminder } from '@/device/reminders';
import { queryClient } from './client';
import { updateProfile } from './profile';
import { showToast } from './toast';

/** Asked again on each return to the app, which may be from the system's settings. */
const accessQuery = queryOptions({
  queryKey: ['reminder-access'],
  async queryFn({ queryKey }): Promise<ReminderAccess> {
    const access = await reminderAccess();
    // Android lets the app ask once more after a refusal, which is still a refusal.
    return access === 'undetermined' && queryClient.getQueryData(queryKey) === 'denied' ? 'denied' : access;
  },
  staleTime: 0,
});

export function useReminderAccess(): ReminderAccess | undefined {
  return useQuery(accessQuery).data;
}

/** Null turns the reminder off. */
export async function setReminder(time: string | null): Promise<void> {
  try {
    if (time === null) await cancelReminder();
    else {
      const access = await scheduleReminder(time);
      queryClient.setQueryData(accessQuery.queryKey, access);
      if (access !== 'granted') return;
    }
    await updateProfile({ reminderTime: time });
  } catch {
    showToast("The reminder couldn't be changed. Try again.", 'error');
  }
}
