import type { KeptAnswer } from '@nursing/shared/records';
import { cleanText } from '@nursing/shared/text';
import { KINDS } from '@/storage/kinds';
import { recordQueries } from './records';

/** By question id. */
export const keptAnswers = recordQueries(KINDS.kept);

/** Replaces the question's kept answer, if it has one. */
export function keepAnswer({
  questionId,
  prompt,
  text,
}: Pick<KeptAnswer, 'questionId' | 'prompt' | 'text'>): Promise<boolean> {
  return keptAnswers.save(questionId, {
    questionId,
    prompt,
    text: cleanText(text),
    cues: null,
    keptAt: new Date().toISOString(),
    rehearsedAt: null,
  });
}
