import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { CATEGORIES } from '@nursing/shared/bank';
import { MOCK_LENGTHS, MOCK_SECONDS } from '@nursing/shared/mock';
import type { MockSession } from '@nursing/shared/records';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { CATEGORY_LABELS } from '@/constants/labels';
import { formatDayOf } from '@/device/clock';
import { catalog, findPack } from '@/queries/bank';
import { useIsPro } from '@/queries/entitlement';
import { mocks, startMock } from '@/queries/mocks';
import { useProfile } from '@/queries/profile';
import { ProOnly } from '../common/ProOnly';

const GROUPS = [...CATEGORIES.map((id) => ({ id, title: CATEGORY_LABELS[id].name })), ...catalog.packs];

const openSession = (id: string): void => router.navigate(`/mock/${id}`);

function SessionRow({ session }: { session: MockSession }): ReactElement {
  const { id, title, status, position, questionIds, startedAt } = session;
  const state = {
    active: `Resume at question ${position + 1} of ${questionIds.length}`,
    finished: 'Finished',
    abandoned: 'Abandoned, answers kept',
  }[status];
  return (
    <Row
      icon={status === 'active' ? 'play-outline' : 'reader-outline'}
      title={title}
      subtitle={`${formatDayOf(startedAt)} · ${state}`}
      onPress={() => openSession(id)}
    />
  );
}

function Setup(): ReactElement {
  const { track } = useProfile();
  const [group, setGroup] = useState<{ id: string; title: string }>({
    id: 'common',
    title: CATEGORY_LABELS.common.name,
  });
  const [length, setLength] = useState<number>(MOCK_LENGTHS[0]);
  const [timed, setTimed] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const sessions = Object.values(mocks.useAll()).sort(
    (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
  );
  const earlier = sessions.filter(({ status }) => status !== 'active');
  const topUp = length - (findPack(group.id)?.questionIds.length ?? length);

  async function start(): Promise<void> {
    setIsStarting(true);
    const id = await startMock({ group: group.id, title: group.title, length, timed, track });
    setIsStarting(false);
    if (id) openSession(id);
  }

  return (
    <Screen
      header={<TopBar title="Mock Session" />}
      footer={<Button main label="Start session" disabled={isStarting} onPress={() => void start()} />}
    >
      {sessions
        .filter(({ status }) => status === 'active')
        .map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      <Section title="Category or pack">
        <Line role="radiogroup" aria-label="Category or pack" wrap gap="xs">
          {GROUPS.map((choice) => (
            <Chip
              key={choice.id}
              role="radio"
              label={choice.title}
              on={choice.id === group.id}
              onPress={() => setGroup(choice)}
            />
          ))}
        </Line>
      </Section>
      <Section title="Length">
        <Line role="radiogroup" aria-label="Length" wrap gap="xs">
          {MOCK_LENGTHS.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={`${choice} questions`}
              on={choice === length}
              onPress={() => setLength(choice)}
            />
          ))}
        </Line>
        {topUp > 0 && (
          <Text face="small" tone="soft">
            The last {topUp} will be clinical scenarios.
          </Text>
        )}
        <Toggle
          label="Timer"
          detail={`${MOCK_SECONDS / 60} minutes a question. It never cuts you off.`}
          on={timed}
          onChange={setTimed}
        />
      </Section>
      {earlier.length > 0 && (
        <Section title="Earlier sessions">
          {earlier.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export function MockProOnly(): ReactElement {
  return (
    <ProOnly
      title="Mock Session"
      message="Answer 5 or 10 questions in a row, then check each answer against its rubric."
    />
  );
}

export function MockSetup(): ReactElement {
  return useIsPro() ? <Setup /> : <MockProOnly />;
}
