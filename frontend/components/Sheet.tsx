import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, size, space } from '@/constants/theme';
import { Button, IconButton } from './Button';
import { Line } from './Stack';
import { Heading, Text } from './Text';
import { usePress } from './usePress';

interface Props {
  title: string;
  onClose: () => void;
  /** Pinned under what scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const pressOutside = usePress(onClose, 'light');
  const foot = { paddingBottom: bottom + space.gutter };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable accessible={false} aria-hidden tabIndex={-1} style={styles.outside} {...pressOutside} />
        <View style={styles.sheet}>
          <Line spread style={styles.head}>
            <Heading>{title}</Heading>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Line>
          <ScrollView contentContainerStyle={[styles.content, !footer && foot]}>{children}</ScrollView>
          {footer && <View style={[styles.content, styles.footer, foot]}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmProps extends Omit<Props, 'children' | 'footer'> {
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirm,
  cancel = 'Cancel',
  destructive,
  onConfirm,
  ...sheet
}: ConfirmProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      <Button
        label={confirm}
        tone={destructive ? 'red' : 'ink'}
        onPress={() => {
          sheet.onClose();
          onConfirm();
        }}
      />
      <Button label={cancel} onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  outside: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: color.raised,
  },
  head: { paddingVertical: space.row, paddingLeft: space.gutter, paddingRight: space.sm },
  footer: { paddingTop: space.row },
  content: { gap: space.row, paddingHorizontal: space.gutter },
});
