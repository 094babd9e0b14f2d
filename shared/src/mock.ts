import { selfScore } from './attempts';
import { isAskedOf } from './audience';
import { type Catalog, CLOSING_ID, OPENING_ID, WHY_SPECIALTY_ID } from './bank';
import { meanOf } from './readiness';
import type { Attempt, Audience, ById, MockSession } from './records';

export const MOCK_LENGTHS = [5, 10] as const;
export const MOCK_SECONDS = 120;
const ABANDON_AFTER_MS = 24 * 60 * 60_000;

/** The track's questions in a category or pack. The specialty category is her own pack. */
export function mockPool(
  { questions, packs }: Catalog,
  { track, specialty }: Audience,
  group: string,
): string[] {
  const audience = { track, specialty: packs.some(({ id }) => id === group) ? group : specialty };
  return questions
    .filter(
      (question) => [question.category, question.packId].includes(group) && isAskedOf(question, audience),
    )
    .map(({ id }) => id);
}

/** Draws a session, in the order that a panel would ask it. A short pool is filled from the track's general questions. */
export function drawMockQuestions(
  catalog: Catalog,
  audience: Audience,
  { group, length }: { group: string; length: number },
  random: () => number,
): string[] {
  const shuffled = (ids: string[]): string[] =>
    ids
      .map((id) => ({ id, order: random() }))
      .sort((a, b) => a.order - b.order)
      .map(({ id }) => id);
  // A pack has its own "why", so the general one would ask it twice.
  const general = catalog.questions
    .filter(
      (question) => isAskedOf(question, { ...audience, specialty: null }) && question.id !== WHY_SPECIALTY_ID,
    )
    .map(({ id }) => id);
  const drawn = [...new Set([...shuffled(mockPool(catalog, audience, group)), ...shuffled(general)])].slice(
    0,
    length,
  );
  const among = (ids: string[]): string[] => ids.filter((id) => drawn.includes(id));
  return [
    ...new Set([
      ...among([OPENING_ID, ...catalog.packs.map(({ whyId }) => whyId)]),
      ...drawn.filter((id) => id !== CLOSING_ID),
      ...among([CLOSING_ID]),
    ]),
  ];
}

/** The time used on the current question. A clock that was set back takes none away. */
export function secondsUsed({ secondsSpent, position, runningSince }: MockSession, now: Date): number {
  const running = runningSince ? Math.max(0, now.getTime() - Date.parse(runningSince)) : 0;
  return (secondsSpent[position] ?? 0) + running / 1000;
}

export function withTimerRunning(session: MockSession, now: Date): MockSession {
  return { ...session, runningSince: session.runningSince ?? now.toISOString() };
}

export function withTimerStopped(session: MockSession, now: Date): MockSession {
  const secondsSpent = session.questionIds.map((_, position) =>
    position === session.position ? secondsUsed(session, now) : (session.secondsSpent[position] ?? 0),
  );
  return { ...session, secondsSpent, runningSince: undefined };
}

/** Each question keeps its own time. Moving past the last one finishes the session. */
export function movedTo(session: MockSession, position: number, now: Date): MockSession {
  const moved = { ...withTimerStopped(session, now), position };
  return position < session.questionIds.length
    ? moved
    : { ...moved, status: 'finished', endedAt: now.toISOString() };
}

export function isLeftTooLong({ status, lastActiveAt }: MockSession, now: Date): boolean {
  return status === 'active' && now.getTime() - Date.parse(lastActiveAt) > ABANDON_AFTER_MS;
}

export interface MockAnswer {
  questionId: string;
  attemptId: string;
  /** None until she writes something. */
  attempt: Attempt | undefined;
  wasReached: boolean;
}

export function answersOf(
  { questionIds, attemptIds, position }: MockSession,
  attempts: ById<Attempt>,
): MockAnswer[] {
  return questionIds.map((questionId, index) => {
    const attemptId = attemptIds[index] ?? '';
    return { questionId, attemptId, attempt: attempts[attemptId], wasReached: index < position };
  });
}

/** Her own scores and the coach's are averaged apart, each over the answers that have one. */
export function overviewOf(answers: readonly MockAnswer[]): {
  answered: number;
  selfMean: number | null;
  coachMean: number | null;
} {
  const written = answers.flatMap(({ attempt }) => attempt ?? []);
  const average = (scoreOf: (attempt: Attempt) => number | null): number | null => {
    const mean = meanOf(written.flatMap((attempt) => scoreOf(attempt) ?? []));
    return mean && Math.round(mean);
  };
  return { answered: written.length, selfMean: average(selfScore), coachMean: average(({ score }) => score) };
}
