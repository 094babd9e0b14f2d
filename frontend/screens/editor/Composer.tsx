import { type ReactElement, type ReactNode, type Ref, useRef, useState } from 'react';
import { ScrollView, type TextInput, useWindowDimensions } from 'react-native';
import { insertPassage } from '@nursing/shared/compose';
import { TextButton } from '@/components/Button';
import { Input } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { overKeyboard, size } from '@/constants/theme';
import { PrivacyReminder } from '../common/Notices';
import { Pinned } from '../common/Pinned';
import { useIsCramped, useKeyboardIsUp } from '../common/useKeyboardIsUp';
import { Counts } from './Counts';
import { StoryPicker } from './StoryPicker';

/** From this many characters, the field takes the room of what is around it. */
const LONG_TEXT = 300;

interface Props {
  fieldRef?: Ref<TextInput>;
  text: string;
  onChangeText: (text: string) => void;
  readOnly?: boolean;
  prompt: string;
  topBar: ReactNode;
  /** Over the field. */
  status?: ReactNode;
  /** Beside "Insert story". */
  tools?: ReactNode;
  /** Under the tools. */
  guidance?: ReactNode;
  /** Stands in for the guidance when that is out of sight. */
  cue?: ReactNode;
  notice?: ReactNode;
  actions: ReactNode;
}

/** The writing surface of the editor and the mock. With the keyboard up, only the prompt, the text and a cue share the room. */
export function Composer({
  fieldRef,
  text,
  onChangeText,
  readOnly,
  prompt,
  topBar,
  status,
  tools,
  guidance,
  cue,
  notice,
  actions,
}: Props): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const keyboardIsUp = useKeyboardIsUp();
  const isCramped = useIsCramped();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < size.shortScreen;
  const isLong = text.length >= LONG_TEXT;
  const fieldShare = (isLong && !notice ? 0.54 : 0.32) * (isShort ? 0.8 : 1);
  const cursor = useRef(Infinity);

  // The field holds its own text, so that a keystroke does not render it. It starts afresh when a story is
  // inserted, and when the text size changes, at which iOS would go back to the text that it started with.
  const [field, setField] = useState({ key: 0, text, fontScale });
  const restart = (from: string): void => setField({ key: field.key + 1, text: from, fontScale });
  if (field.fontScale !== fontScale) restart(text);

  function insert(story: string): void {
    const inserted = insertPassage(text, cursor.current, story);
    cursor.current = inserted.end;
    restart(inserted.text);
    onChangeText(inserted.text);
  }

  const body = (
    <>
      {!keyboardIsUp && status}
      {!keyboardIsUp && !isLong && !notice && <PrivacyReminder />}
      <Input
        key={field.key}
        ref={fieldRef}
        multiline
        readOnly={readOnly}
        label="Your answer"
        placeholder="Type your answer, or tap the microphone on your keyboard and say it."
        defaultValue={field.text}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection.end;
        }}
        onChangeText={onChangeText}
        style={keyboardIsUp ? overKeyboard : { flexGrow: 1, height: height * fieldShare }}
      />
      {!keyboardIsUp && (
        <Column gap="sm">
          <Line spread wrap gap="xs">
            {!readOnly && (
              <TextButton icon="star-outline" label="Insert story" onPress={() => setIsPicking(true)} />
            )}
            {tools}
          </Line>
          {isLong && <PrivacyReminder />}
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
            {!isCramped && (
              <Pinned share={keyboardIsUp || notice ? 0.072 : 0.22}>
                <Text face={keyboardIsUp || isShort || isLong ? 'label' : 'row'}>{prompt}</Text>
              </Pinned>
            )}
          </>
        }
        footer={
          <>
            {!notice && (keyboardIsUp || isShort) && cue}
            {notice && (
              <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: height * 0.27 }}>
                {notice}
              </ScrollView>
            )}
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
