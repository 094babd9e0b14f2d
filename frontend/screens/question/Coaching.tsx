import { type ReactElement, useState } from 'react';
import { modelFor, PANEL_HEARS, type Question, roleVersion } from '@nursing/shared/bank';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { useIsUnlocked } from '@/queries/daily';
import { useProfile } from '@/queries/profile';
import { openPaywall } from '../common/navigation';

const TABS = [
  { name: 'Model', icon: 'chatbox-outline' },
  { name: 'Sharper', icon: 'diamond-outline' },
  { name: 'Avoid', icon: 'warning-outline' },
  { name: 'Role version', icon: 'person-outline' },
  { name: 'Makeover', icon: 'color-wand-outline' },
] as const;
type Tab = (typeof TABS)[number]['name'];

/** These have one text for all tracks, which may show acts that only a licensed nurse does. */
const SHARED_EXAMPLES: Tab[] = ['Sharper', 'Makeover'];

function Trap({ entry }: { entry: string }): ReactElement {
  const [trap, heard] = entry.split(PANEL_HEARS);
  return (
    <Line top>
      <Icon name="close-circle" tone="red" size={22} />
      <Column gap="xs" fill>
        <Text face="strong">{trap}</Text>
        <Text face="small" tone="soft">
          The panel hears: {heard}
        </Text>
      </Column>
    </Line>
  );
}

function TabContent({ tab, question }: { tab: Tab; question: Question }): ReactElement {
  const { track } = useProfile();
  switch (tab) {
    case 'Model':
      return <Text selectable>{modelFor(question, track)}</Text>;
    case 'Sharper':
      return (
        <>
          <Text face="label" tone="lilac">
            {question.sharperMove}
          </Text>
          <Text selectable>{question.sharper}</Text>
        </>
      );
    case 'Avoid':
      return (
        <>
          {question.avoid.map((entry) => (
            <Trap key={entry} entry={entry} />
          ))}
        </>
      );
    case 'Role version':
      return (
        <>
          <Badge label={`As ${TRACK_LABELS[track].asPerson}`} icon={TRACK_LABELS[track].icon} tone="lilac" />
          <Text selectable>{roleVersion(question, track)}</Text>
        </>
      );
    case 'Makeover':
      return (
        <>
          <Badge label="Before" icon="remove-circle-outline" tone="red" />
          <Text tone="soft">{question.makeover.weak}</Text>
          <Badge label="After" icon="checkmark-circle-outline" tone="green" />
          <Text selectable>{question.makeover.improved}</Text>
        </>
      );
  }
}

/** Locked text is never rendered. The tab that led to a purchase opens by itself afterwards. */
export function Coaching({ question }: { question: Question }): ReactElement {
  const isUnlocked = useIsUnlocked(question);
  const isStudent = useProfile().track === 'student';
  const [wanted, setWanted] = useState<Tab>('Model');
  const isLocked = (tab: Tab): boolean => !isUnlocked && tab !== 'Model';
  const shown = isLocked(wanted) ? 'Model' : wanted;
  return (
    <Column>
      <Tabs
        tabs={TABS.map((tab) => ({ ...tab, locked: isLocked(tab.name) }))}
        current={shown}
        onChoose={(tab) => {
          setWanted(tab);
          if (isLocked(tab)) openPaywall();
        }}
      />
      {isStudent && SHARED_EXAMPLES.includes(shown) && (
        <Text face="caption" tone="gold">
          As a student, keep to your own scope.
        </Text>
      )}
      <Card testID="coaching">
        <TabContent tab={shown} question={question} />
      </Card>
      {shown !== 'Avoid' && (
        <Text face="small" tone="soft">
          This story is an example. Borrow its shape and replace the details with your own.
        </Text>
      )}
    </Column>
  );
}
