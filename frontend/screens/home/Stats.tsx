import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useShare } from '@/components/useShare';
import { space } from '@/constants/theme';
import { useAllowance } from '@/queries/entitlement';
import { useReadiness } from '@/queries/progress';
import { openPaywall } from '../common/navigation';

function Stat({
  label,
  value,
  note,
  ...card
}: {
  label: string;
  value: number | string;
  note: string;
  onPress: () => void;
  testID: string;
}): ReactElement {
  const share = useShare(35);
  return (
    <Card compact style={[styles.stat, share]} {...card}>
      <Text face="label" tone="soft">
        {label}
      </Text>
      <Text face="title" testID={`${card.testID}-value`}>
        {value}
      </Text>
      <Text face="caption" tone="soft">
        {note}
      </Text>
    </Card>
  );
}

export function Stats(): ReactElement {
  const { score } = useReadiness();
  const { isPro, isKnown, left, limit } = useAllowance();
  return (
    <Line gap="row" wrap style={styles.stats}>
      <Stat
        label="Readiness"
        value={score}
        note="out of 100"
        onPress={() => router.navigate('/readiness')}
        testID="readiness"
      />
      <Stat
        label="AI reviews left"
        value={isKnown ? left : 'Pro'}
        note={
          isKnown
            ? `${limit - left} of ${limit} ${isPro ? 'used this month' : 'free used'}`
            : 'Count shows after your next review'
        }
        onPress={() => openPaywall(left === 0 ? 'quota' : 'locked')}
        testID="reviews"
      />
    </Line>
  );
}

const styles = StyleSheet.create({
  stats: { alignItems: 'stretch' },
  stat: { gap: space.xs, justifyContent: 'flex-start' },
});
