import { Button as GluestackButton } from '@gluestack-ui/themed/build/components/Button';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { accent, glow, size, space, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { usePress } from './usePress';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** Shares a line with other buttons. */
  grow?: boolean;
}

interface PillProps extends Props {
  /** The screen's one main action. */
  main?: boolean;
  /** Looks disabled, yet still answers a press. */
  dimmed?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'ink',
  disabled,
  grow,
  main,
  dimmed,
}: PillProps): ReactElement {
  return (
    <GluestackButton
      isDisabled={disabled}
      {...usePress(onPress, main ? 'medium' : 'light')}
      style={StyleSheet.flatten([main && styles.tall, main && !dimmed && styles.main, grow && styles.grow])}
    >
      {icon && !main && <Icon name={icon} tone={tone} size={18} />}
      <Text face={main ? 'button' : 'label'} tone={dimmed ? 'faint' : tone} centered>
        {label}
      </Text>
      {main && <Icon name={icon ?? 'arrow-forward'} tone={dimmed ? 'faint' : tone} />}
    </GluestackButton>
  );
}

/** `hint` is a fuller name for screen readers. */
export function TextButton({
  label,
  hint,
  onPress,
  icon,
  tone = 'lilac',
  disabled,
}: Props & { hint?: string }): ReactElement {
  return (
    <Tap aria-label={hint} onPress={onPress} haptic="light" disabled={disabled} style={styles.text}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text face="label" tone={tone}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  tone = 'ink',
  repeats,
}: Props & { icon: IconName; repeats?: boolean }): ReactElement {
  return (
    <Tap aria-label={label} onPress={onPress} haptic="light" repeats={repeats} style={styles.icon}>
      <Icon name={icon} tone={tone} size={24} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: size.button },
  main: { ...accent, boxShadow: glow },
  grow: { flexGrow: 1, flexShrink: 1 },
  text: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.xs, flexShrink: 1 },
  icon: { alignItems: 'center' },
});
