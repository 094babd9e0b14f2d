import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton, TextButton } from '@/components/Button';
import { Later } from '@/components/Later';
import { Screen, TabTitle } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { useAttempts } from '@/queries/attempts';
import { findPack } from '@/queries/bank';
import { useDaily } from '@/queries/daily';
import { useProfile } from '@/queries/profile';
import { AttemptCard } from '../common/AttemptCard';
import { DailyCard } from './DailyCard';
import { PathCard } from './PathCard';
import { Guides, MyAnswersRow, Shortcuts } from './Shortcuts';
import { Stats } from './Stats';
import { YesterdayCard } from './YesterdayCard';

const RECENT = 3;

function Recent(): ReactElement | null {
  const recent = useAttempts().slice(0, RECENT);
  if (recent.length === 0) return null;
  return (
    <Column>
      <Line spread wrap>
        <Heading>Recent answers</Heading>
        <TextButton
          label="See all"
          hint="See all attempts and drafts"
          onPress={() => router.navigate('/history')}
        />
      </Line>
      {recent.map((attempt) => (
        <AttemptCard key={attempt.id} attempt={attempt} shows="prompt" />
      ))}
    </Column>
  );
}

/** One card leads: today's question until it is done, then the next on her path. */
export function Home(): ReactElement {
  const { track, specialty } = useProfile();
  const isDailyDone = useDaily()?.completed;
  return (
    <Screen inTab gap="gutter">
      <Column>
        <TabTitle
          title="Today"
          subtitle={[TRACK_LABELS[track].name, findPack(specialty)?.title].filter(Boolean).join(' · ')}
        >
          <IconButton icon="settings-outline" label="Settings" onPress={() => router.navigate('/settings')} />
        </TabTitle>
        <YesterdayCard />
        {isDailyDone ? <PathCard leads /> : <DailyCard />}
        <MyAnswersRow />
        <Shortcuts />
        <Stats />
        {isDailyDone ? <DailyCard /> : <PathCard />}
      </Column>
      <Later>
        <Recent />
        <Guides />
      </Later>
    </Screen>
  );
}
