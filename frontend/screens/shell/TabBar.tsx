import { BlurView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { color, glow, size, space } from '@/constants/theme';
import { usePath } from '@/queries/progress';
import { openQuestion } from '../common/navigation';
import { useWarmUp } from './useWarmUp';

const TABS = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'library', label: 'Library', icon: 'library' },
  { name: 'stories', label: 'Stories', icon: 'star' },
  { name: 'readiness', label: 'Readiness', icon: 'stats-chart' },
] as const;
const ACTION = 64;
const RAISE = 22;

function PracticeAction(): ReactElement {
  const { nextId } = usePath();
  return (
    <Tap
      aria-label="Practice the next question"
      haptic="medium"
      onPress={() => openQuestion(nextId)}
      style={styles.item}
    >
      <View style={styles.action}>
        <Icon name="chatbubble-ellipses" tone="ink" size={28} />
      </View>
      <Text face="caption" tone="ink" maxFontSizeMultiplier={1}>
        Practice
      </Text>
    </Tap>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isCurrent: boolean;
}

function Tab({ tab: { name, label, icon }, isCurrent, navigation }: TabProps): ReactElement {
  const tone = isCurrent ? 'lilac' : 'soft';
  return (
    <Tap
      aria-current={isCurrent && 'page'}
      accessibilityState={{ selected: isCurrent }}
      haptic="light"
      onPress={() => navigation.navigate(name)}
      style={styles.item}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} tone={tone} size={24} />
      <Text face="caption" tone={tone} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Tap>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  useWarmUp(navigation);
  const current = state.routes[state.index]?.name;
  const tabs = TABS.map((tab) => (
    <Tab key={tab.name} tab={tab} isCurrent={tab.name === current} navigation={navigation} />
  ));
  const foot = Math.max(insets.bottom, space.md);
  return (
    <View
      role="navigation"
      style={[styles.bar, { height: size.tabBar - space.md + RAISE + foot, paddingBottom: foot }]}
    >
      <BlurView tint="dark" intensity={30} style={styles.glass}>
        <View style={styles.shade} />
      </BlurView>
      {tabs.slice(0, 2)}
      <PracticeAction />
      {tabs.slice(2)}
    </View>
  );
}

/** A preloaded tab renders in the background. A browser hides a covered one, to take it out of the keyboard's order. */
function TabScene({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  const isRendered = useDeferredValue(true, isFocused) || isFocused;
  return (
    <View style={[styles.scene, Platform.OS === 'web' && !isFocused && styles.covered]}>
      {isRendered && children}
    </View>
  );
}

export function TabLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  glass: {
    position: 'absolute',
    top: RAISE,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: color.line,
  },
  scene: { flex: 1 },
  covered: { display: 'none' },
  shade: { flex: 1, backgroundColor: color.scrim },
  item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs, minHeight: size.button },
  action: {
    width: ACTION,
    height: ACTION,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ACTION / 2,
    borderWidth: 2,
    borderColor: color.purple,
    backgroundColor: color.raised,
    boxShadow: glow,
  },
});
