import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { shiftTime } from '@nursing/shared/calendar';
import { IconButton, TextButton } from '@/components/Button';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { formatTime } from '@/device/clock';
import { useProfile } from '@/queries/profile';
import { setReminder, useReminderAccess } from '@/queries/reminder';

const FIRST_TIME = '19:00';
const STEPS = [
  { name: 'Hour', spoken: 'An hour', minutes: 60 },
  { name: 'Minutes', spoken: '15 minutes', minutes: 15 },
];

export function Reminder(): ReactElement {
  const { reminderTime } = useProfile();
  const access = useReminderAccess();
  if (access === 'unsupported')
    return <Text tone="soft">The daily reminder works in the phone app. A browser can&apos;t send it.</Text>;

  const time = access === 'denied' || access === 'undetermined' ? null : reminderTime;
  const detail =
    access === 'denied' ? 'Enable in system settings' : time ? `Every day at ${formatTime(time)}` : 'Off';
  return (
    <Column gap="xs">
      <Toggle
        label="Daily reminder"
        detail={detail}
        on={time !== null}
        onChange={(on) => void setReminder(on ? (reminderTime ?? FIRST_TIME) : null)}
      />
      {access === 'denied' && (
        <Line>
          <TextButton label="Open system settings" onPress={() => void openSettings()} />
        </Line>
      )}
      {time &&
        STEPS.map(({ name, spoken, minutes }) => (
          <Line key={name}>
            <Column fill>
              <Text tone="soft">{name}</Text>
            </Column>
            <IconButton
              repeats
              icon="remove-circle-outline"
              label={`${spoken} earlier`}
              onPress={() => void setReminder(shiftTime(time, -minutes))}
            />
            <IconButton
              repeats
              icon="add-circle-outline"
              label={`${spoken} later`}
              onPress={() => void setReminder(shiftTime(time, minutes))}
            />
          </Line>
        ))}
    </Column>
  );
}
