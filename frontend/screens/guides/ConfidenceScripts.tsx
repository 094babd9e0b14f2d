import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Screen, TopBar } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useIsPro } from '@/queries/entitlement';
import { ProOnly } from '../common/ProOnly';
import { WithBank } from '../common/WithBank';

const TITLE = 'Confidence Scripts';

export function ConfidenceScripts(): ReactElement {
  if (!useIsPro())
    return (
      <ProOnly
        title={TITLE}
        message="Short lines to say when your mind goes blank, pay comes up, or it is time to close."
      />
    );
  return (
    <WithBank>
      {({ confidenceScripts }) => (
        <Screen gap="row" header={<TopBar title={TITLE} />}>
          {confidenceScripts.map(({ moment, say, why }) => (
            <Card key={moment}>
              <Heading face="row">{moment}</Heading>
              <Text tone="ink">“{say}”</Text>
              <Text face="small" tone="soft">
                {why}
              </Text>
            </Card>
          ))}
        </Screen>
      )}
    </WithBank>
  );
}
