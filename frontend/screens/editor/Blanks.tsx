import { type ReactElement, useState } from 'react';
import { type Fill, fillBlanks, readBlanks } from '@nursing/shared/blanks';
import { capitalized } from '@nursing/shared/compose';
import { splitSentences } from '@nursing/shared/sentences';
import { cleanText } from '@nursing/shared/text';
import { Button, TextButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { BlankText } from '../common/BlankText';
import { ButtonPair } from '../common/ButtonPair';
import { useIsCramped, useKeyboardIsUp } from '../common/useKeyboardIsUp';
import { Step } from './Step';

interface Props {
  /** Read once. */
  text: string;
  onChangeText: (text: string) => void;
  onDone: () => void;
}

/** Asks for a rewrite's blanks one at a time, each in its sentence. */
export function Blanks({ text, onChangeText, onDone }: Props): ReactElement | null {
  const [rewrite] = useState(text);
  const [blanks] = useState(() => readBlanks(rewrite));
  const [position, setPosition] = useState(0);
  const [fills, setFills] = useState<Fill[]>([]);
  const keyboardIsUp = useKeyboardIsUp();
  const face = useIsCramped() ? 'label' : 'row';
  const blank = blanks[position];
  if (!blank) return null;

  const { sentence, start, end, hint } = blank;
  const before = rewrite.slice(sentence.start, start);
  const after = rewrite.slice(end, sentence.end);
  const previous = splitSentences(fillBlanks(rewrite.slice(0, sentence.start), fills)).at(-1);
  const words = fills[position] ?? '';
  const next = position === blanks.length - 1 ? onDone : () => setPosition(position + 1);

  function put(fill: Fill): void {
    const changed = blanks.map((_, index) => (index === position ? fill : fills[index]));
    setFills(changed);
    onChangeText(fillBlanks(rewrite, changed));
  }

  return (
    <Step
      noun="Blank"
      position={position}
      count={blanks.length}
      onBack={position === 0 ? undefined : () => setPosition(position - 1)}
      exit={<TextButton label="Whole text" onPress={onDone} />}
      field={{
        label: capitalized(hint),
        placeholder: 'Only what is true for you.',
        autoCapitalize: before === '' ? 'sentences' : 'none',
        value: words,
        onChangeText: put,
      }}
      actions={
        <ButtonPair>
          <Button
            label="Leave this out"
            onPress={() => {
              put(null);
              next();
            }}
          />
          <Button main label="Next" disabled={cleanText(words) === ''} onPress={next} />
        </ButtonPair>
      }
    >
      {previous && !keyboardIsUp && (
        <Text face="small" tone="soft" numberOfLines={2}>
          {previous}
        </Text>
      )}
      <Text face={face} testID="blank-sentence">
        {before}
        <BlankText face={face}>[{hint}]</BlankText>
        {after}
      </Text>
    </Step>
  );
}
