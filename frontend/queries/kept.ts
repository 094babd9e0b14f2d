import { useMemo } from 'react';
import { isUnfinished } from '@nursing/shared/attempts';
import { type Answer, keptFrom, newestKeptFirst } from '@nursing/shared/kept';
import type { Attempt, KeptAnswer } from '@nursing/shared/records';
import { ANSWER_FAULTS, isLongEnough } from '@nursing/shared/review';
import { cleanText, findBlanks } from '@nursing/shared/text';
import { plural } from '@/constants/labels';
import { KINDS } from '@/storage/kinds';
import { useAttempts } from './attempts';
import { recordQueries } from './records';
import { showToast, type Toast } from './toast';

/** By question id. */
export const keptAnswers = recordQueries(KINDS.kept);

/** The most recently kept first. */
export function useKeptAnswers(): KeptAnswer[] {
  const records = keptAnswers.useAll();
  return useMemo(() => Object.values(records).sort(newestKeptFirst), [records]);
}

export function useIsKept({ questionId, text }: Answer): boolean {
  return keptAnswers.useOne(questionId)?.text === cleanText(text);
}

/** The attempts that she has yet to finish, newest first. One whose text she has kept is finished. */
export function useDrafts(): Attempt[] {
  const kept = keptAnswers.useAll();
  return useAttempts().filter(
    (attempt) =>
      (isUnfinished(attempt) || attempt.status === 'failed') &&
      kept[attempt.questionId]?.text !== attempt.text,
  );
}

const undoTo = (earlier: KeptAnswer): Toast['action'] => ({
  label: 'Undo',
  onPress: () => void keptAnswers.keep(earlier.questionId, earlier),
});

/** Makes this text her answer to its question, says what happened, and resolves to whether it is kept. */
export async function keepAnswer(answer: Answer): Promise<boolean> {
  const text = cleanText(answer.text);
  const blanks = findBlanks(text).length;
  if (blanks > 0 || !isLongEnough(text)) {
    showToast(
      blanks > 0
        ? `Fill or remove the ${plural(blanks, 'blank')} in [brackets] first.`
        : ANSWER_FAULTS.too_short,
      'info',
    );
    return false;
  }
  const earlier = keptAnswers.all()[answer.questionId];
  if (earlier?.text === text) return true;
  if (!(await keptAnswers.save(answer.questionId, keptFrom({ ...answer, text }, earlier, new Date()))))
    return false;
  if (earlier) showToast('Kept in place of your earlier answer.', 'success', undoTo(earlier));
  else showToast('Kept in My answers.');
  return true;
}

export async function removeKept(kept: KeptAnswer): Promise<void> {
  if (await keptAnswers.save(kept.questionId, null))
    showToast('Removed from My answers.', 'success', undoTo(kept));
}

async function updateKept(questionId: string, changes: Partial<KeptAnswer>): Promise<boolean> {
  const kept = keptAnswers.all()[questionId];
  return kept !== undefined && keptAnswers.keep(questionId, { ...kept, ...changes });
}

export function markRehearsed(questionId: string): Promise<boolean> {
  return updateKept(questionId, { rehearsedAt: new Date().toISOString() });
}

/** With every cue erased, they come from her sentences again. */
export function saveCues(questionId: string, typed: readonly string[]): Promise<boolean> {
  const cues = typed.map(cleanText).filter(Boolean);
  return updateKept(questionId, { cues: cues.length > 0 ? cues : null });
}
