import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { isSent, newAttempt, newestFirst, withText } from '@nursing/shared/attempts';
import type { Attempt, ById, SelfRated } from '@nursing/shared/records';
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

/**
 * Stores typed text under `fresh`'s id. An attempt that has been sent is left alone. An emptied draft is removed,
 * unless it has a rating or a flag to lose.
 */
export async function saveDraft(fresh: Attempt, typed: string): Promise<boolean> {
  const stored = attempts.all()[fresh.id];
  const text = cleanText(typed);
  if (stored && (isSent(stored) || (text === '' && (stored.selfRating || stored.flagged)))) return true;
  return attempts.keep(fresh.id, text === '' ? null : withText(stored ?? fresh, text, fresh, new Date()));
}

/** The id of the draft of this attempt's rewrite. Until that is sent, it is the same one, with her edits. */
export function draftOfRewrite({ id: rewriteOf, questionId, prompt, rubric }: Attempt, text: string): string {
  const waiting = Object.values(attempts.all()).find(
    (other) => other.rewriteOf === rewriteOf && !isSent(other),
  );
  if (waiting) return waiting.id;
  const fresh = newAttempt(
    randomUUID(),
    { id: questionId, prompt, rubric },
    sourceFor(questionId),
    new Date(),
  );
  void attempts.keep(fresh.id, { ...fresh, text, rewriteOf });
  return fresh.id;
}

/** A sent attempt keeps its place in time, since its score is compared with the one before it. */
export async function rateAttempt(attempt: Attempt, selfRating: SelfRated[]): Promise<boolean> {
  const updatedAt = isSent(attempt) ? attempt.updatedAt : new Date().toISOString();
  const stored = await updateAttempt(attempt.id, { selfRating, updatedAt });
  await creditDaily(attempt.questionId);
  return stored;
}

/** A review that was under way when the app closed can no longer arrive. */
export function failInterrupted(): void {
  for (const { id, status } of Object.values(attempts.all())) {
    if (status === 'submitted') void updateAttempt(id, { status: 'failed', failure: 'interrupted' });
  }
}
