import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { bandOf, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Line } from './Stack';
import { Text } from './Text';

export function Badge({
  label,
  icon,
  tone = 'soft',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <Line gap="xs" style={styles.badge}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text face="label" tone={tone}>
        {label}
      </Text>
    </Line>
  );
}

export function ProBadge(): ReactElement {
  return <Badge label="Pro" icon="lock-closed" tone="gold" />;
}

export function ScoreBadge({ score }: { score: number }): ReactElement {
  const { tone, word } = bandOf(score);
  return <Badge label={`${score} · ${word}`} tone={tone} />;
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } });
