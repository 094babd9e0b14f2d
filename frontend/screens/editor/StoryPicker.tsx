import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { storyText } from '@nursing/shared/story';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { NEW_STORY, useStories } from '@/queries/stories';

export function StoryPicker({
  onPick,
  onClose,
}: {
  onPick: (text: string) => void;
  onClose: () => void;
}): ReactElement {
  const stories = useStories();
  return (
    <Sheet title="Insert a STAR story" onClose={onClose}>
      {stories.map((story) => (
        <Row
          key={story.id}
          title={story.title}
          subtitle={story.tags.join(', ') || undefined}
          onPress={() => {
            onClose();
            onPick(storyText(story));
          }}
        />
      ))}
      {stories.length === 0 && (
        <EmptyState
          icon="star-outline"
          title="No stories yet"
          message="Write one once and reuse it in any answer. This draft will be waiting."
          action={{
            label: 'Write a story',
            onPress() {
              onClose();
              router.navigate(`/story/${NEW_STORY}`);
            },
          }}
        />
      )}
    </Sheet>
  );
}
