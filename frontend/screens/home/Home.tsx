import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { ProBadge } from '@/components/Badge';
import { LabeledBar } from '@/components/Bar';
import { IconButton } from '@/components/Button';
import { Later } from '@/components/Later';
import { Row } from '@/components/Row';
import { Screen, TabTitle } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type IconName, TRACK_LABELS } from '@/constants/labels';
import { useAttempts } from '@/queries/attempts';
import { findPack, findSummary } from '@/queries/bank';
import { useIsPro } from '@/queries/entitlement';
import { useActiveMock } from '@/queries/mocks';
import { useProfile } from '@/queries/profile';
import { usePath } from '@/queries/progress';
import { AttemptCard } from '../common/AttemptCard';
import { openPaywall } from '../common/navigation';
import { QuestionCard } from '../common/QuestionCard';
import { DailyCard } from './DailyCard';
import { Stats } from './Stats';

const RECENT = 3;

const SHORTCUTS: { title: string; icon: IconName; href: Href; pro?: boolean }[] = [
  { title: 'Question Library', icon: 'library-outline', href: '/library' },
  { title: 'Mock Session', icon: 'timer-outline', href: '/mock', pro: true },
  { title: 'STAR Stories', icon: 'star-outline', href: '/stories' },
  { title: 'Saved', icon: 'bookmark-outline', href: '/saved' },
  { title: 'Resume Tips', icon: 'document-text-outline', href: '/resume-tips' },
  { title: 'Confidence Scripts', icon: 'chatbox-outline', href: '/confidence-scripts', pro: true },
];

function Path(): ReactElement {
  const { track } = useProfile();
  const { done, total, nextId } = usePath();
  const next = findSummary(nextId);
  return (
    <Column testID="path">
      <LabeledBar
        label={`${TRACK_LABELS[track].name} path`}
        figure={`${done} of ${total}`}
        value={done}
        max={total}
      />
      <Text face="small" tone="soft">
        {done < total ? 'Up next' : "You've practiced them all. This one has the most room to grow."}
      </Text>
      {next && <QuestionCard question={next} />}
    </Column>
  );
}

function Recent(): ReactElement | null {
  const recent = useAttempts().slice(0, RECENT);
  if (recent.length === 0) return null;
  return (
    <Section title="Recent answers">
      {recent.map((attempt) => (
        <AttemptCard key={attempt.id} attempt={attempt} shows="prompt" />
      ))}
    </Section>
  );
}

function Shortcuts(): ReactElement {
  const isPro = useIsPro();
  const mock = useActiveMock();
  return (
    <Section title="Keep preparing">
      {SHORTCUTS.map(({ title, icon, href, pro }) =>
        pro && !isPro ? (
          <Row key={title} title={title} icon={icon} trailing={<ProBadge />} onPress={() => openPaywall()} />
        ) : (
          <Row
            key={title}
            title={title}
            icon={icon}
            subtitle={href === '/mock' && mock ? 'One is in progress' : undefined}
            onPress={() => router.navigate(href)}
          />
        ),
      )}
    </Section>
  );
}

export function Home(): ReactElement {
  const { track, specialty } = useProfile();
  return (
    <Screen inTab>
      <Column>
        <TabTitle
          title="Today"
          subtitle={[TRACK_LABELS[track].name, findPack(specialty)?.title].filter(Boolean).join(' · ')}
        >
          <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
        </TabTitle>
        <DailyCard />
        <Stats />
      </Column>
      <Path />
      <Later>
        <Recent />
        <Shortcuts />
      </Later>
    </Screen>
  );
}
