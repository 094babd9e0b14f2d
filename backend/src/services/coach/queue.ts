import pLimit from 'p-limit';
import { ReviewError } from '../review-error';

export interface Job {
  /** The work in it, in any unit that is the same for every job. */
  size: number;
  deadline: number;
  signal: AbortSignal;
}

export interface Queue {
  run<Result>(job: Job, work: () => Promise<Result>): Promise<Result>;
  /** Resolves when no work is running or waiting. */
  drained(): Promise<void>;
}

/** The weight of the latest job in the running pace. */
const PACE_WEIGHT = 0.3;

const busy = (): ReviewError => new ReviewError('busy', 'The coach is busy. Try again in a moment.');

/** Runs `lanes` jobs at a time, and refuses at once a job that would have to wait too long to meet its deadline. */
export function createQueue(lanes: number, firstMsPerUnit: number): Queue {
  const limit = pLimit(lanes);
  const admitted = new Map<{ size: number; startedAt?: number }, Promise<unknown>>();
  let msPerUnit = firstMsPerUnit;

  function nextFreeLane(): number {
    const now = Date.now();
    const freeAt = Array.from({ length: lanes }, () => now);
    for (const { size, startedAt } of admitted.keys()) {
      const first = Math.min(...freeAt);
      freeAt[freeAt.indexOf(first)] = Math.max(now, (startedAt ?? first) + size * msPerUnit);
    }
    return Math.min(...freeAt);
  }

  return {
    async run({ size, deadline, signal }, work) {
      signal.throwIfAborted();
      // A free lane always takes the job, so that a slow spell cannot shut the queue for good.
      const mustWait = [...admitted.keys()].filter((entry) => entry.size > 0).length >= lanes;
      if (mustWait && nextFreeLane() + size * msPerUnit > deadline) throw busy();

      const entry: { size: number; startedAt?: number } = { size };
      const finished = limit(async () => {
        signal.throwIfAborted();
        const startedAt = (entry.startedAt = Date.now());
        const result = await work();
        msPerUnit += PACE_WEIGHT * ((Date.now() - startedAt) / size - msPerUnit);
        return result;
      }).finally(() => admitted.delete(entry));
      admitted.set(entry, finished);

      // The caller hears of an abort at once; the lane stays taken until the model has really stopped.
      return new Promise((resolve, reject) => {
        const leave = (): void => {
          entry.size = 0;
          reject(signal.reason);
        };
        signal.addEventListener('abort', leave, { once: true });
        void finished.then(resolve, reject).finally(() => signal.removeEventListener('abort', leave));
      });
    },
    drained: async () => void (await Promise.allSettled(admitted.values())),
  };
}
