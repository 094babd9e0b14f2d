import { type ModelProgress, obtainModel } from '../model-file/obtain';
import { ModelSetupError } from '../model-file/setup-error';
import { ReviewError } from '../review-error';
import type { Coach, CoachHealth, Reviewer, Submission } from './coach';
import { startEngine } from './embedded/engine';
import { embeddedReviewer } from './embedded/reviewer';
import { feedbackOf } from './findings';
import { hostedReviewer } from './hosted/reviewer';
import { createQueue, type Queue } from './queue';

export type ModelSettings = Partial<Record<'model' | 'modelUrl' | 'modelName' | 'modelKey', string>>;
type NotReady = Exclude<CoachHealth, { ready: true }>;

const WAYS_OUT =
  'Reviews will fail until there is a model. Restart once the cause is fixed, set MODEL to a GGUF file or ' +
  'another hub name (user/repo/file.gguf), or set MODEL_URL to a chat-completions server.';

/** Until it has timed a review, the queue assumes a small CPU: about 15 s for a typical answer. */
const FIRST_MS_PER_CHARACTER = 10;
const BAR_STEP = 5;

const sizeOf = ({ prompt, rubric, answer }: Submission): number =>
  [prompt, answer, ...rubric.map(({ description }) => description)].join('').length;

const preparing = (step: string, progress?: number): NotReady => ({
  ready: false,
  cause: `The coach is getting ready. ${step}.`,
  details: { reason: 'preparing', progress },
});

/** Returns at once. A model is fetched and loaded in the background, and `health` says how far that has got. */
export function openCoach(
  { model, modelUrl, modelName, modelKey }: ModelSettings,
  report: (line: string) => void,
): Coach {
  const closing = new AbortController();
  let notReady = preparing('Looking for the model');
  let running: { reviewer: Reviewer; queue: Queue } | undefined;
  let lastBar = '';

  function run(reviewer: Reviewer): void {
    running = { reviewer, queue: createQueue(reviewer.lanes, FIRST_MS_PER_CHARACTER) };
  }

  function onProgress({ step, percent }: ModelProgress): void {
    notReady = preparing(`${step}: ${percent}%`, percent);
    const bar = '#'.repeat(percent / BAR_STEP).padEnd(100 / BAR_STEP, '.');
    if (bar !== lastBar) report(`[${(lastBar = bar)}] ${notReady.cause}`);
  }

  async function load(): Promise<void> {
    const { signal } = closing;
    try {
      const file = await obtainModel(model, { signal, onProgress });
      report((notReady = preparing('Loading the model')).cause);
      run(await embeddedReviewer(await startEngine(file, signal), signal));
      report('The coach is ready.');
    } catch (error) {
      if (signal.aborted) return;
      const cause =
        error instanceof ModelSetupError ? error.message : `The model could not be started: ${String(error)}`;
      notReady = { ready: false, cause };
      report(cause);
      report(WAYS_OUT);
    }
  }

  const loading = modelUrl ? run(hostedReviewer({ url: modelUrl, name: modelName, key: modelKey })) : load();

  return {
    async review(submission, limits) {
      if (!running) {
        // A failure's cause is for the operator, and can hold a path.
        const message = notReady.details ? notReady.cause : 'The coach is not ready. Try again later.';
        throw new ReviewError('model_unavailable', message, notReady.details);
      }
      const { reviewer, queue } = running;
      try {
        const findings = await queue.run({ size: sizeOf(submission), ...limits }, () =>
          reviewer.review(submission, limits),
        );
        return feedbackOf(submission.rubric, findings);
      } catch (error) {
        limits.signal.throwIfAborted();
        // Any other error could quote the answer.
        throw error instanceof ReviewError
          ? error
          : new ReviewError('model_unavailable', 'The model stopped.');
      }
    },
    async health() {
      if (!running) return notReady;
      const cause = await running.reviewer.fault();
      return cause === null ? { ready: true } : { ready: false, cause };
    },
    async close() {
      closing.abort();
      await loading;
      const last = running;
      [running, notReady] = [undefined, { ready: false, cause: 'The coach is closed.' }];
      await last?.queue.drained();
      await last?.reviewer.close();
    },
  };
}
