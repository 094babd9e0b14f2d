import type { Category, QuestionSummary } from './bank';
import type { Audience } from './records';

/** Whether her own panel would ask it: it is of her track, and of no other specialty or setting. */
export function isAskedOf(
  { tracks, packId, setting }: QuestionSummary,
  { track, specialty }: Audience,
): boolean {
  return tracks.includes(track) && setting === undefined && (packId === null || packId === specialty);
}

/** Her questions in one category. Until she chooses a specialty, every pack could be hers. */
export function categoryFor(
  questions: readonly QuestionSummary[],
  { track, specialty }: Audience,
  category: Category,
): QuestionSummary[] {
  return questions.filter(
    (question) =>
      question.category === category &&
      isAskedOf(question, { track, specialty: specialty ?? question.packId }),
  );
}
