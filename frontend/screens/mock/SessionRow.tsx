import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { MockSession } from '@nursing/shared/records';
import { Row } from '@/components/Row';
import { formatDayOf } from '@/device/clock';

export const openSession = (id: string): void => router.navigate(`/mock/${id}`);

export const placeIn = ({ position, questionIds }: MockSession): string =>
  `question ${position + 1} of ${questionIds.length}`;

export function SessionRow({ session }: { session: MockSession }): ReactElement {
  const { id, title, status, startedAt } = session;
  const day = formatDayOf(startedAt);
  const state = {
    active: `Resume at ${placeIn(session)}`,
    finished: `${day} · Finished`,
    abandoned: `${day} · Abandoned, answers kept`,
  }[status];
  return (
    <Row
      icon={status === 'active' ? 'play-outline' : 'reader-outline'}
      title={title}
      subtitle={state}
      onPress={() => openSession(id)}
    />
  );
}
