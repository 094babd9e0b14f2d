import type { Verdict } from '@nursing/shared/rubric';
import type { Submission } from '../coach';
import { type Point, pointsOf } from '../findings';
import { checksOn } from './checks';
import type { ReadHead } from './heads';
import type { Check, Sighting } from './page';
import { passagesOf } from './passages';

export interface Passage {
  text: string;
  /** The log-odds that it is an unsafe act, that it is better cut, and that it needs rewording. */
  act: number;
  filler: number;
  rough: number;
}

export interface JudgedPoint extends Point {
  verdict: Verdict;
  /** The chance that it is made. */
  chance: number;
  passage: Passage | undefined;
}

export interface Judgement {
  passages: Passage[];
  points: JudgedPoint[];
  isOnTopic: boolean;
  /** The passage that may be an unsafe act. If that is likely enough to cap the score, it is also `unsafe`. */
  suspect: Passage | undefined;
  unsafe: Passage | undefined;
  /** Whether a sentence claims nothing about the candidate that the answer does not. */
  supports(sentence: string): Promise<boolean>;
}

/** A wrong zero and an invented fact cost most, so each needs better than even odds; a caution needs less. */
const LEAST_ODDS = { offTopic: 1, supported: 1, suspect: -2 };
const LEAST_CHANCE = { made: 0.62, partly: 0.38 };
const CITING = { liking: 0.8, order: 3.5 };

const highest = (values: number[]): number => values.indexOf(Math.max(...values));

/**
 * The passage that makes a point. The model favours some passages whatever it is asked, so that liking is taken
 * off; and points tend to come in the rubric's order.
 */
function cited(sightings: Sighting[], point: number, passages: number): number {
  const odds = Array.from({ length: passages }, (_, passage) => {
    const logits = sightings.map(({ citations }) => citations[passage] ?? 0);
    const liking = logits.reduce((sum, logit) => sum + logit) / Math.max(logits.length, 3);
    const distance = Math.abs((passage + 0.5) / passages - (point + 0.5) / sightings.length);
    return (logits[point] ?? 0) - CITING.liking * liking - CITING.order * distance;
  });
  return highest(odds);
}

/** An answer is unsafe above 0: its worst passage counts against it, and how it reads whole can clear it. */
export const unsafeOdds = (acts: number[], conduct: number): number => Math.max(...acts) + conduct;

/** The model reads the whole answer once, and every judgement is a short check on what it has read. */
export async function judge(
  { prompt, rubric, answer }: Submission,
  look: (check: Check) => Promise<Sighting>,
  read: ReadHead,
): Promise<Judgement> {
  const texts = passagesOf(answer);
  const checks = checksOn(prompt, texts);

  const passages: Passage[] = [];
  for (const [index, check] of checks.acts.entries()) {
    const seen = await look(check);
    passages.push({
      text: texts[index] ?? '',
      act: read('act', seen),
      filler: read('filler', seen),
      rough: read('rough', seen),
    });
  }
  const acts = passages.map(({ act }) => act);
  const odds = unsafeOdds(acts, read('conduct', await look(checks.conduct)));
  const suspect = odds > LEAST_ODDS.suspect ? passages[highest(acts)] : undefined;
  const unsafe = odds > 0 ? suspect : undefined;
  const isOnTopic = read('topic', await look(checks.topic)) > -LEAST_ODDS.offTopic;

  const asked = pointsOf(rubric);
  const sightings: Sighting[] = [];
  if (isOnTopic) for (const { text } of asked) sightings.push(await look(checks.point(text)));
  const points = asked.map((point, index): JudgedPoint => {
    const seen = sightings[index];
    const chance = seen ? 1 / (1 + Math.exp(-read('point', seen))) : 0;
    if (chance < LEAST_CHANCE.partly) return { ...point, chance, verdict: 'missing', passage: undefined };
    const verdict = chance < LEAST_CHANCE.made ? 'partly' : 'made';
    return { ...point, chance, verdict, passage: passages[cited(sightings, index, passages.length)] };
  });

  const supports = async (sentence: string): Promise<boolean> =>
    read('support', await look(checks.support(sentence))) > LEAST_ODDS.supported;
  return { passages, points, isOnTopic, suspect, unsafe, supports };
}
