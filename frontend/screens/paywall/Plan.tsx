import { type ReactElement, useState } from 'react';
import { PRO_REVIEWS_PER_MONTH } from '@nursing/shared/quota';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/labels';
import type { LocalBilling, LocalOutcome } from '@/device/billing/local';
import { catalog } from '@/queries/bank';
import { usePrice } from '@/queries/purchases';

const UNLOCKS: [IconName, string][] = [
  ['sparkles-outline', `${PRO_REVIEWS_PER_MONTH} AI reviews every month`],
  ['layers-outline', 'Sharper answers, traps, role versions and makeovers on every question'],
  ['medkit-outline', `All ${catalog.packs.length} specialty packs`],
  ['timer-outline', 'Mock sessions with rubric self-checks'],
  ['document-text-outline', 'All resume tips and confidence scripts'],
];

export function Unlocks(): ReactElement {
  return (
    <Column role="list">
      {UNLOCKS.map(([icon, text]) => (
        <Line key={icon} role="listitem" gap="row" top>
          <Icon name={icon} tone="lilac" size={22} />
          <Text tone="ink">{text}</Text>
        </Line>
      ))}
    </Column>
  );
}

export function PlanCard(): ReactElement {
  const price = usePrice();
  return (
    <Card accented compact>
      <Text face="label" tone="gold">
        Pro for life
      </Text>
      <Text face="row">{price ?? 'The store shows the price before you pay'}</Text>
      <Text face="small" tone="soft">
        One purchase. No subscription, account or ads.
      </Text>
    </Card>
  );
}

const OUTCOMES: LocalOutcome[] = ['success', 'cancel', 'failure', 'pending'];

/** Shown only with the preview's local store. */
export function PreviewOutcome({ billing }: { billing: LocalBilling }): ReactElement {
  const [chosen, setChosen] = useState(billing.getOutcome);
  return (
    <Column gap="sm">
      <Text face="caption" tone="soft">
        Preview: choose how the test purchase ends
      </Text>
      <Line role="radiogroup" aria-label="Test purchase outcome" wrap gap="xs">
        {OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            role="radio"
            label={outcome}
            on={outcome === chosen}
            onPress={() => {
              billing.setOutcome(outcome);
              setChosen(outcome);
            }}
          />
        ))}
      </Line>
    </Column>
  );
}
