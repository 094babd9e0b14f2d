import { type ReactElement, useState } from 'react';
import { CATEGORIES } from '@nursing/shared/bank';
import { MOCK_LENGTHS, MOCK_SECONDS, mockPool } from '@nursing/shared/mock';
import type { MockSession } from '@nursing/shared/records';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { CATEGORY_LABELS } from '@/constants/labels';
import { catalog, findPack } from '@/queries/bank';
import { useIsPro } from '@/queries/entitlement';
import { startMock, useMocks } from '@/queries/mocks';
import { useProfile } from '@/queries/profile';
import { ProOnly } from '../common/ProOnly';
import { openSession, placeIn, SessionRow } from './SessionRow';

interface Group {
  id: string;
  title: string;
  /** Its chip's, where that is not the title. */
  label?: string;
}

/** The categories, in which "Specialty" is her own pack, then the other packs. */
function groupsFor(specialty: string | null): Group[] {
  const own = findPack(specialty);
  return [
    ...CATEGORIES.flatMap((id): Group | Group[] => {
      const { name } = CATEGORY_LABELS[id];
      if (id !== 'specialty') return { id, title: name };
      return own ? { id, title: own.title, label: `${name}: ${own.title}` } : [];
    }),
    ...catalog.packs.filter((pack) => pack !== own),
  ];
}

function ResumeOrReplace({
  session,
  onReplace,
  onClose,
}: {
  session: MockSession;
  onReplace: () => void;
  onClose: () => void;
}): ReactElement {
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title="Resume or replace?" onClose={onClose}>
      <Text>
        Your {session.title} session is at {placeIn(session)}. If you replace it, its answers are kept.
      </Text>
      <Button main label="Resume session" onPress={closeAnd(() => openSession(session.id))} />
      <Button label="Replace with a new one" onPress={closeAnd(onReplace)} />
    </Sheet>
  );
}

function Setup(): ReactElement {
  const profile = useProfile();
  const [group, setGroup] = useState<Group>({ id: 'common', title: CATEGORY_LABELS.common.name });
  const [length, setLength] = useState<number>(MOCK_LENGTHS[0]);
  const [timed, setTimed] = useState(false);
  const [step, setStep] = useState<'choosing' | 'asking' | 'starting'>('choosing');
  const sessions = useMocks();
  const active = sessions.filter(({ status }) => status === 'active');
  const earlier = sessions.filter(({ status }) => status !== 'active');
  const own = mockPool(catalog, profile, group.id).length;

  async function start(): Promise<void> {
    setStep('starting');
    const id = await startMock({ group: group.id, title: group.title, length, timed }, profile);
    setStep('choosing');
    if (id) openSession(id);
  }

  return (
    <>
      <Screen
        header={<TopBar title="Mock Session" />}
        footer={
          <Button
            main
            label="Start session"
            disabled={step === 'starting'}
            onPress={() => (active.length > 0 ? setStep('asking') : void start())}
          />
        }
      >
        {active.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        <Section title="Category or pack">
          <Line role="radiogroup" aria-label="Category or pack" wrap gap="xs">
            {groupsFor(profile.specialty).map((choice) => (
              <Chip
                key={choice.id}
                role="radio"
                label={choice.label ?? choice.title}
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
          {own < length && (
            <Text face="small" tone="soft">
              Your track is asked {own} of these. General questions fill the rest.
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
      {step === 'asking' && active[0] && (
        <ResumeOrReplace
          session={active[0]}
          onReplace={() => void start()}
          onClose={() => setStep('choosing')}
        />
      )}
    </>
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
