import { jsonrepair } from 'jsonrepair';
import type { Feedback } from '@nursing/shared/review';
import { overallScore } from '@nursing/shared/rubric';
import type { Submission } from '../backend/src/services/coach/coach';
import type { Engine } from '../backend/src/services/models/engine';

const MAX_TOKENS = 500;
const OPENING = '{"scores": [';

const task = (criteria: number): string =>
  `Grade the answer against the rubric. Reply with JSON only, with these fields in order: "scores" (${criteria} ` +
  'whole numbers from 0 to 10, one for each criterion), "safetyConcern" (an unsafe act in the answer, or null), ' +
  '"evidence" (a quote from the answer for each criterion), "worked" (up to 3 sentences), "improve" (up to 3 ' +
  'sentences), "rewrite" (a stronger version of the answer, up to 200 words, using only its facts).';

function parse(reply: string): Record<string, unknown> {
  const json = reply.includes('"scores"') ? reply.slice(reply.indexOf('{')) : OPENING + reply;
  const value: unknown = JSON.parse(jsonrepair(json.replace(/```[\s\S]*$/, '')));
  return (Array.isArray(value) ? value[0] : value) as Record<string, unknown>;
}

const strings = (value: unknown): string[] => [value].flat().filter((item) => typeof item === 'string');

/** One plain prompt for the same fields, on the same engine. It was fixed before the coach was tuned. */
export async function baselineReview(
  engine: Engine,
  { prompt, rubric, answer }: Submission,
  signal: AbortSignal,
  { scoresOnly = false } = {},
): Promise<Feedback> {
  const criteria = rubric.map(({ label, description }, index) => `${index + 1}. ${label}. ${description}`);
  const reply = await engine.write(
    {
      instructions: 'You are a nursing interview coach.',
      material: `Question: ${prompt}\n\nRubric:\n${criteria.join('\n')}\n\nAnswer: ${answer}`,
    },
    {
      task: task(rubric.length),
      maxTokens: MAX_TOKENS,
      opening: OPENING,
      isDone: (text) => text.includes(scoresOnly ? ']' : '}'),
    },
    signal,
  );
  const fields = parse(reply);
  const criterionScores = rubric.map(({ id }, index) => {
    const score = Number([fields.scores].flat()[index]);
    if (!(score >= 0 && score <= 10)) throw new Error('The baseline gave no usable score.');
    return { criterionId: id, score: Math.round(score), evidence: strings(fields.evidence)[index] ?? null };
  });
  const [concern = ''] = strings(fields.safetyConcern);
  return {
    score: overallScore(rubric, criterionScores),
    criterionScores,
    worked: strings(fields.worked),
    improve: strings(fields.improve),
    rewrite: strings(fields.rewrite).join(' '),
    safetyConcern: /^(?:null|none|no|n\/a)?\W*$|^no /i.test(concern) ? null : concern,
  };
}
