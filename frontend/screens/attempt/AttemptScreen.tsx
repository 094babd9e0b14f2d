import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { attempts } from '@/queries/attempts';
import { Missing } from '../common/Missing';
import { Feedback } from './Feedback';
import { Ungraded } from './Ungraded';
import { Waiting } from './Waiting';

/** One address for an attempt in every state, so that waiting turns into feedback the moment that the reply is in. */
export function AttemptScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const attempt = attempts.useOne(id);
  if (!attempt) return <Missing what="answer" />;
  if (attempt.status === 'submitted') return <Waiting sentAt={attempt.updatedAt} />;
  if (attempt.score !== null) return <Feedback attempt={attempt} score={attempt.score} />;
  return <Ungraded attempt={attempt} />;
}
