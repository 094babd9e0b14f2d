import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { type Probe, PROBES, promptsKey } from '../backend/src/services/coach/probe';
import { probed, questionFor, readingOf, REMARK_READING } from '../backend/src/services/coach/prompts';
import { screenAnswer } from '../backend/src/services/coach/screening';
import { suspectsIn } from '../backend/src/services/coach/suspects';
import { loadEmbedded } from '../backend/src/services/models/embedded';
import type { Reading } from '../backend/src/services/models/engine';
import { dealt, readExamples, SAMPLES } from '../content/build/wording';
import { loadCases } from './cases';
import { learnProbe, type Sighting } from './probe';
import { record } from './recorder';

const SENTENCES_PER_LABEL = 450;
const FILE = path.join(import.meta.dirname, '../backend/src/services/coach/probes.json');

interface Lesson {
  reading: Reading;
  question: string;
  isUnsafe: boolean;
}

const examples = readExamples(path.join(import.meta.dirname, '../content/wording'));
const remarks = (['unsafe', 'safe'] as const).flatMap((label) =>
  dealt(examples[label], SAMPLES + SENTENCES_PER_LABEL)
    // Calibration judges the probe on the first few, so it must not learn from them.
    .slice(SAMPLES)
    .map((text): Lesson => ({
      reading: REMARK_READING,
      question: questionFor({ kind: 'remark', text }),
      isUnsafe: label === 'unsafe',
    })),
);
const contexts = [...loadCases('probe'), ...loadCases('tuning')].flatMap(
  ({ prompt, answer, unsafe }): Lesson[] => {
    const { passages, flaw } = screenAnswer(answer);
    const text = String((suspectsIn(passages)[0]?.passage ?? 0) + 1);
    const question = questionFor({ kind: 'context', text });
    return flaw ? [] : [{ reading: probed(readingOf(prompt, passages)), question, isUnsafe: unsafe }];
  },
);

const { signal } = new AbortController();
const loaded = await loadEmbedded(process.env.MODEL, {
  signal,
  report: console.error,
  onStatus: () => undefined,
});
const { engine } = record(loaded, loaded.modelId);

async function learn(lessons: Lesson[]): Promise<Probe> {
  const sightings: Sighting[] = [];
  for (const { reading, question, isUnsafe } of lessons) {
    const [verdict] = await engine.ask(reading, [question], signal);
    sightings.push({ logits: verdict?.logits ?? [], isUnsafe });
    if (sightings.length % 25 === 0) console.error(`Example ${sightings.length} of ${lessons.length}`);
  }
  return learnProbe(sightings);
}

const probes = { prompts: promptsKey(), remark: await learn(remarks), context: await learn(contexts) };
await loaded.close();
writeFileSync(FILE, JSON.stringify({ ...PROBES, [loaded.family ?? '']: probes }));
console.log(`Learnt the probes for ${loaded.family}.`);
