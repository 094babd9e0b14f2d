import { randomUUID } from 'expo-crypto';
import { type Href, router } from 'expo-router';
import { isUnfinished } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { ANSWER_FAULTS, isLongEnough } from '@nursing/shared/review';
import { showToast } from '@/queries/toast';

/** `navigate` opens a screen once, however fast it is tapped. */
export function openQuestion(id: string): void {
  router.navigate(`/question/${id}`);
}

/** The attempt's id is in the address from the start, so that a reload finds the same draft. */
export function editorHref(questionId: string, attemptId: string = randomUUID()): Href {
  return `/answer/${questionId}/${attemptId}`;
}

export function openAttempt(attempt: Attempt): void {
  router.navigate(
    isUnfinished(attempt) ? editorHref(attempt.questionId, attempt.id) : `/attempt/${attempt.id}`,
  );
}

export function openSelfCheck({ id, text }: Attempt, params: { from?: 'editor' } = {}): void {
  if (isLongEnough(text)) router.navigate({ pathname: `/self-check/${id}`, params });
  else showToast(ANSWER_FAULTS.too_short, 'info');
}

export type PaywallReason = 'locked' | 'quota';

export function openPaywall(reason: PaywallReason = 'locked'): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
