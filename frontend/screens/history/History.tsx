import { type ReactElement, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, TopBar } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';
import { useAttempts } from '@/queries/attempts';
import { useDrafts } from '@/queries/kept';
import { usePath } from '@/queries/progress';
import { AttemptCard } from '../common/AttemptCard';
import { openQuestion } from '../common/navigation';

const SEGMENTS = [
  { name: 'All attempts', icon: 'time-outline' },
  { name: 'Drafts', icon: 'create-outline' },
] as const;

export function History(): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['name']>('All attempts');
  const attempts = useAttempts();
  const drafts = useDrafts();
  const { nextId } = usePath();
  return (
    <ListScreen
      header={<TopBar title="History" />}
      data={segment === 'Drafts' ? drafts : attempts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AttemptCard attempt={item} shows="prompt" />}
      ListHeaderComponent={<Tabs tabs={SEGMENTS} current={segment} onChoose={setSegment} />}
      ListEmptyComponent={
        <EmptyState
          icon="create-outline"
          title={segment === 'Drafts' ? 'No drafts' : 'No attempts yet'}
          message="Every answer that you begin is saved here as you type."
          action={{ label: 'Practice a question', onPress: () => openQuestion(nextId) }}
        />
      }
    />
  );
}
