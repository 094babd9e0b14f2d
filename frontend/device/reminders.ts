import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type ReminderAccess = 'granted' | 'denied' | 'undetermined' | 'unsupported';

const ID = 'daily-question';

export async function reminderAccess(): Promise<ReminderAccess> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // From Android 13, the status is `denied` before she has ever been asked.
  return !granted && canAskAgain ? 'undetermined' : status;
}

/** Asks for permission if need be, and schedules only when it is granted. `time` is "HH:mm". */
export async function scheduleReminder(time: string): Promise<ReminderAccess> {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ID, {
      name: 'Daily question',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  if (!(await Notifications.requestPermissionsAsync()).granted) return 'denied';
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: {
      title: "Today's question is ready",
      body: 'One answer today keeps your interview practice going.',
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: ID },
  });
  return 'granted';
}

export function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(ID);
}
