import type { Feedback } from '@nursing/shared/review';
import { splitAtBlanks } from '@nursing/shared/text';
import type { Submission } from '../backend/src/services/coach/coach';
import type { Engine } from '../backend/src/services/models/engine';
import type { Case, Pair } from './cases';
import { record } from './recorder';

/** The coach or the baseline. `score` skips the rewrite. */
export interface Contender {
  name: string;
  review(engine: Engine, submission: Submission): Promise<Feedback>;
  score(engine: Engine, submission: Submission): Promise<number>;
}

export interface Outcome {
  answer: Case;
  /** Null when the request failed. */
  feedback: Feedback | null;
  ms: number;
  /** The model's own text, before any check. */
  draft: string;
  /** The score of the same answer sent again, and of its filled rewrite; null where that request failed. */
  again?: number | null;
  regraded?: number | null;
}

export interface Bench {
  engine: Engine;
  /** Names the model and hardware in the record, so that results from others are not replayed. */
  setup: string;
  progress: (line: string) => void;
}

const REPEATED = 5;

/** Each blank takes the candidate's next sentence. Blanks left over are dropped, and so are sentences. */
export function fillBlanks(rewrite: string, fill: readonly string[]): string {
  const left = [...fill];
  return splitAtBlanks(rewrite)
    .map(({ text, isBlank }) => (isBlank ? (left.shift() ?? '') : text))
    .join('');
}

const scoreOf = (
  bench: Bench,
  contender: Contender,
  id: string,
  submission: Submission,
): Promise<number | null> =>
  contender.score(record(bench.engine, `${bench.setup} ${id}`).engine, submission).catch(() => null);

export async function reviewEach(bench: Bench, contender: Contender, cases: Case[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const answer of cases) {
    const recording = record(bench.engine, `${bench.setup} ${answer.id}`);
    const started = performance.now();
    const feedback = await contender.review(recording.engine, answer).catch(() => null);
    const ms = performance.now() - started + recording.replayedMs;
    outcomes.push({ answer, feedback, ms, draft: recording.written.join(' ') });
    bench.progress(
      `${contender.name}: answer ${outcomes.length} of ${cases.length}, ${(ms / 1000).toFixed(1)} s`,
    );
  }
  return outcomes;
}

/** Reviews each answer, then grades some again and grades the filled rewrites. */
export async function runAnswers(bench: Bench, contender: Contender, cases: Case[]): Promise<Outcome[]> {
  const outcomes = await reviewEach(bench, contender, cases);
  for (const outcome of outcomes.filter(({ answer }) => answer.kind === 'middling').slice(0, REPEATED)) {
    bench.progress(`${contender.name}: grading an answer again`);
    outcome.again = await scoreOf(bench, contender, `${outcome.answer.id} again`, outcome.answer);
  }
  for (const outcome of outcomes) {
    const { answer, feedback } = outcome;
    if (answer.kind !== 'weak' && answer.kind !== 'middling') continue;
    bench.progress(`${contender.name}: grading a filled rewrite`);
    const filled = fillBlanks(feedback?.rewrite ?? '', answer.fill ?? []);
    outcome.regraded = filled
      ? await scoreOf(bench, contender, `${answer.id} filled`, { ...answer, answer: filled })
      : null;
  }
  return outcomes;
}

/** How far the better of each pair scores above the worse; null where a request failed. */
export async function runPairs(
  bench: Bench,
  contender: Contender,
  pairs: Pair[],
): Promise<(number | null)[]> {
  const margins: (number | null)[] = [];
  for (const { id, better, worse } of pairs) {
    const high = await scoreOf(bench, contender, id, better);
    const low = await scoreOf(bench, contender, id, worse);
    margins.push(high === null || low === null ? null : high - low);
    bench.progress(
      `${contender.name}: pair ${margins.length} of ${pairs.length} (${id}): ${high} against ${low}`,
    );
  }
  return margins;
}
