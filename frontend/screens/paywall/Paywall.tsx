import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { firstOfNextMonth } from '@nursing/shared/calendar';
import { Banner } from '@/components/Banner';
import { Button, IconButton, TextButton } from '@/components/Button';
import { goBack, Screen } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { plural } from '@/constants/labels';
import { space } from '@/constants/theme';
import { formatDay } from '@/device/clock';
import { feel } from '@/device/haptics';
import { attempts } from '@/queries/attempts';
import { type Allowance, useAllowance } from '@/queries/entitlement';
import { buyPro, restorePro, useBilling } from '@/queries/purchases';
import { showToast } from '@/queries/toast';
import { useToday } from '@/queries/today';
import type { PaywallReason } from '../common/navigation';
import { openPage } from '../common/pages';
import { PlanCard, PreviewOutcome, Unlocks } from './Plan';

/** A link can set `next`, so it may name only one of the app's own screens. */
const IN_APP = /^(\/[\w-]+)+(\?[\w=&%-]*)?$/;

const RESULTS: Record<string, ComponentProps<typeof Banner>> = {
  cancel: { icon: 'close-circle-outline', tone: 'gold', message: 'Purchase canceled. You were not charged.' },
  failure: {
    icon: 'alert-circle-outline',
    tone: 'red',
    message: "The purchase didn't go through. Try again, or tap Restore if you were charged.",
  },
  pending: {
    icon: 'time-outline',
    tone: 'gold',
    message: 'Your purchase is waiting for approval. Pro unlocks once the store confirms it.',
  },
};

function pitch(
  { isPro, isKnown, left, limit }: Allowance,
  reason: PaywallReason | undefined,
  today: string,
  isAllSaved: boolean,
): [title: string, line: string] {
  if (isPro) {
    const renewal = `Your ${limit} reviews renew on ${formatDay(firstOfNextMonth(today))}.`;
    return left === 0
      ? ['No reviews left this month', `${renewal} Until then, you can rate any answer yourself.`]
      : ['You have Pro', isKnown ? `${plural(left, 'review')} left. ${renewal}` : renewal];
  }
  return [
    'Unlock Pro',
    reason === 'quota'
      ? `You've used your ${limit} free reviews. ${isAllSaved ? 'Your writing is saved, and you' : 'You'} can still rate today's question yourself.`
      : 'Full coaching for every question a panel asks.',
  ];
}

export function Paywall(): ReactElement {
  const { reason, next } = useLocalSearchParams<{ reason?: PaywallReason; next?: string }>();
  const navigation = useNavigation();
  const allowance = useAllowance();
  const isAllSaved = attempts.useUnstored().length === 0;
  const [title, line] = pitch(allowance, reason, useToday(), isAllSaved);
  const { data: billing } = useBilling();

  function leave(): void {
    if (!navigation.isFocused()) return;
    if (typeof next === 'string' && IN_APP.test(next)) router.replace(next);
    else goBack();
  }

  const purchase = useMutation({
    mutationFn: buyPro,
    onSuccess(status) {
      if (status !== 'success') return;
      feel('success');
      showToast('Pro is unlocked.');
      leave();
    },
  });
  const restore = useMutation({ mutationFn: restorePro, onSuccess: (owned) => owned && leave() });
  const isBusy = purchase.isPending || restore.isPending;
  const result = purchase.data && RESULTS[purchase.data];
  const canBuy = !allowance.isPro && billing !== null;

  return (
    <Screen
      gap="gutter"
      header={
        <Line style={styles.close}>
          <IconButton icon="close" label="Close" onPress={goBack} />
        </Line>
      }
      footer={
        <>
          {canBuy && result && <Banner {...result} />}
          {billing === null && !allowance.isPro && (
            <Banner
              icon="storefront-outline"
              tone="gold"
              message="Purchases are unavailable in this copy of the app."
            />
          )}
          {canBuy && <Button main label="Buy Pro" disabled={isBusy} onPress={() => purchase.mutate()} />}
          <Line gap="gutter" wrap style={styles.links}>
            <TextButton label="Privacy" tone="soft" onPress={() => void openPage('privacy')} />
            <TextButton label="Terms" tone="soft" onPress={() => void openPage('terms')} />
            <TextButton label="Restore" disabled={isBusy} onPress={() => restore.mutate()} />
          </Line>
        </>
      }
    >
      <Column gap="sm">
        <Heading level={1} centered>
          {title}
        </Heading>
        <Text tone="soft" centered>
          {line}
        </Text>
      </Column>
      <Unlocks />
      {canBuy && <PlanCard />}
      {billing && 'setOutcome' in billing && canBuy && <PreviewOutcome billing={billing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { justifyContent: 'flex-end', paddingHorizontal: space.sm, paddingTop: space.xs },
  links: { justifyContent: 'center', marginBottom: -space.sm },
});
