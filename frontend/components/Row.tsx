import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/labels';
import { accent, color, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Line } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { useShare } from './useShare';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress: () => void;
  /** Makes the row one choice among several. */
  chosen?: boolean;
}

function Beside({ trailing, children }: { trailing: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Line fill wrap>
      <Column gap="xs" style={useShare(45)}>
        {children}
      </Column>
      {trailing}
    </Line>
  );
}

export function Row({ title, subtitle, icon, trailing, onPress, chosen }: Props): ReactElement {
  const isChoice = chosen !== undefined;
  const words = (
    <>
      <Text face="row" tone={chosen ? 'lilac' : 'ink'}>
        {title}
      </Text>
      {subtitle && (
        <Text face="small" tone="soft">
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Tap
      role={isChoice ? 'radio' : 'button'}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} tone="lilac" size={22} />}
      {trailing ? (
        <Beside trailing={trailing}>{words}</Beside>
      ) : (
        <Column gap="xs" fill>
          {words}
        </Column>
      )}
      {chosen && <Icon name="checkmark" tone="lilac" />}
      {!isChoice && <Icon name="chevron-forward" tone="faint" />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingVertical: space.md,
    paddingHorizontal: 18,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: color.surface,
  },
  chosen: accent,
});
