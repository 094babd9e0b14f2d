import type { QuestionSummary, Track } from './bank';
import type { MockSession } from './records';

export const MOCK_LENGTHS = [5, 10] as const;
export const MOCK_SECONDS = 120;
const ABANDON_AFTER_MS = 24 * 60 * 60_000;

/**
 * Draws a session from a category or pack, taking the track's own questions first. A short pack is topped up
 * from the clinical scenarios.
 */
export function drawMockQuestions(
  questions: readonly QuestionSummary[],
  { group, length, track }: { group: string; length: number; track: Track },
  random: () => number,
): string[] {
  const draw = (name: string): string[] =>
    questions
      .filter(({ category, packId }) => category === name || packId === name)
      .map(({ id, tracks }) => ({ id, order: random() + (tracks.includes(track) ? 0 : 1) }))
      .sort((a, b) => a.order - b.order)
      .map(({ id }) => id);
  return [...new Set([...draw(group), ...draw('clinical')])].slice(0, length);
}

export function isLeftTooLong({ status, lastActiveAt }: MockSession, now: Date): boolean {
  return status === 'active' && now.getTime() - Date.parse(lastActiveAt) > ABANDON_AFTER_MS;
}
