import type { ErrorDetails } from '@nursing/shared/review';
import { client, refusalIn } from './client';

export interface CoachHealth extends Pick<ErrorDetails, 'progress'> {
  state: 'ready' | 'preparing' | 'down';
}

/** Rejects if the server cannot be reached. */
export async function fetchCoachHealth(): Promise<CoachHealth> {
  try {
    await client().get('/healthz');
    return { state: 'ready' };
  } catch (error) {
    const refusal = refusalIn(error);
    if (!refusal) throw error;
    return refusal.reason === 'preparing'
      ? { state: 'preparing', progress: refusal.progress }
      : { state: 'down' };
  }
}
