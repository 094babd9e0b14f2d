import { bestScores } from './attempts';
import { categoryFor, isAskedOf } from './audience';
import { type Catalog, type Category, CLOSING_ID, type QuestionSummary, WHY_SPECIALTY_ID } from './bank';
import type { Attempt, Audience } from './records';
import { countWords } from './text';

const STEPS_BEFORE_SPECIALTY = 8;
const STEPS_BETWEEN_SPECIALTY = 4;
/** A draft this long counts as practice, so that the path goes on when no reviews are left. */
const WRITTEN_ANSWER_WORDS = 50;

/** The track's ordered questions. Her pack's own "why" takes the general one's place, and the rest are woven in. */
export function pathFor({ questions, packs, paths }: Catalog, audience: Audience): string[] {
  const base = paths[audience.track];
  const extras = questions
    .filter(
      (question) => question.packId !== null && isAskedOf(question, audience) && !base.includes(question.id),
    )
    .map(({ id }) => id);
  const whyId = packs.find((pack) => extras.includes(pack.whyId))?.whyId ?? WHY_SPECIALTY_ID;
  const waiting = [...extras, WHY_SPECIALTY_ID].filter((id) => id !== whyId);
  return base.flatMap((id, step) => {
    if (id === WHY_SPECIALTY_ID) return [whyId];
    if (id === CLOSING_ID) return [...waiting.splice(0), id];
    const isDue = step >= STEPS_BEFORE_SPECIALTY && step % STEPS_BETWEEN_SPECIALTY === 0;
    return isDue ? [...waiting.splice(0, 1), id] : [id];
  });
}

/** Every question in the order that suits her: her path, then the others that she is asked, then the rest. */
export function inOrderFor(catalog: Catalog, profile: Audience): QuestionSummary[] {
  const path = pathFor(catalog, profile);
  const steps = new Map(path.map((id, step) => [id, step]));
  const rank = (question: QuestionSummary): number =>
    steps.get(question.id) ??
    path.length + (isAskedOf(question, profile) ? 0 : question.tracks.includes(profile.track) ? 1 : 2);
  return [...catalog.questions].sort((a, b) => rank(a) - rank(b));
}

function practicedIds(attempts: readonly Attempt[]): Set<string> {
  const ids = new Set<string>();
  for (const { questionId, status, selfRating, text } of attempts) {
    if (ids.has(questionId)) continue;
    if (status === 'graded' || selfRating !== null || countWords(text) >= WRITTEN_ANSWER_WORDS)
      ids.add(questionId);
  }
  return ids;
}

export interface PathProgress {
  done: number;
  total: number;
  /** The first question not yet practiced; once all are, the one with the lowest best score. */
  nextId: string;
}

export function pathProgress(path: readonly string[], attempts: readonly Attempt[]): PathProgress {
  const practiced = practicedIds(attempts);
  const left = path.filter((id) => !practiced.has(id));
  const best = bestScores(attempts);
  const nextId =
    left[0] ?? path.reduce((lowest, id) => ((best.get(id) ?? 0) < (best.get(lowest) ?? 0) ? id : lowest));
  return { done: path.length - left.length, total: path.length, nextId };
}

/** The question to practice in one category: those on the user's path come before the track's others. */
export function nextInCategory(
  catalog: Catalog,
  profile: Audience,
  attempts: readonly Attempt[],
  category: Category,
): string {
  const asked = categoryFor(inOrderFor(catalog, profile), profile, category);
  return pathProgress(
    asked.map(({ id }) => id),
    attempts,
  ).nextId;
}
