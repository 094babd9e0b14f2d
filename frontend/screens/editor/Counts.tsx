import type { ReactElement } from 'react';
import { LIMITS } from '@nursing/shared/review';
import { charactersOver, findBlanks, speakingSeconds, withCommas } from '@nursing/shared/text';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { minutesAndSeconds, plural } from '@/constants/labels';

const LIMIT = LIMITS.answerCharacters;
const AIM = { from: 60, to: 120 };

export function Counts({ text }: { text: string }): ReactElement {
  const over = charactersOver(text, LIMIT);
  const seconds = speakingSeconds(text);
  const blanks = findBlanks(text).length;
  return (
    <Line spread wrap gap="xs">
      <Text face="caption" tone={seconds < AIM.from ? 'soft' : seconds > AIM.to ? 'gold' : 'green'}>
        {minutesAndSeconds(seconds)} spoken · aim {minutesAndSeconds(AIM.from)}–{minutesAndSeconds(AIM.to)}
      </Text>
      <Text face="caption" tone={over > 0 ? 'red' : 'soft'}>
        {over > 0
          ? `${plural(over, 'character')} over`
          : `${withCommas(LIMIT + over)} / ${withCommas(LIMIT)}`}
      </Text>
      {blanks > 0 && (
        <Text face="caption" tone="gold">
          {plural(blanks, 'blank')} to fill
        </Text>
      )}
    </Line>
  );
}
