import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/labels';
import { color, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Line } from './Stack';
import { Heading, Text } from './Text';

export function Section({
  title,
  icon,
  tone = 'lilac',
  children,
}: {
  title: string;
  icon?: IconName;
  tone?: Tone;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      <Line>
        {icon && <Icon name={icon} tone={tone} size={22} />}
        <Heading>{title}</Heading>
      </Line>
      {children}
    </Column>
  );
}

export function Bullets({
  items,
  tone = 'purple',
  small,
}: {
  items: readonly string[];
  tone?: Tone;
  small?: boolean;
}): ReactElement {
  return (
    <Column role="list" gap={small ? 'xs' : 'row'}>
      {items.map((item, index) => (
        <Line key={index} role="listitem" gap="row" top>
          <View style={[styles.dot, { backgroundColor: color[tone], marginTop: small ? 7 : 9 }]} />
          <Text face={small ? 'small' : 'body'} tone={small ? 'soft' : 'body'}>
            {item}
          </Text>
        </Line>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ dot: { width: 6, height: 6, borderRadius: 3 } });
