import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { newestFirst } from '@nursing/shared/attempts';
import type { StarStory } from '@nursing/shared/records';
import { cleanStory, type StoryFields } from '@nursing/shared/story';
import { storyDraftStore, storyStore } from '@/storage/stores';
import { createTable } from './table';

export const stories = createTable(storyStore);
export const storyDrafts = createTable(storyDraftStore);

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
