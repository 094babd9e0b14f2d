import { isSent } from '@nursing/shared/attempts';
import type { Bank } from '@nursing/shared/bank';
import { monthOf } from '@nursing/shared/calendar';
import { reviewsLeft } from '@nursing/shared/quota';
import type { Attempt } from '@nursing/shared/records';
import { type AnswerFault, checkAnswer } from '@nursing/shared/review';
import { rubricFor } from '@nursing/shared/rubric';
import { countWords, findBlanks } from '@nursing/shared/text';
import type { ReviewResult } from '@/api/reviews';
import { today } from '@/device/clock';
import { isOnline } from '@/device/network';
import { attempts, updateAttempt } from './attempts';
import { loadBank } from './bank';
import { noteCoachPreparing } from './coach';
import { creditDaily, holdDailyOpen } from './daily';
import { deliver } from './delivery';
import { currentEntitlement, currentReceipt, loadSecureRecords } from './entitlement';
import { storedProfile } from './profile';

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

async function settle({ id, questionId }: Attempt, result: ReviewResult): Promise<Outcome> {
  // She may have deleted her data while she waited.
  if (!attempts.all()[id]) return 'failed';
  if ('reply' in result) {
    const { score, criterionScores, worked, improve, rewrite, safetyConcern } = result.reply;
    await Promise.all([
      updateAttempt(id, {
        status: 'graded',
        score,
        criterionScores,
        worked,
        improve,
        rewrite,
        safetyConcern,
      }),
      creditDaily(questionId),
    ]);
    return 'graded';
  }
  const { failure } = result;
  if (failure === 'quota') {
    await updateAttempt(id, { status: 'draft' });
    return 'quota';
  }
  if (failure === 'preparing') noteCoachPreparing();
  await updateAttempt(id, { status: 'failed', failure });
  return 'failed';
}

async function review(attempt: Attempt): Promise<Outcome> {
  void holdDailyOpen(attempt.questionId);
  const updatedAt = new Date().toISOString();
  await attempts.keep(attempt.id, { ...attempt, status: 'submitted', failure: null, updatedAt });
  return settle(attempt, await deliver(attempt, (id) => attempts.all()[id]?.status === 'submitted'));
}

/** A draft is graded for the track that she is on now. Retry repeats the request that the server may have counted. */
function asSent(attempt: Attempt, bank: Bank | undefined): Attempt {
  const question = bank?.questions.find(({ id }) => id === attempt.questionId);
  const track = storedProfile()?.track;
  if (attempt.status === 'failed' || !question || !track) return attempt;
  return { ...attempt, prompt: question.prompt, rubric: rubricFor(question, track) };
}

/** The one way to a review: privacy, length, quota and connection are checked in that order, then it is sent. */
export async function submitAttempt(id: string, { confirmed }: { confirmed: boolean }): Promise<Submission> {
  const [online, bank] = await Promise.all([isOnline(), loadBank(), loadSecureRecords()]);
  // Nothing is awaited from here until the attempt is marked, so a double tap sends once.
  const attempt = attempts.all()[id];
  if (!attempt) return { hold: 'too_short' };
  if (isSent(attempt)) return { hold: 'duplicate' };
  const hold = holdFor(attempt) ?? (online ? null : 'offline') ?? (confirmed ? null : doubtAbout(attempt));
  return hold ? { hold } : { outcome: review(asSent(attempt, bank)) };
}
