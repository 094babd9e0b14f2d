import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { QuestionSummary } from '@nursing/shared/bank';
import type { Attempt } from '@nursing/shared/records';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, TopBar } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { useAttempts } from '@/queries/attempts';
import { findSummary } from '@/queries/bank';
import { usePath } from '@/queries/progress';
import { savedQuestions } from '@/queries/saved';
import { AttemptCard } from '../common/AttemptCard';
import { openQuestion } from '../common/navigation';
import { QuestionCard } from '../common/QuestionCard';

const SEGMENTS = [
  { name: 'Saved questions', icon: 'bookmark-outline' },
  { name: 'Flagged answers', icon: 'flag-outline' },
] as const;

export function Saved(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['name']>('Saved questions');
  const showsFlagged = segment === 'Flagged answers';
  const { nextId } = usePath();
  const flagged = useAttempts().filter((attempt) => attempt.flagged);
  const questions = Object.values(savedQuestions.useAll())
    .sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt))
    .flatMap(({ questionId }) => findSummary(questionId) ?? []);

  return (
    <ListScreen<Attempt | QuestionSummary>
      header={<TopBar title="Saved" />}
      data={showsFlagged ? flagged : questions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'status' in item ? <AttemptCard attempt={item} shows="prompt" /> : <QuestionCard question={item} />
      }
      ListHeaderComponent={<Tabs tabs={SEGMENTS} current={segment} onChoose={setSegment} />}
      ListEmptyComponent={
        showsFlagged ? (
          <EmptyState
            icon="flag-outline"
            title="Nothing flagged"
            message="Flag an answer on its feedback to come back to it here."
            action={{ label: 'Practice a question', onPress: () => openQuestion(nextId) }}
          />
        ) : (
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved"
            message="Tap Save on a question that you want to rehearse again."
            action={{ label: 'Find one to practice', onPress: () => router.dismissTo('/library') }}
          />
        )
      }
    />
  );
}
