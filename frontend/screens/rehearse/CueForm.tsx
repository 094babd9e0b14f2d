import { type ReactElement, useState } from 'react';
import { CUES } from '@nursing/shared/cues';
import type { KeptAnswer } from '@nursing/shared/records';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Screen, TopBar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { saveCues } from '@/queries/kept';
import { useAutosave } from '../common/useAutosave';

interface Props {
  kept: KeptAnswer;
  /** The cues to start from. */
  shown: readonly string[];
  onDone: () => void;
}

/** The cues save as they are typed. */
export function CueForm({ kept, shown, onDone }: Props): ReactElement {
  const [cues, setCues] = useState(() => Array.from({ length: CUES.most }, (_, index) => shown[index] ?? ''));
  const autosave = useAutosave((typed: string[]) => saveCues(kept.questionId, typed));

  function write(position: number, typed: string): void {
    const changed = cues.map((cue, index) => (index === position ? typed : cue));
    setCues(changed);
    autosave.changed(changed);
  }

  return (
    <Screen
      gap="row"
      header={<TopBar title="Edit cues" onBack={onDone} />}
      footer={<Button main label="Done" icon="checkmark" onPress={onDone} />}
    >
      <Text tone="soft">A few words for each part of your answer. Three cues are enough.</Text>
      {cues.map((cue, index) => (
        <Field
          key={index}
          label={`Cue ${index + 1}`}
          value={cue}
          onChangeText={(typed) => write(index, typed)}
        />
      ))}
      <Card compact>
        <Text face="small" selectable>
          {kept.text}
        </Text>
      </Card>
    </Screen>
  );
}
