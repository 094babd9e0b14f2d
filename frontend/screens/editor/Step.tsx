import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Input } from '@/components/Field';
import { Screen, TopBar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { overKeyboard, space } from '@/constants/theme';
import { PrivacyReminder } from '../common/Notices';
import { Pinned } from '../common/Pinned';
import { useKeyboardIsUp } from '../common/useKeyboardIsUp';

interface Props {
  /** "Blank", for "Blank 1 of 3". */
  noun: string;
  position: number;
  count: number;
  onBack?: () => void;
  /** In the top bar. */
  exit?: ReactNode;
  field: Omit<ComponentProps<typeof Input>, 'style'>;
  /** Under the field, while there is room. */
  note?: string;
  actions: ReactNode;
  /** What the field asks for. It stays in view above the keyboard. */
  children: ReactNode;
}

/** One of several small questions, with one field. */
export function Step({
  noun,
  position,
  count,
  onBack,
  exit,
  field,
  note,
  actions,
  children,
}: Props): ReactElement {
  const keyboardIsUp = useKeyboardIsUp();
  return (
    <Screen
      gap="row"
      header={
        <>
          <TopBar title={`${noun} ${position + 1} of ${count}`} onBack={onBack}>
            {exit}
          </TopBar>
          <View style={[styles.progress, !keyboardIsUp && styles.roomy]}>
            <Bar label="Progress" value={position + 1} max={count} />
          </View>
          <Pinned key={position} share={keyboardIsUp ? 0.18 : 0.42}>
            {children}
          </Pinned>
        </>
      }
      footer={actions}
    >
      <Input
        key={position}
        multiline
        autoFocus
        style={keyboardIsUp ? overKeyboard : styles.field}
        {...field}
      />
      {!keyboardIsUp && note && (
        <Text face="small" tone="soft">
          {note}
        </Text>
      )}
      {!keyboardIsUp && <PrivacyReminder />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: space.gutter, marginBottom: space.sm },
  roomy: { marginBottom: space.gutter },
  field: { height: 152 },
});
