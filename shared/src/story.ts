import { array, object, string, type StringSchema } from 'yup';
import type { StarStory } from './records';
import { charactersOver, cleanText, withCommas } from './text';

export const STORY_LIMITS = { title: 80, part: 1000 } as const;
export const STORY_PARTS = ['situation', 'task', 'action', 'result'] as const;
export const STORY_TAGS = [
  'teamwork',
  'conflict',
  'advocacy',
  'safety',
  'communication',
  'prioritization',
  'leadership',
  'mistake',
  'teaching',
] as const;

export type StoryFields = Omit<StarStory, 'id' | 'updatedAt'>;

const upTo = (limit: number): StringSchema =>
  string().test('length', (value = '', { createError }) => {
    const over = charactersOver(value, limit);
    return (
      over <= 0 || createError({ message: `${over} over the limit of ${withCommas(limit)} characters.` })
    );
  });

const part = upTo(STORY_LIMITS.part);

export const storySchema = object({
  title: upTo(STORY_LIMITS.title).test(
    'filled',
    'Give the story a title.',
    (value = '') => cleanText(value) !== '',
  ),
  situation: part,
  task: part,
  action: part,
  result: part,
  tags: array(string()),
});

export function cleanStory({ title, situation, task, action, result, tags }: StoryFields): StoryFields {
  return {
    title: cleanText(title),
    situation: cleanText(situation),
    task: cleanText(task),
    action: cleanText(action),
    result: cleanText(result),
    tags,
  };
}

/** The story as it is spoken in an answer: its four parts, without their labels, or its title if it has none. */
export function storyText(story: StoryFields): string {
  return (
    STORY_PARTS.map((name) => story[name])
      .filter(Boolean)
      .join('\n\n') || story.title
  );
}
