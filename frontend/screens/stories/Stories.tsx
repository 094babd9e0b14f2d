import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { ListScreen, TabTitle } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { NEW_STORY, storyDrafts, useStories } from '@/queries/stories';

const openStory = (id: string): void => router.navigate(`/story/${id}`);

export function Stories(): ReactElement {
  const stories = useStories();
  const drafts = storyDrafts.useAll();
  const write = {
    label: drafts[NEW_STORY] ? 'Finish your new story' : 'New story',
    onPress: () => openStory(NEW_STORY),
  };
  return (
    <ListScreen
      inTab
      data={stories}
      extraData={drafts}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, title, tags } }) => (
        <Row
          icon="star-outline"
          title={title}
          subtitle={drafts[id] ? 'Has unsaved changes' : tags.join(', ') || undefined}
          onPress={() => openStory(id)}
        />
      )}
      ListHeaderComponent={
        <Column gap="md">
          <TabTitle title="STAR Stories" subtitle="Situation, task, action, result" />
          {stories.length > 0 && <Button main icon="add" {...write} />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="star-outline"
          title="No stories yet"
          message="Five or six true stories will answer most behavioral questions. Write one and reuse it."
          action={write}
        />
      }
    />
  );
}
