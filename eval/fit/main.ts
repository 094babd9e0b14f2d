import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { ANCHORS, levelsOf } from '../../backend/src/services/coach/embedded/anchor';
import { JUDGING } from '../../backend/src/services/coach/embedded/checks';
import { familyOf, startEngine } from '../../backend/src/services/coach/embedded/engine';
import { FITTED } from '../../backend/src/services/coach/embedded/heads';
import { readGgufFileInfo } from 'node-llama-cpp';
import { type Example, fittingExamples } from '../examples';
import { modelFile, NEVER } from '../model';
import { fitHeads } from './heads';
import { rowsOf } from './rows';
import { sightingsOf } from './sightings';

const HEADS = new URL('../../backend/src/services/coach/embedded/heads.json', import.meta.url);
const { minutes } = parseArgs({ options: { minutes: { type: 'string', default: 'Infinity' } } }).values;
const until = Date.now() + Number(minutes) * 60_000;

const file = await modelFile();
const sightings = sightingsOf(file);
const examples = fittingExamples();
const isRead = (example: Example): boolean => rowsOf(example).every(({ check }) => sightings.has(check));

// Every question's first answers come first, so that a short run covers the bank.
const unread = examples
  .filter((example) => !isRead(example))
  .sort((one, other) => (one.place >> 1) - (other.place >> 1));
if ((unread.length > 0 && Date.now() < until) || !ANCHORS.every(([check]) => sightings.has(check))) {
  const engine = await startEngine(file, NEVER);
  const page = await engine.open(JUDGING);
  for (const [check] of ANCHORS) await sightings.look(check, page);
  for (const [index, example] of unread.entries()) {
    if (Date.now() >= until) break;
    for (const { check } of rowsOf(example)) await sightings.look(check, page);
    process.stderr.write(`\rRead ${index + 1} of ${unread.length}. `);
  }
  await engine.close();
}

const read = examples.filter(isRead);
const { heads, figures } = await fitHeads(read, sightings);
const levels = await levelsOf(heads, async (check) => sightings.get(check));
writeFileSync(
  HEADS,
  `${JSON.stringify({ ...FITTED, [familyOf(await readGgufFileInfo(file))]: { heads, levels } })}\n`,
);
console.log(`Fitted on ${read.length} of ${examples.length} examples. With each question left out in turn:`);
console.table(figures);
