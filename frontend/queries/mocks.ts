import { randomUUID } from 'expo-crypto';
import { drawMockQuestions, isLeftTooLong } from '@nursing/shared/mock';
import type { MockSession } from '@nursing/shared/records';
import { KINDS } from '@/storage/kinds';
import { catalog } from './bank';
import { recordQueries } from './records';

export const mocks = recordQueries(KINDS.mock);

type Plan = Parameters<typeof drawMockQuestions>[1] & Pick<MockSession, 'title' | 'timed'>;

/** Resolves to the new session's id, or null if it could not be stored. */
export async function startMock({ title, timed, ...draw }: Plan): Promise<string | null> {
  const id = randomUUID();
  const now = new Date().toISOString();
  const questionIds = drawMockQuestions(catalog.questions, draw, Math.random);
  const attemptIds = questionIds.map(() => randomUUID());
  const session: MockSession = {
    id,
    title,
    timed,
    questionIds,
    attemptIds,
    secondsSpent: questionIds.map(() => 0),
    position: 0,
    startedAt: now,
    lastActiveAt: now,
    endedAt: null,
    status: 'active',
  };
  return (await mocks.save(id, session)) ? id : null;
}

/** Notes activity at a question. Moving past the last one finishes the session. */
export function moveMock(id: string, position?: number): void {
  const session = mocks.all()[id];
  if (session?.status !== 'active') return;
  const now = new Date().toISOString();
  const moved = { ...session, position: position ?? session.position, lastActiveAt: now };
  void mocks.keep(
    id,
    moved.position < session.questionIds.length ? moved : { ...moved, status: 'finished', endedAt: now },
  );
}

export function abandonLeftMocks(): void {
  for (const session of Object.values(mocks.all())) {
    if (isLeftTooLong(session, new Date()))
      void mocks.keep(session.id, { ...session, status: 'abandoned', endedAt: session.lastActiveAt });
  }
}

export function useActiveMock(): MockSession | undefined {
  return Object.values(mocks.useAll()).find(({ status }) => status === 'active');
}
