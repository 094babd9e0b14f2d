import { diffWords } from 'diff';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { findBlanks, splitAtBlanks } from '@nursing/shared/text';
import { Card } from '@/components/Card';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { color } from '@/constants/theme';
import { BlankText } from '../common/BlankText';

const VIEWS = [
  { name: 'Rewrite', icon: 'sparkles-outline' },
  { name: 'Changes', icon: 'git-compare-outline' },
  { name: 'Yours', icon: 'person-outline' },
] as const;

function WithBlanks({ text }: { text: string }): ReactElement {
  return (
    <Text selectable testID="rewrite">
      {splitAtBlanks(text).map((span, index) =>
        span.isBlank ? <BlankText key={index}>{span.text}</BlankText> : span.text,
      )}
    </Text>
  );
}

function Changes({ from, to }: { from: string; to: string }): ReactElement {
  return (
    <Text testID="changes">
      {diffWords(from, to, { ignoreCase: true }).map(({ added, removed, value }, index) =>
        added || removed ? (
          <Text key={index} tone={added ? 'ink' : 'soft'} style={added ? styles.added : styles.removed}>
            {value}
          </Text>
        ) : (
          value
        ),
      )}
    </Text>
  );
}

export function Rewrite({ answer, rewrite }: { answer: string; rewrite: string }): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['name']>('Rewrite');
  const aboutBlanks =
    findBlanks(rewrite).length > 0 ? 'Save it to fill each blank with what is true for you. ' : '';
  const notes = {
    Rewrite: `${aboutBlanks}Check every line before you say it to a panel.`,
    Changes: 'Underlined words were added. Struck-out words were removed.',
    Yours: 'Your answer as it was graded.',
  };
  return (
    <>
      <Tabs tabs={VIEWS} current={view} onChoose={setView} />
      <Text face="small" tone="soft">
        {notes[view]}
      </Text>
      <Card>
        {view === 'Rewrite' && <WithBlanks text={rewrite} />}
        {view === 'Changes' && <Changes from={answer} to={rewrite} />}
        {view === 'Yours' && <Text selectable>{answer}</Text>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  added: { backgroundColor: color.greenWash, textDecorationLine: 'underline' },
  removed: { backgroundColor: color.redWash, textDecorationLine: 'line-through' },
});
