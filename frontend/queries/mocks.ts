import { randomUUID } from 'expo-crypto';
import {
  drawMockQuestions,
  isLeftTooLong,
  movedTo,
  withTimerRunning,
  withTimerStopped,
} from '@nursing/shared/mock';
import type { Audience, MockSession } from '@nursing/shared/records';
import { KINDS } from '@/storage/kinds';
import { attempts } from './attempts';
import { catalog } from './bank';
import { recordQueries } from './records';

export const mocks = recordQueries(KINDS.mock);

export interface MockPlan extends Pick<MockSession, 'title' | 'timed'> {
  /** A category or a pack's id. */
  group: string;
  length: number;
}

const activeMocks = (): MockSession[] =>
  Object.values(mocks.all()).filter(({ status }) => status === 'active');

const abandoned = (session: MockSession): MockSession => ({
  ...session,
  status: 'abandoned',
  endedAt: session.lastActiveAt,
});

/**
 * Starts a session in place of any active one, which is kept only if it has an answer.
 * Resolves to the new session's id, or to null, with nothing replaced, if it could not be stored.
 */
export async function startMock(
  { title, timed, ...draw }: MockPlan,
  audience: Audience,
): Promise<string | null> {
  const id = randomUUID();
  const now = new Date().toISOString();
  const questionIds = drawMockQuestions(catalog, audience, draw, Math.random);
  const replaced = activeMocks();
  const isStored = await mocks.save(id, {
    id,
    title,
    timed,
    questionIds,
    attemptIds: questionIds.map(() => randomUUID()),
    secondsSpent: [],
    position: 0,
    startedAt: now,
    lastActiveAt: now,
    endedAt: null,
    status: 'active',
  });
  if (!isStored) return null;
  for (const session of replaced) {
    const hasAnswer = session.attemptIds.some((attemptId) => attempts.all()[attemptId]);
    void mocks.keep(session.id, hasAnswer ? abandoned(session) : null);
  }
  return id;
}

/** Notes activity in an active session, along with any change to it. */
export function touchMock(
  id: string,
  change: (session: MockSession, now: Date) => MockSession = (session) => session,
): void {
  const session = mocks.all()[id];
  if (session?.status !== 'active') return;
  const now = new Date();
  void mocks.keep(
    id,
    isLeftTooLong(session, now)
      ? abandoned(session)
      : { ...change(session, now), lastActiveAt: now.toISOString() },
  );
}

export function moveMock(id: string, position: number): void {
  touchMock(id, (session, now) => movedTo(session, position, now));
}

/** Runs the current question's timer, and returns the way to stop it. */
export function runMockTimer(id: string): () => void {
  touchMock(id, withTimerRunning);
  return () => touchMock(id, withTimerStopped);
}

export function abandonLeftMocks(): void {
  for (const session of activeMocks()) {
    if (isLeftTooLong(session, new Date())) void mocks.keep(session.id, abandoned(session));
  }
}

/** Newest first. */
export function useMocks(): MockSession[] {
  return Object.values(mocks.useAll()).sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

export function useActiveMock(): MockSession | undefined {
  return useMocks().find(({ status }) => status === 'active');
}
