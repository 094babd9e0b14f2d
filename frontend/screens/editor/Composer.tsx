import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { TextButton } from '@/components/Button';
import { Input } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { size, space } from '@/constants/theme';
import { PrivacyReminder } from '../common/Notices';
import { Counts } from './Counts';
import { StoryPicker } from './StoryPicker';
import type { Draft } from './useDraft';

const SHORT_SCREEN = 700;

function useKeyboardIsUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}

interface Props {
  draft: Draft;
  prompt: string;
  topBar: ReactNode;
  /** Beside "Insert story". */
  tools?: ReactNode;
  /** Under the tools. */
  guidance?: ReactNode;
  notice?: ReactNode;
  actions: ReactNode;
}

/** The writing surface of the editor and the mock. With the keyboard up, only the prompt and the text share the room. */
export function Composer({ draft, prompt, topBar, tools, guidance, notice, actions }: Props): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const keyboardIsUp = useKeyboardIsUp();
  const { height } = useWindowDimensions();
  const isTight = keyboardIsUp || height < SHORT_SCREEN;

  return (
    <Screen
      gap="sm"
      header={
        <>
          {topBar}
          <ScrollView
            tabIndex={0}
            style={[styles.prompt, { maxHeight: height * (keyboardIsUp ? 0.11 : 0.22) }]}
          >
            <Text face={isTight ? 'label' : 'row'}>{prompt}</Text>
          </ScrollView>
        </>
      }
      footer={
        <>
          {notice}
          <Counts text={draft.text} />
          {actions}
        </>
      }
    >
      {!keyboardIsUp && <PrivacyReminder />}
      <Input
        multiline
        label="Your answer"
        placeholder="Type your answer, or tap the microphone on your keyboard and say it."
        value={draft.text}
        onChangeText={draft.setText}
        style={{ flexGrow: 1, flexBasis: keyboardIsUp ? size.touch : 140 }}
      />
      {!keyboardIsUp && (
        <Column gap="xs">
          <Line spread wrap gap="xs">
            <TextButton icon="star-outline" label="Insert story" onPress={() => setIsPicking(true)} />
            {tools}
          </Line>
          {guidance}
        </Column>
      )}
      {isPicking && (
        <StoryPicker
          onClose={() => setIsPicking(false)}
          onPick={(story) => draft.setText([draft.text.trimEnd(), story].filter(Boolean).join('\n\n'))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 0, marginHorizontal: space.gutter, marginBottom: space.xs },
});
