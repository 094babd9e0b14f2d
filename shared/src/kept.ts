import { cuesAfterChange } from './cues';
import type { Attempt, KeptAnswer } from './records';

/** How many questions at the start of her path she should have an answer ready for. */
export const FIRST_QUESTIONS = 10;

export type Answer = Pick<KeptAnswer, 'questionId' | 'prompt' | 'text'>;

/** A copy of the answer, to stand in place of `earlier`. */
export function keptFrom(
  { questionId, prompt, text }: Answer,
  earlier: KeptAnswer | undefined,
  now: Date,
): KeptAnswer {
  return {
    questionId,
    prompt,
    text,
    cues: earlier ? cuesAfterChange(earlier, text) : null,
    keptAt: now.toISOString(),
    rehearsedAt: null,
  };
}

/** The score that this very text was given, from attempts that are newest first. */
export function scoreOf({ questionId, text }: Answer, attempts: readonly Attempt[]): number | null {
  return (
    attempts.find(
      (attempt) => attempt.questionId === questionId && attempt.status === 'graded' && attempt.text === text,
    )?.score ?? null
  );
}

const lastSaid = ({ rehearsedAt }: KeptAnswer): number => (rehearsedAt ? Date.parse(rehearsedAt) : 0);

export function newestKeptFirst(a: KeptAnswer, b: KeptAnswer): number {
  return Date.parse(b.keptAt) - Date.parse(a.keptAt);
}

/** Those never rehearsed come first, in the order that they were kept. */
export function inRehearsalOrder(answers: readonly KeptAnswer[]): KeptAnswer[] {
  return [...answers].sort((a, b) => lastSaid(a) - lastSaid(b) || newestKeptFirst(b, a));
}

export function asPlainText(answers: readonly Answer[]): string {
  return answers.map(({ prompt, text }) => `Q: ${prompt}\n\n${text}`).join('\n\n\n');
}
