import { bestScores } from './attempts';
import type { Catalog, Category, QuestionSummary } from './bank';
import type { Attempt, Audience } from './records';
import { countWords } from './text';

const STEPS_BETWEEN_SPECIALTY = 3;
/** A draft this long counts as practice, so that the path goes on when no reviews are left. */
const WRITTEN_ANSWER_WORDS = 50;

/** The track's ordered questions, with one from the specialty after every third. */
export function pathFor({ questions, paths }: Catalog, { track, specialty }: Audience): string[] {
  const base = paths[track];
  const extras = questions
    .filter(
      ({ id, packId, tracks }) =>
        packId !== null && packId === specialty && tracks.includes(track) && !base.includes(id),
    )
    .map(({ id }) => id);
  const woven = base.flatMap((id, index) =>
    (index + 1) % STEPS_BETWEEN_SPECIALTY === 0 ? [id, ...extras.splice(0, 1)] : [id],
  );
  return [...woven, ...extras];
}

/** Every question in the order that suits this user: their path, then their track's, then the rest. */
export function inOrderFor(catalog: Catalog, profile: Audience): QuestionSummary[] {
  const path = pathFor(catalog, profile);
  const rank = ({ id, tracks }: QuestionSummary): number =>
    path.includes(id) ? path.indexOf(id) : path.length + (tracks.includes(profile.track) ? 0 : 1);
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
  const asked = inOrderFor(catalog, profile).filter(
    (question) => question.category === category && question.tracks.includes(profile.track),
  );
  return pathProgress(
    asked.map(({ id }) => id),
    attempts,
  ).nextId;
}
