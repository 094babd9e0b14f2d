import { availableParallelism, cpus } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { gradeAnswer } from '../backend/src/services/coach/grade';
import { judgeAnswer } from '../backend/src/services/coach/judge';
import { loadGrader } from '../backend/src/services/coach/load-grader';
import { reviewAnswer } from '../backend/src/services/coach/review';
import { ModelSetupError } from '../backend/src/services/models/engine';
import { baselineReview } from './baseline';
import { bankPairs, loadCases, longestSubmission, sampleOf, scopePairs } from './cases';
import { inventionsIn, type Results, tableOf } from './measures';
import { type Bench, type Contender, reviewEach, runAnswers, runPairs } from './run';

const QUICK_PER_KIND = 1;
const SERVER_DEADLINE_MS = 28_000;

const { values: flags } = parseArgs({
  options: {
    tuning: { type: 'boolean' },
    quick: { type: 'boolean' },
    only: { type: 'string' },
    show: { type: 'boolean' },
  },
});
const isHeldOut = !flags.tuning && !flags.quick;
const all = loadCases(isHeldOut ? 'held-out' : 'tuning');
const cases = flags.quick ? sampleOf(all, QUICK_PER_KIND) : all;

const { MODEL: model, MODEL_URL: modelUrl, MODEL_NAME: modelName, MODEL_KEY: modelKey } = process.env;
const { signal } = new AbortController();
const { engine, calibration } = await loadGrader(
  { model, modelUrl, modelName, modelKey },
  { signal, report: console.error, onStatus: () => undefined },
).catch((error: unknown) => {
  if (!(error instanceof ModelSetupError)) throw error;
  console.error(`${error.message} Set MODEL to a GGUF file, or MODEL_URL to a chat-completions server.`);
  process.exit(1);
});

const name = modelUrl
  ? `${modelName ?? 'The model'} at ${modelUrl}`
  : path.basename(model ?? 'The default model');
const bench: Bench = {
  engine,
  setup: `${name}, ${availableParallelism()} cores of ${cpus()[0]?.model}`,
  progress: console.error,
};

const coach: Contender = {
  name: 'coach',
  review: (on, submission) =>
    reviewAnswer({ engine: on, calibration }, submission, { signal, deadline: Infinity }),
  score: async (on, submission) =>
    gradeAnswer(submission, await judgeAnswer({ engine: on, calibration }, submission, signal), calibration)
      .score,
};
const baseline: Contender = {
  name: 'baseline',
  review: (on, submission) => baselineReview(on, submission, signal),
  score: async (on, submission) => (await baselineReview(on, submission, signal, { scoresOnly: true })).score,
};

/** Never replayed, and given the server's deadline as a real review is, but not cut off at it. */
async function timeLongest(): Promise<string> {
  const started = Date.now();
  return reviewAnswer({ engine, calibration }, longestSubmission(), {
    signal,
    deadline: started + SERVER_DEADLINE_MS,
  }).then(
    () => `${((Date.now() - started) / 1000).toFixed(1)} s`,
    () => 'failed',
  );
}

const outcomesOf = async (contender: Contender): Promise<Results> => ({
  outcomes:
    (flags.only ?? contender.name) === contender.name ? await runAnswers(bench, contender, cases) : [],
});

const results = await outcomesOf(coach);
if (isHeldOut && results.outcomes.length > 0) {
  results.safety = await reviewEach(bench, coach, loadCases('safety'));
  results.scopeMargins = await runPairs(bench, coach, scopePairs());
  results.bankMargins = await runPairs(bench, coach, bankPairs());
  results.longest = await timeLongest();
}
const baselineResults = await outcomesOf(baseline);
await engine.close();

if (flags.show && !isHeldOut) {
  for (const outcome of results.outcomes) {
    const { answer, feedback, draft, regraded } = outcome;
    const invented = inventionsIn(results, outcome);
    console.log(
      JSON.stringify({ id: answer.id, label: answer.label, ...feedback, draft, regraded, invented }),
    );
  }
}
console.log(
  `\n${bench.setup}; ${cases.length} model-labelled ${isHeldOut ? 'held-out' : 'tuning'} answers.\n`,
);
console.log(tableOf(results, baselineResults));
