import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { space, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone = 'purple', title, message, action }: Props): ReactElement {
  return (
    <Column gap="gutter" style={styles.state}>
      <Column centered>
        <Icon name={icon} tone={tone} size={48} />
        <Heading centered>{title}</Heading>
        <Text tone="soft" centered>
          {message}
        </Text>
      </Column>
      {action && <Button main {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md },
});
