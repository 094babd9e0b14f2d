// Prints the sentences that the model writes for the examples numbered on the command line, to be labelled as `written`.
import { JUDGING } from '../../backend/src/services/coach/embedded/checks';
import { startEngine } from '../../backend/src/services/coach/embedded/engine';
import { FITTED, readerOf } from '../../backend/src/services/coach/embedded/heads';
import { judge } from '../../backend/src/services/coach/embedded/judge';
import { planRewrite } from '../../backend/src/services/coach/embedded/rewrite';
import { writeFor } from '../../backend/src/services/coach/embedded/writer';
import { COMPLETING, POLISHING } from '../../backend/src/services/coach/embedded/writing';
import { fittingExamples } from '../examples';
import { modelFile, NEVER } from '../model';
import { sightingsOf } from './sightings';

const file = await modelFile();
const sightings = sightingsOf(file);
const engine = await startEngine(file, NEVER);
const judging = await engine.open(JUDGING);
const pages = { completing: await engine.open(COMPLETING), polishing: await engine.open(POLISHING) };

for (const [index, example] of fittingExamples().entries()) {
  if (!process.argv.includes(String(index))) continue;
  const judgement = await judge(
    example,
    (check) => sightings.look(check, judging),
    readerOf(FITTED[engine.family]?.heads),
  );
  const unchecked = { ...judgement, supports: async () => true };
  const limits = { signal: NEVER, deadline: Infinity };
  const { written, advice } = await writeFor(planRewrite(judgement, example), unchecked, example, {
    ...pages,
    ...limits,
  });
  console.log(
    JSON.stringify({
      index,
      prompt: example.prompt,
      answer: example.answer,
      written: [...written.values()],
      advice,
    }),
  );
}
await engine.close();
