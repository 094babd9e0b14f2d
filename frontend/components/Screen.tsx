import { router } from 'expo-router';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Column, Line } from './Stack';
import { Heading, Text } from './Text';
import { Toast } from './Toast';
import { useFieldInView } from './useFieldInView';

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TopBarProps {
  title?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function TopBar({ title, onBack = goBack, children }: TopBarProps): ReactElement {
  return (
    <Line gap="xs" style={styles.topBar}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      {title && (
        <Heading level={1} face="section" maxFontSizeMultiplier={1.3} style={styles.fill}>
          {title}
        </Heading>
      )}
      {children}
    </Line>
  );
}

export function TabTitle({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Line top style={styles.tabTitle}>
      <Column gap="xs" fill>
        <Heading level={1}>{title}</Heading>
        <Text tone="soft">{subtitle}</Text>
      </Column>
      {children}
    </Line>
  );
}

const clearOfTabBar = (bottomInset: number): number => size.tabBar + bottomInset + space.section;

/** The padding of a scrolling area. */
function useContentStyle(gap: keyof typeof space, inTab = false): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: space[gap],
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: inTab ? clearOfTabBar(bottom) : space.gutter,
  };
}

interface Props {
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  inTab?: boolean;
  children?: ReactNode;
}

function Frame({ header, footer, inTab, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar's inset, so that much less padding is needed.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={inTab ? 0 : -bottom} style={styles.fill}>
      <View role="main" style={[styles.fill, { paddingTop: top, paddingBottom: inTab ? 0 : bottom }]}>
        {header}
        <View style={styles.fill}>{children}</View>
        <Toast clearance={inTab ? clearOfTabBar(bottom) : space.sm} />
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends Props, Pick<ScrollViewProps, 'onScroll'> {
  gap?: keyof typeof space;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  children,
  gap = 'section',
  scrollRef,
  onScroll,
  ...frame
}: ScreenProps): ReactElement {
  const content = useContentStyle(gap, frame.inTab);
  const ownRef = useRef<ScrollView>(null);
  const fieldInView = useFieldInView(scrollRef ?? ownRef);
  return (
    <Frame {...frame}>
      <ScrollView
        ref={scrollRef ?? ownRef}
        {...fieldInView}
        onScroll={(event) => {
          fieldInView.onScroll(event);
          onScroll?.(event);
        }}
        scrollEventThrottle={100}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={content}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

/** A screen that is one long list, of which only the part in view is rendered. */
export function ListScreen<Item>({
  header,
  footer,
  inTab,
  ...list
}: Omit<Props, 'children'> & FlatListProps<Item>): ReactElement {
  const content = useContentStyle('row', inTab);
  return (
    <Frame header={header} footer={footer} inTab={inTab}>
      <FlatList
        initialNumToRender={7}
        maxToRenderPerBatch={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={content}
        {...list}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { paddingLeft: space.sm, paddingRight: space.md, paddingVertical: 6 },
  tabTitle: { paddingTop: space.row },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.md },
});
