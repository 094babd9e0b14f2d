import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { isUnfinished } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { ANSWER_FAULTS, isLongEnough } from '@nursing/shared/review';
import { showToast } from '@/queries/toast';

/** `navigate` opens a screen once, however fast it is tapped. */
export function openQuestion(id: string): void {
  router.navigate(`/question/${id}`);
}

/** The attempt's id is in the address from the start, so that a reload finds the same draft. */
export function editorHref(questionId: string, attemptId: string = randomUUID()): string {
  return `/answer/${questionId}/${attemptId}`;
}

/** A flagged draft opens where its flag is. */
export function openAttempt(attempt: Attempt): void {
  const { id, questionId, flagged } = attempt;
  router.navigate(isUnfinished(attempt) && !flagged ? editorHref(questionId, id) : `/attempt/${id}`);
}

export function openMyAnswers(): void {
  router.navigate('/answers');
}

export const KEPT = 'kept';

/** Opens the editor on a copy of an attempt, by its id, or of her `KEPT` answer. */
export function editCopy(questionId: string, of: string): void {
  router.navigate(`${editorHref(questionId)}?copyOf=${of}`);
}

/** Without a question, it rehearses every kept answer. */
export function openRehearsal(questionId?: string): void {
  router.navigate(questionId ? `/rehearse?question=${questionId}` : '/rehearse');
}

export function openSelfCheck({ id, text }: Attempt, params: { from?: 'editor' } = {}): void {
  if (isLongEnough(text)) router.navigate({ pathname: `/self-check/${id}`, params });
  else showToast(ANSWER_FAULTS.too_short, 'info');
}

export type PaywallReason = 'locked' | 'quota';

/** `next` is the screen that a purchase leads to, in place of going back. */
export function openPaywall(reason: PaywallReason = 'locked', next?: string): void {
  router.navigate({ pathname: '/paywall', params: { reason, ...(next && { next }) } });
}
