import { type ReactElement, useState } from 'react';
import { cuesFrom } from '@nursing/shared/cues';
import type { KeptAnswer } from '@nursing/shared/records';
import { speakingSeconds } from '@nursing/shared/text';
import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen, TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { minutesAndSeconds } from '@/constants/labels';
import { ButtonPair } from '../common/ButtonPair';
import { useSecondsSince } from '../common/useSecondsSince';
import { CueForm } from './CueForm';
import { CueList } from './CueList';

function Clock({ start }: { start: number }): ReactElement {
  return (
    <Text role="timer" face="section" tone="lilac" centered>
      {minutesAndSeconds(useSecondsSince(start))}
    </Text>
  );
}

interface Props {
  kept: KeptAnswer;
  title: string;
  isTimed: boolean;
  onTimed: (isTimed: boolean) => void;
  onGotIt: () => void;
}

/** She says one answer aloud from its cues, then compares it with what she kept. */
export function Turn({ kept, title, isTimed, onTimed, onGotIt }: Props): ReactElement {
  const [start, setStart] = useState(() => Date.now());
  const [secondsTaken, setSecondsTaken] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const cues = kept.cues ?? cuesFrom(kept.text);
  const length = minutesAndSeconds(speakingSeconds(kept.text));
  const prompt = <Heading face="row">{kept.prompt}</Heading>;

  function begin(): void {
    setStart(Date.now());
    setSecondsTaken(null);
    setIsEditing(false);
  }

  if (isEditing) return <CueForm kept={kept} shown={cues} onDone={begin} />;
  if (secondsTaken !== null)
    return (
      <Screen
        key="answer"
        gap="row"
        header={<TopBar title={title} />}
        footer={
          <>
            {isTimed && (
              <Text face="small" tone="soft" centered>
                You took {minutesAndSeconds(secondsTaken)}. An easy pace is {length}.
              </Text>
            )}
            <ButtonPair>
              <Button label="Again" icon="refresh" onPress={begin} />
              <Button main label="Got it" icon="checkmark" onPress={onGotIt} />
            </ButtonPair>
          </>
        }
      >
        {prompt}
        <Card>
          <Text selectable>{kept.text}</Text>
        </Card>
      </Screen>
    );
  return (
    <Screen
      gap="row"
      header={
        <TopBar title={title}>
          <TextButton
            label={isTimed ? 'Hide timer' : 'Time me'}
            icon="timer-outline"
            onPress={() => {
              onTimed(!isTimed);
              begin();
            }}
          />
        </TopBar>
      }
      footer={
        <>
          {isTimed && <Clock start={start} />}
          <Button
            main
            label="Show my answer"
            icon="eye-outline"
            onPress={() => setSecondsTaken(Math.floor((Date.now() - start) / 1000))}
          />
        </>
      }
    >
      {prompt}
      <Column gap="xs">
        <Line spread wrap>
          <Text face="small" tone="soft">
            Say it aloud, in about {length}
          </Text>
          <TextButton label="Edit cues" icon="create-outline" onPress={() => setIsEditing(true)} />
        </Line>
        <CueList cues={cues} />
      </Column>
    </Screen>
  );
}
