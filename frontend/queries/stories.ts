import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { newestFirst } from '@nursing/shared/attempts';
import type { StarStory } from '@nursing/shared/records';
import { cleanStory, type StoryFields } from '@nursing/shared/story';
import { KINDS } from '@/storage/kinds';
import { recordQueries } from './records';

export const stories = recordQueries(KINDS.story);
export const storyDrafts = recordQueries(KINDS.storyDraft);

/** The id of the story that is being written for the first time. */
export const NEW_STORY = 'new';

const stamped = (id: string, fields: StoryFields): StarStory => ({
  ...cleanStory(fields),
  id,
  updatedAt: new Date().toISOString(),
});

export function useStories(): StarStory[] {
  const records = stories.useAll();
  return useMemo(() => Object.values(records).sort(newestFirst), [records]);
}

/** Null drops the draft. */
export function keepStoryDraft(id: string, fields: StoryFields | null): Promise<boolean> {
  return storyDrafts.keep(id, fields && stamped(id, fields));
}

/** Null deletes the story. Its draft goes only once that has held. */
export async function saveStory(id: string, fields: StoryFields | null): Promise<boolean> {
  const storyId = id === NEW_STORY ? randomUUID() : id;
  return (await stories.save(storyId, fields && stamped(storyId, fields))) && keepStoryDraft(id, null);
}
