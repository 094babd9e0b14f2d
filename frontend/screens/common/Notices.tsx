import type { ReactElement } from 'react';
import { type Notice, noticesFor } from '@nursing/shared/notices';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import type { IconName } from '@/constants/labels';
import { MODEL_PROVIDER } from '@/device/config';

const ICONS: Record<Notice['id'], IconName> = {
  disclaimer: 'school-outline',
  privacy: 'shield-checkmark-outline',
  ai: 'sparkles-outline',
};

export function Notices(): ReactElement {
  return (
    <Column gap="gutter">
      {noticesFor(MODEL_PROVIDER).map(({ id, title, body }) => (
        <Line key={id} gap="row" top>
          <Icon name={ICONS[id]} tone="lilac" size={24} />
          <Column gap="xs" fill>
            <Heading face="row">{title}</Heading>
            <Text>{body}</Text>
          </Column>
        </Line>
      ))}
    </Column>
  );
}

export function PrivacyReminder(): ReactElement {
  return (
    <Banner
      icon="shield-checkmark-outline"
      message="Leave out patient names, dates, and room or record numbers."
    />
  );
}
