import { type ReactElement, useState } from 'react';
import type { KeptAnswer } from '@nursing/shared/records';
import type { SearchField } from '@nursing/shared/search';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Input } from '@/components/Field';
import { Later } from '@/components/Later';
import { ListScreen, TopBar } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { useKeptAnswers } from '@/queries/kept';
import { useSearch } from '@/queries/search';
import { openRehearsal } from '../common/navigation';
import { FirstTenBar, StillToAnswer } from './FirstTen';
import { KeptCard } from './KeptCard';
import { ShareButton } from './ShareButton';

const FIELDS: SearchField<KeptAnswer>[] = [
  { text: ({ prompt }) => prompt, boost: 2 },
  { text: ({ text }) => text },
];

export function MyAnswers(): ReactElement {
  const answers = useKeptAnswers();
  const [query, setQuery] = useState('');
  const matches = useSearch(answers, FIELDS, query);
  const hasAny = answers.length > 0;
  const isSearching = hasAny && query.trim() !== '';

  return (
    <ListScreen
      header={
        <TopBar title="My answers">{hasAny && <ShareButton answers={answers} label="Share all" />}</TopBar>
      }
      footer={
        hasAny &&
        !isSearching && <Button main label="Rehearse all" icon="play" onPress={() => openRehearsal()} />
      }
      data={matches}
      initialNumToRender={3}
      windowSize={3}
      keyExtractor={({ questionId }) => questionId}
      renderItem={({ item }) => <KeptCard kept={item} />}
      ListHeaderComponent={
        hasAny ? (
          <Column gap="md">
            <FirstTenBar />
            <Input
              label="Search my answers"
              placeholder="Search your answers"
              autoCorrect={false}
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
          </Column>
        ) : null
      }
      ListEmptyComponent={
        hasAny ? (
          matches && (
            <EmptyState icon="search-outline" title="No answers match" message="Try another of your words." />
          )
        ) : (
          <EmptyState
            icon="albums-outline"
            title="Your best answers go here"
            message="Answer a question, tap Keep, then rehearse it until you can say it. Start with these ten."
          />
        )
      }
      ListFooterComponent={
        isSearching ? null : (
          <Later>
            <StillToAnswer />
          </Later>
        )
      }
    />
  );
}
