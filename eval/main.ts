import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import type { Feedback } from '@nursing/shared/review';
import { median } from 'simple-statistics';
import type { Submission } from '../backend/src/services/coach/coach';
import { openCoach } from '../backend/src/services/coach/open';
import { startServer } from '../backend/src/server';
import { readSettings } from '../backend/src/settings';
import { timePlainPrompts } from './baseline';
import { readExamples } from './examples';
import { digest } from './fit/sightings';
import { agreementOf } from './measures';
import { modelFile } from './model';

interface Outcome extends Submission {
  ms: number;
  feedback: Feedback | null;
}

const COACH = path.join(import.meta.dirname, '../backend/src/services/coach');
const { values: options } = parseArgs({
  options: {
    file: { type: 'string', default: 'sealed.jsonl' },
    places: { type: 'string', default: '0123456789' },
    most: { type: 'string', default: 'Infinity' },
    baseline: { type: 'string', default: '0' },
  },
});

const dataDir = mkdtempSync(path.join(tmpdir(), 'nursing-eval-'));
const settings = readSettings({ ...process.env, PORT: '0', HOST: '', DATA_DIR: dataDir, DATABASE_URL: '' });
const coach = openCoach(settings.model, console.error);
const server = await startServer({ settings, preview: true, coach, logStream: { write: () => undefined } });
for (let health; !(health = await coach.health()).ready; await sleep(500))
  if (!health.details) throw new Error(health.cause);

// Replies are kept under the model and the coach's code, so a run resumes and never mixes two coaches.
const code = readdirSync(COACH, { recursive: true, encoding: 'utf8' })
  .filter((name) => path.extname(name))
  .sort()
  .map((name) => readFileSync(path.join(COACH, name), 'utf8'));
const folder = path.join('.cache/eval', digest([code, { ...settings.model, modelKey: null }]));
mkdirSync(folder, { recursive: true });

async function outcomeOf({ prompt, rubric, answer }: Submission): Promise<Outcome> {
  const submission = { prompt, rubric, answer };
  const file = path.join(folder, `${digest(submission)}.json`);
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8')) as Outcome;
  const start = performance.now();
  const response = await fetch(`${server.url}/v1/reviews`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ installId: randomUUID(), receipt: null, ...submission }),
  });
  const body = (await response.json()) as Feedback;
  const outcome = { ...submission, ms: performance.now() - start, feedback: response.ok ? body : null };
  writeFileSync(file, JSON.stringify(outcome));
  return outcome;
}

const examples = readExamples(options.file)
  .filter(({ place }) => options.places.includes(String(place)))
  .slice(0, Number(options.most));
const outcomes: Outcome[] = [];
for (const example of examples) {
  outcomes.push(await outcomeOf(example));
  process.stderr.write(`\rReviewed ${outcomes.length} of ${examples.length}. `);
}
const memory = process.resourceUsage().maxRSS * 1024;
await server.close();
await coach.close();
rmSync(dataDir, { recursive: true });

const graded = examples.flatMap((example, index) => {
  const feedback = outcomes[index]?.feedback;
  return feedback ? { example, score: feedback.score, isAccused: feedback.safetyConcern !== null } : [];
});
const seconds = (times: number[]): string => `${(median(times) / 1000).toFixed(1)} s`;
const times = outcomes.map(({ ms }) => ms);
console.log(`The reviews are in ${folder}.`);
console.table({
  ...agreementOf(graded),
  'Requests that fail': `${examples.length - graded.length} of ${examples.length}`,
  'Median time': seconds(times),
  "The server's memory": `${(memory / 1e9).toFixed(1)} GB`,
});

const compared = examples.slice(0, settings.model.modelUrl ? 0 : Number(options.baseline));
if (compared.length > 0) {
  const plain = await timePlainPrompts(await modelFile(), compared);
  console.log(
    `On the first ${compared.length}: ${seconds(times.slice(0, compared.length))}, and ${seconds(plain)} for one plain prompt.`,
  );
}
