import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { color, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Line } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const WASH = { lilac: color.purpleWash, gold: color.goldWash, red: color.redWash };

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  /** Gold and red are announced when they appear. */
  tone?: keyof typeof WASH;
  children?: ReactNode;
}

export function Banner({ icon, title, message, tone = 'lilac', children }: Props): ReactElement {
  const announced = useAnnouncement(
    tone === 'lilac' ? undefined : [title, message].filter(Boolean).join('. '),
  );
  return (
    <Line top {...announced} style={[styles.banner, { backgroundColor: WASH[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Column gap="xs" fill>
        {title && (
          <Text face="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text face="small">{message}</Text>
        {children}
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({ banner: { padding: space.row, borderRadius: radius.card } });
