import { useQuery } from '@tanstack/react-query';
import { cancelReminder, type ReminderAccess, reminderAccess, scheduleReminder } from '@/device/reminders';
import { queryClient } from './client';
import { updateProfile } from './profile';
import { showToast } from './toast';

const KEY = ['reminder-access'];

/** Asked again on each return to the app, which may be from the system's settings. */
export function useReminderAccess(): ReminderAccess | undefined {
  return useQuery({ queryKey: KEY, queryFn: reminderAccess, staleTime: 0 }).data;
}

/** Null turns the reminder off. */
export async function setReminder(time: string | null): Promise<void> {
  try {
    if (time === null) await cancelReminder();
    else {
      const access = await scheduleReminder(time);
      queryClient.setQueryData(KEY, access);
      if (access !== 'granted') return;
    }
    await updateProfile({ reminderTime: time });
  } catch {
    showToast("The reminder couldn't be changed. Try again.", 'error');
  }
}
