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
  text: string;
  onChangeText: (text: string) => void;
  readOnly?: boolean;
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
export function Composer({
  text,
  onChangeText,
  readOnly,
  prompt,
  topBar,
  tools,
  guidance,
  notice,
  actions,
}: Props): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const keyboardIsUp = useKeyboardIsUp();
  const { height, fontScale } = useWindowDimensions();
  const isTight = keyboardIsUp || height < SHORT_SCREEN;

  // The field holds its own text, so that a keystroke does not render it. It starts afresh when a story is
  // inserted, and when the text size changes, at which iOS would go back to the text that it started with.
  const [field, setField] = useState({ key: 0, text, fontScale });
  const restart = (from: string): void => setField({ key: field.key + 1, text: from, fontScale });
  if (field.fontScale !== fontScale) restart(text);

  function insert(story: string): void {
    const joined = [text.trimEnd(), story].filter(Boolean).join('\n\n');
    restart(joined);
    onChangeText(joined);
  }

  const body = (
    <>
      {!keyboardIsUp && <PrivacyReminder />}
      <Input
        key={field.key}
        multiline
        readOnly={readOnly}
        label="Your answer"
        placeholder="Type your answer, or tap the microphone on your keyboard and say it."
        defaultValue={field.text}
        onChangeText={onChangeText}
        style={{ flexGrow: 1, flexBasis: keyboardIsUp ? size.touch : 140 }}
      />
      {!keyboardIsUp && (
        <Column gap="xs">
          <Line spread wrap gap="xs">
            {!readOnly && (
              <TextButton icon="star-outline" label="Insert story" onPress={() => setIsPicking(true)} />
            )}
            {tools}
          </Line>
          {guidance}
        </Column>
      )}
    </>
  );

  return (
    <>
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
            <Counts text={text} />
            {actions}
          </>
        }
      >
        {body}
      </Screen>
      {isPicking && <StoryPicker onClose={() => setIsPicking(false)} onPick={insert} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 0, marginHorizontal: space.gutter, marginBottom: space.xs },
});
