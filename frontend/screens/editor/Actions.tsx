import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextButton } from '@/components/Button';
import { Column, Line } from '@/components/Stack';
import { useLooksOffline } from '@/device/network';
import { ButtonPair } from '../common/ButtonPair';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { useIsCramped, useKeyboardIsUp } from '../common/useKeyboardIsUp';

interface Props {
  /** What she most likely wants next. */
  lead: 'start' | 'submit' | 'keep';
  onStart: () => void;
  onSubmit: () => void;
  onKeep: () => void;
}

/** The foot of the editor. On a short screen it gives its room to the text while she types. */
export function Actions({ lead, onStart, onSubmit, onKeep }: Props): ReactElement | null {
  const looksOffline = useLooksOffline();
  const keyboardIsUp = useKeyboardIsUp();
  if (useIsCramped()) return null;
  switch (lead) {
    case 'start':
      return (
        <ButtonPair>
          <Button label="Submit" dimmed onPress={onSubmit} />
          <Button main label="Help me start" onPress={onStart} />
        </ButtonPair>
      );
    case 'submit':
      return (
        <Line gap="row" spread>
          <ReviewsLeft />
          <Column fill style={styles.submit}>
            <Button main label="Submit" dimmed={looksOffline} onPress={onSubmit} />
          </Column>
        </Line>
      );
    case 'keep':
      return (
        <Column gap="xs">
          <Button main label="Keep as my answer" icon="checkmark" onPress={onKeep} />
          {!keyboardIsUp && (
            <Line spread wrap gap="xs">
              <ReviewsLeft />
              <TextButton
                label="Review again (uses 1)"
                tone={looksOffline ? 'faint' : 'lilac'}
                onPress={onSubmit}
              />
            </Line>
          )}
        </Column>
      );
  }
}

const styles = StyleSheet.create({ submit: { minWidth: '50%' } });
