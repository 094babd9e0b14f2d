import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { Attempt } from '@nursing/shared/records';
import { ticksOf } from '@nursing/shared/ticks';
import { Button } from '@/components/Button';
import { goBack, Screen, TopBar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { attempts, rateAttempt } from '@/queries/attempts';
import { useCanSelfRate } from '@/queries/daily';
import { KeepButton } from '../common/KeepButton';
import { Missing } from '../common/Missing';
import { Pinned } from '../common/Pinned';
import { TickList, TickScore } from '../common/PointTicks';
import { ProOnly } from '../common/ProOnly';

function Form({ attempt, fromEditor }: { attempt: Attempt; fromEditor: boolean }): ReactElement {
  const [ticks, setTicks] = useState(() => ticksOf(attempt));
  const canSelfRate = useCanSelfRate(attempt);
  if (!canSelfRate)
    return (
      <ProOnly
        title="Self-check"
        message="Self-rating is free on today's question and the samples. Pro opens it on every question."
      />
    );

  async function save(): Promise<void> {
    if (!(await rateAttempt(attempt, ticks))) return;
    goBack();
    if (fromEditor) router.replace(`/attempt/${attempt.id}`);
  }

  return (
    <Screen
      gap="row"
      header={
        <>
          <TopBar title="Self-check">
            <KeepButton answer={attempt} />
          </TopBar>
          <Pinned boxed share={0.22}>
            <Text face="small">{attempt.text}</Text>
          </Pinned>
        </>
      }
      footer={
        <>
          <TickScore rubric={attempt.rubric} ticks={ticks} />
          <Button main label="Save rating" icon="checkmark" onPress={() => void save()} />
        </>
      }
    >
      <Text face="small" tone="soft">
        Tick each point that you made. This uses no review.
      </Text>
      <TickList rubric={attempt.rubric} ticks={ticks} onChange={setTicks} />
    </Screen>
  );
}

export function SelfCheck(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const attempt = attempts.useOne(id);
  return attempt ? <Form attempt={attempt} fromEditor={from === 'editor'} /> : <Missing what="answer" />;
}
