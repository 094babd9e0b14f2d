import type { ReactElement } from 'react';
import { ProBadge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Screen, TopBar } from '@/components/Screen';
import { Bullets, Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { useIsPro } from '@/queries/entitlement';
import { openPaywall } from '../common/navigation';
import { WithBank } from '../common/WithBank';

export function ResumeTips(): ReactElement {
  const open = useIsPro() ? Infinity : 1;
  return (
    <WithBank>
      {({ resumeTips }) => (
        <Screen header={<TopBar title="Resume Tips" />}>
          {resumeTips.slice(0, open).map(({ title, tips }) => (
            <Section key={title} title={title}>
              <Bullets items={tips} />
            </Section>
          ))}
          <Column>
            {resumeTips.slice(open).map(({ title }) => (
              <Row key={title} title={title} trailing={<ProBadge />} onPress={() => openPaywall()} />
            ))}
          </Column>
        </Screen>
      )}
    </WithBank>
  );
}
