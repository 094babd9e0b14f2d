import { attempts } from '@/queries/attempts';

/** Says that an answer is saved only if the device took its last write. */
export function useSavedNote(attemptId: string): string {
  return attempts.useUnstored().includes(attemptId)
    ? "Your answer couldn't be saved, so copy it before you close the app."
    : 'Your answer is saved on this device.';
}
