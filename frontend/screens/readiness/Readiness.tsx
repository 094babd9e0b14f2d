import type { ReactElement } from 'react';
import type { Category } from '@nursing/shared/bank';
import { nextInCategory } from '@nursing/shared/path';
import { FULL_STREAK, weakestCategories } from '@nursing/shared/readiness';
import { LabeledBar } from '@/components/Bar';
import { EmptyState } from '@/components/EmptyState';
import { ScoreRing } from '@/components/Ring';
import { Row } from '@/components/Row';
import { Screen, TabTitle } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CATEGORY_LABELS, plural } from '@/constants/labels';
import { useAttempts } from '@/queries/attempts';
import { catalog } from '@/queries/bank';
import { useStreak } from '@/queries/daily';
import { useProfile } from '@/queries/profile';
import { usePath, useReadiness } from '@/queries/progress';
import { openQuestion } from '../common/navigation';

const WEAKEST_SHOWN = 2;

function Part({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Line spread wrap>
      <Text tone="soft">{label}</Text>
      <Text face="strong">{value}</Text>
    </Line>
  );
}

export function Readiness(): ReactElement {
  const readiness = useReadiness();
  const streak = useStreak();
  const attempts = useAttempts();
  const profile = useProfile();
  const { nextId } = usePath();
  const { score, covered, mean, categories } = readiness;
  const title = <TabTitle title="Readiness" subtitle="How far your practice has come" />;
  const practice = (category: Category): void =>
    openQuestion(nextInCategory(catalog, profile, attempts, category));

  if (mean === null && streak === 0) {
    return (
      <Screen inTab>
        {title}
        <EmptyState
          icon="stats-chart-outline"
          title="Nothing to measure yet"
          message="Get an answer graded or finish today's question, and your score starts here."
          action={{ label: 'Practice a question', onPress: () => openQuestion(nextId) }}
        />
      </Screen>
    );
  }
  return (
    <Screen inTab>
      {title}
      <ScoreRing label="Readiness" score={score} word="out of 100" tone="purple" />
      <Column gap="sm">
        <Part label="Categories covered" value={`${covered} of ${categories.length}`} />
        <Part label="Average best score" value={mean === null ? 'None yet' : String(Math.round(mean))} />
        <Part label="Streak" value={plural(streak, 'day')} />
        <Text face="caption" tone="soft">
          Coverage and scores count 40% each and come from AI-graded answers. A streak of {FULL_STREAK} days
          earns the last 20%.
        </Text>
      </Column>
      <Section title="Coverage">
        {categories.map(({ category, graded, total }) => (
          <LabeledBar
            key={category}
            label={CATEGORY_LABELS[category].name}
            figure={`${graded} of ${total} graded`}
            value={graded}
            max={total}
            tone="purple"
          />
        ))}
      </Section>
      <Section title="Practice your weakest">
        {weakestCategories(readiness, WEAKEST_SHOWN).map(({ category, mean: average }) => (
          <Row
            key={category}
            icon="barbell-outline"
            title={CATEGORY_LABELS[category].full}
            subtitle={average === null ? 'Nothing graded yet' : `Average best score ${Math.round(average)}`}
            onPress={() => practice(category)}
          />
        ))}
      </Section>
    </Screen>
  );
}
