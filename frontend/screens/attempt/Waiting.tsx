import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { REVIEW_TIMEOUT_MS } from '@nursing/shared/review';
import { Icon } from '@/components/Icon';
import { Arc, ringStyles } from '@/components/Ring';
import { Screen, TopBar } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { useSecondsSince } from '../common/useSecondsSince';

function useTurning(): Animated.AnimatedInterpolation<string> {
  const [turn] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(turn, {
        toValue: 1,
        duration: 1600,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    let isShown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => isShown && !reduced && loop.start());
    return () => {
      isShown = false;
      loop.stop();
    };
  }, [turn]);
  return turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
}

/** Shows the time that has really passed. There is no percentage, because there is none to know. */
export function Waiting({ sentAt }: { sentAt: string }): ReactElement {
  const seconds = useSecondsSince(Date.parse(sentAt));
  const rotate = useTurning();
  return (
    <Screen header={<TopBar />}>
      <Column gap="gutter" centered style={styles.middle}>
        <View style={ringStyles.ring}>
          <Animated.View testID="waiting-ring" style={{ transform: [{ rotate }] }}>
            <Arc share={0.4} />
          </Animated.View>
          <View style={ringStyles.inside}>
            <Icon name="reader-outline" tone="purple" size={36} />
            <Text face="section" maxFontSizeMultiplier={1.4}>
              {seconds} s
            </Text>
          </View>
        </View>
        <Heading level={1} face="section" centered>
          Reading your answer
        </Heading>
        <Text tone="soft" centered>
          This can take up to {REVIEW_TIMEOUT_MS / 1000} seconds. You can leave this screen; the result will
          be on Home, under Recent answers.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' } });
