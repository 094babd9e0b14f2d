import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { isSent, isUnfinished, newAttempt, newestFirst, withText } from '@nursing/shared/attempts';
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

function beginDraft(earlier: Attempt, start: Pick<Attempt, 'text' | 'rewriteOf'>): string {
  const id = randomUUID();
  const question = { id: earlier.questionId, prompt: earlier.prompt, rubric: earlier.rubric };
  void attempts.keep(id, { ...newAttempt(id, question, sourceFor(question.id), new Date()), ...start });
  return id;
}

const findAttempt = (matches: (attempt: Attempt) => boolean): Attempt | undefined =>
  Object.values(attempts.all()).find(matches);

/** The id of a draft with this attempt's text, which is begun unless one is waiting. */
export function draftForRetry(graded: Attempt): string {
  const { questionId, text } = graded;
  const waiting = findAttempt((other) => other.questionId === questionId && other.text === text && isUnfinished(other));
  return waiting?.id ?? beginDraft(graded, { text, rewriteOf: null });
}

/** The id of the draft of this attempt's rewrite. Until that is sent, it is the same one, with her edits. */
export function draftOfRewrite(graded: Attempt, rewrite: string): string {
  const waiting = findAttempt((other) => other.rewriteOf === graded.id && !isSent(other));
  return waiting?.id ?? beginDraft(graded, { text: rewrite, rewriteOf: graded.id });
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
