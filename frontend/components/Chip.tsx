import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { accent, color, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  on: boolean;
  onPress: () => void;
  role: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  locked?: boolean;
}

export function Chip({ label, on, onPress, role, icon, locked }: Props): ReactElement {
  const checked = role === 'button' ? undefined : on;
  return (
    <Tap
      role={role}
      aria-label={locked ? `${label}, locked` : label}
      onPress={onPress}
      style={[styles.chip, on && styles.on]}
      aria-checked={checked}
    >
      <Text face="label" tone={on ? 'lilac' : 'body'}>
        {label}
      </Text>
      {icon && <Icon name={icon} tone={on ? 'lilac' : 'soft'} size={14} />}
      {locked && <Icon name="lock-closed" tone="gold" size={13} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.row,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: color.field,
  },
  on: accent,
});
