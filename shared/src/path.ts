import { bestScores } from './attempts';
import type { Catalog, Category } from './bank';
import type { Attempt, Profile } from './records';
import { countWords } from './text';

const STEPS_BETWEEN_SPECIALTY = 3;
/** A draft this long counts as practice, so that the path goes on when no reviews are left. */
const WRITTEN_ANSWER_WORDS = 50;

/** The track's ordered questions, with one from the specialty after every third. */
export function pathFor(
  { questions, paths }: Catalog,
  { track, specialty }: Pick<Profile, 'track' | 'specialty'>,
): string[] {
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
  profile: Pick<Profile, 'track' | 'specialty'>,
  attempts: readonly Attempt[],
  category: Category,
): string {
  const asked = catalog.questions
    .filter((question) => question.category === category && question.tracks.includes(profile.track))
    .map(({ id }) => id);
  return pathProgress([...pathFor(catalog, profile).filter((id) => asked.includes(id)), ...asked], attempts)
    .nextId;
}
