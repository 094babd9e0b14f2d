import type { QuestionSummary } from './bank';

export type Unlock = 'daily' | 'pro' | 'sample';

/** What opens a question's premium tabs and its self-check, or null if nothing does. */
export function unlockedBy(
  question: Pick<QuestionSummary, 'isSample'> | undefined,
  { isPro, isDaily }: { isPro: boolean; isDaily: boolean },
): Unlock | null {
  if (isDaily) return 'daily';
  if (isPro) return 'pro';
  return question?.isSample ? 'sample' : null;
}
