import { ModelSetupError } from '../model-file/setup-error';
import { createQueue, type Queue } from '../models/queue';
import { ReviewError } from '../review-error';
import type { Coach, Submission } from './coach';
import type { Grader } from './judge';
import { loadGrader, type ModelSettings } from './load-grader';
import { reviewAnswer } from './review';

const WAYS_OUT =
  'Reviews will fail until there is a model. Restart once the cause is fixed, set MODEL to a GGUF file or ' +
  'another hub name (user/repo/file.gguf), or set MODEL_URL to a chat-completions server.';

/** Until it has timed a review, the queue assumes a small CPU: about 15 s for a typical answer. */
const FIRST_MS_PER_CHARACTER = 10;

const sizeOf = ({ prompt, rubric, answer }: Submission): number =>
  [prompt, answer, ...rubric.map(({ description }) => description)].join('').length;

/** Returns at once. The model is fetched and loaded in the background, and `health` says how far that has got. */
export function openCoach(settings: ModelSettings, report: (line: string) => void): Coach {
  const closing = new AbortController();
  let cause = 'Loading the model.';
  let running: { grader: Grader; queue: Queue } | undefined;

  const loading = loadGrader(settings, {
    signal: closing.signal,
    report,
    onStatus: (status) => (cause = status),
  }).then(
    (grader) => {
      running = { grader, queue: createQueue(grader.engine.lanes, FIRST_MS_PER_CHARACTER) };
      if (!settings.modelUrl) report('The coach is ready.');
    },
    (error: unknown) => {
      if (closing.signal.aborted) return;
      cause =
        error instanceof ModelSetupError ? error.message : `The model could not be started: ${String(error)}`;
      report(cause);
      report(WAYS_OUT);
    },
  );
  /** A chat server needs no loading, so it must never be seen as not ready yet. */
  const settled = settings.modelUrl ? loading : undefined;

  return {
    async review(submission, { signal, deadline }) {
      await settled;
      if (!running) throw new ReviewError('model_unavailable', 'The coach is not ready. Try again later.');
      const { grader, queue } = running;
      const either = AbortSignal.any([signal, closing.signal]);
      return queue
        .run({ size: sizeOf(submission), deadline, signal: either }, () =>
          reviewAnswer(grader, submission, { signal: either, deadline }),
        )
        .catch((error: unknown) => {
          signal.throwIfAborted();
          // Any other error could quote the answer.
          throw error instanceof ReviewError
            ? error
            : new ReviewError('model_unavailable', 'The model stopped.');
        });
    },
    async health() {
      await settled;
      const fault = running ? await running.grader.engine.fault() : cause;
      return fault === null ? { ready: true } : { ready: false, cause: fault };
    },
    async close() {
      closing.abort();
      await loading;
      const last = running;
      [running, cause] = [undefined, 'The coach is closed.'];
      await last?.queue.drained();
      await last?.grader.engine.close();
    },
  };
}
