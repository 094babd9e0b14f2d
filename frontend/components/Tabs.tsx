import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { color, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Line } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<Name> {
  tabs: readonly { name: Name; icon: IconName; locked?: boolean }[];
  current: Name;
  onChoose: (name: Name) => void;
}

/** Icons over labels, so that five fit across the smallest phone. */
export function Tabs<Name extends string>({ tabs, current, onChoose }: Props<Name>): ReactElement {
  return (
    <Line role="tablist" wrap style={styles.tabs}>
      {tabs.map(({ name, icon, locked }) => {
        const isCurrent = name === current;
        const tone = isCurrent ? 'lilac' : 'soft';
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={isCurrent}
            aria-label={locked ? `${name}, locked` : name}
            onPress={() => onChoose(name)}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Icon name={locked ? 'lock-closed' : icon} tone={locked ? 'gold' : tone} />
            <Text face="caption" tone={tone}>
              {name}
            </Text>
          </Tap>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: 0 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderBottomWidth: 2,
    borderBottomColor: color.line,
  },
  current: { borderBottomColor: color.purple },
});
