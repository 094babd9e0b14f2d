import { isSent } from '@nursing/shared/attempts';
import { monthOf } from '@nursing/shared/calendar';
import { countReview, markSpent, reviewsLeft } from '@nursing/shared/quota';
import type { Attempt } from '@nursing/shared/records';
import { type AnswerFault, checkAnswer } from '@nursing/shared/review';
import { countWords, findBlanks } from '@nursing/shared/text';
import { requestReview, type ReviewResult } from '@/api/reviews';
import { today } from '@/device/clock';
import { isOnline } from '@/device/network';
import { attempts, updateAttempt } from './attempts';
import { creditDaily, holdDailyOpen } from './daily';
import { currentEntitlement, currentReceipt, installId, updateEntitlement } from './entitlement';

/** She is asked before a review is spent on fewer words than this. */
export const BRIEF_WORDS = 30;

/** Why nothing was sent. */
export type Hold = AnswerFault | 'quota' | 'receipt' | 'offline' | 'blanks' | 'brief' | 'duplicate';
export type Outcome = 'graded' | 'failed' | 'quota';
export type Submission = { hold: Hold } | { outcome: Promise<Outcome> };

/** The first rule that a text breaks. */
export function answerFault(text: string): AnswerFault | undefined {
  return checkAnswer(text)?.code;
}

function holdFor(attempt: Attempt): Hold | null {
  const fault = answerFault(attempt.text);
  if (fault) return fault;
  const entitlement = currentEntitlement();
  // A failed attempt may have been counted with its reply lost, so only the server can refuse its retry.
  if (attempt.status !== 'failed' && reviewsLeft(entitlement, monthOf(today())) <= 0) return 'quota';
  return entitlement.isPro && currentReceipt() === null ? 'receipt' : null;
}

/** What she is asked to confirm before a review is spent. A retry has been confirmed already. */
function doubtAbout({ status, text }: Attempt): Hold | null {
  if (status !== 'draft') return null;
  if (findBlanks(text).length > 0) return 'blanks';
  return countWords(text) < BRIEF_WORDS ? 'brief' : null;
}

async function settle(attempt: Attempt, result: ReviewResult, asPro: boolean): Promise<Outcome> {
  if ('reply' in result) {
    const { remaining, month, ...feedback } = result.reply;
    await Promise.all([
      updateAttempt(attempt.id, { ...feedback, status: 'graded' }),
      updateEntitlement((entitlement, deviceMonth) =>
        countReview(entitlement, deviceMonth, { asPro, remaining, month }),
      ),
      creditDaily(attempt.questionId),
    ]);
    return 'graded';
  }
  if (result.failure === 'quota') {
    await Promise.all([
      updateAttempt(attempt.id, { status: 'draft' }),
      updateEntitlement((entitlement, deviceMonth) => markSpent(entitlement, deviceMonth, asPro)),
    ]);
    return 'quota';
  }
  await updateAttempt(attempt.id, { status: 'failed', failure: result.failure });
  return 'failed';
}

async function review(attempt: Attempt): Promise<Outcome> {
  const { id, prompt, rubric, text: answer } = attempt;
  void holdDailyOpen(attempt.questionId);
  const asPro = currentEntitlement().isPro;
  await updateAttempt(id, { status: 'submitted', failure: null, updatedAt: new Date().toISOString() });
  const result = await requestReview(
    { installId: installId(), receipt: asPro ? currentReceipt() : null, prompt, rubric, answer },
    id,
  );
  return settle(attempt, result, asPro);
}

/** The one way to a review: privacy, length, quota and connection are checked in that order, then it is sent. */
export async function submitAttempt(id: string, { confirmed }: { confirmed: boolean }): Promise<Submission> {
  const online = await isOnline();
  // Nothing is awaited from here until the attempt is marked, so a double tap sends once.
  const attempt = attempts.all()[id];
  if (!attempt) return { hold: 'too_short' };
  if (isSent(attempt)) return { hold: 'duplicate' };
  const hold = holdFor(attempt) ?? (online ? null : 'offline') ?? (confirmed ? null : doubtAbout(attempt));
  return hold ? { hold } : { outcome: review(attempt) };
}
