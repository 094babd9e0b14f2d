import { useMemo } from 'react';
import { pathFor, type PathProgress, pathProgress } from '@nursing/shared/path';
import { type Readiness, readinessOf } from '@nursing/shared/readiness';
import { useAttempts } from './attempts';
import { catalog } from './bank';
import { useStreak } from './daily';
import { useProfile } from './profile';

export function useReadiness(): Readiness {
  const attempts = useAttempts();
  const streak = useStreak();
  const profile = useProfile();
  return useMemo(
    () => readinessOf(catalog.questions, profile, attempts, streak),
    [profile, attempts, streak],
  );
}

export function usePath(): PathProgress {
  const attempts = useAttempts();
  const profile = useProfile();
  return useMemo(() => pathProgress(pathFor(catalog, profile), attempts), [attempts, profile]);
}
