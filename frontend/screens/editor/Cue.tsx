import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Question } from '@nursing/shared/bank';
import { asksFor } from '@nursing/shared/rubric';
import { Icon } from '@/components/Icon';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { color, radius, space } from '@/constants/theme';
import { useProfile } from '@/queries/profile';

/** One of the rubric's points, for when there is no room for them all. A tap shows the next. */
export function Cue({ question }: { question: Question }): ReactElement {
  const asks = asksFor(question, useProfile().track).flatMap((criterion) => criterion.asks);
  const [index, setIndex] = useState(0);
  return (
    <Tap
      repeats
      testID="cue"
      accessibilityHint="Shows the next cue"
      onPress={() => setIndex((index + 1) % asks.length)}
      style={styles.cue}
    >
      <Text face="small" maxFontSizeMultiplier={1.3} style={styles.ask}>
        <Text face="label" tone="lilac" maxFontSizeMultiplier={1.3}>
          {`${index + 1}/${asks.length}  `}
        </Text>
        {asks[index]}
      </Text>
      <Icon name="chevron-forward" tone="lilac" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.row,
    borderRadius: radius.card,
    backgroundColor: color.purpleWash,
  },
  ask: { flex: 1 },
});
