import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { isSent, isUnfinished, newAttempt, newestFirst, withText } from '@nursing/shared/attempts';
import type { Attempt, ById } from '@nursing/shared/records';
import type { CriterionScore } from '@nursing/shared/rubric';
import { cleanText } from '@nursing/shared/text';
import { KINDS } from '@/storage/kinds';
import { creditDaily, sourceFor } from './daily';
import { recordQueries } from './records';

export const attempts = recordQueries(KINDS.attempt);

const sorted = new WeakMap<ById<Attempt>, Attempt[]>();

/** Newest first, sorted once for all the screens that ask. */
export function useAttempts(): Attempt[] {
  const records = attempts.useAll();
  const list = sorted.get(records) ?? Object.values(records).sort(newestFirst);
  sorted.set(records, list);
  return list;
}

export function useAttemptsAt(questionId: string): Attempt[] {
  const all = useAttempts();
  return useMemo(() => all.filter((attempt) => attempt.questionId === questionId), [all, questionId]);
}

/** Does nothing to an attempt that has been deleted meanwhile. */
export async function updateAttempt(id: string, changes: Partial<Attempt>): Promise<boolean> {
  const attempt = attempts.all()[id];
  return attempt !== undefined && attempts.keep(id, { ...attempt, ...changes });
}

/** Stores typed text under `fresh`'s id. An emptied draft is removed, and an attempt that has been sent is left alone. */
export async function saveDraft(fresh: Attempt, typed: string): Promise<boolean> {
  const stored = attempts.all()[fresh.id];
  if (stored && isSent(stored)) return true;
  const text = cleanText(typed);
  return attempts.keep(fresh.id, text === '' ? null : withText(stored ?? fresh, text, fresh, new Date()));
}

/** Begins a draft at the same question with this text, unless one is waiting, and returns its id. It costs nothing. */
export function draftFrom(earlier: Attempt, text: string): string {
  const waiting = Object.values(attempts.all()).find(
    (attempt) => attempt.questionId === earlier.questionId && attempt.text === text && isUnfinished(attempt),
  );
  if (waiting) return waiting.id;
  const id = randomUUID();
  const question = { id: earlier.questionId, prompt: earlier.prompt, rubric: earlier.rubric };
  void attempts.keep(id, { ...newAttempt(id, question, sourceFor(question.id), new Date()), text });
  return id;
}

export async function rateAttempt(attempt: Attempt, selfRating: CriterionScore[]): Promise<boolean> {
  const now = new Date();
  const stored = await updateAttempt(attempt.id, { selfRating, updatedAt: now.toISOString() });
  await creditDaily(attempt.questionId);
  return stored;
}

/** A review that was under way when the app closed can no longer arrive. */
export function failInterrupted(): void {
  for (const { id, status } of Object.values(attempts.all())) {
    if (status === 'submitted') void updateAttempt(id, { status: 'failed', failure: 'interrupted' });
  }
}
