import { countWords } from '@nursing/shared/text';
import { ReviewError } from '../review-error';
import { gapsOf } from './advice';
import { isReliable } from './calibration';
import { readingOf } from './checks';
import type { Submission } from './coach';
import type { Grade } from './grade';
import { groundingOf } from './grounding';
import type { Grader } from './judge';
import { splitSentences } from './passages';
import { asBlank, asksForPlan, asStep, tidy } from './phrasing';

export async function rewriteAnswer(
  { engine, calibration }: Grader,
  { prompt }: Submission,
  grade: Grade,
  { signal, deadline }: { signal: AbortSignal; deadline: number },
): Promise<string> {
  const additions = gapsOf(grade)
    .slice(0, 4)
    .map(({ text }) => (asksForPlan(prompt) && asStep(text)) || asBlank(text));
  if (grade.flaw) return additions.join(' ');
  const draft = await engine.write(
    readingOf(prompt, grade.passages),
    {
      task: 'Edit the answer so it is clear and confident. Keep its facts and words, and add nothing.',
      maxTokens: Math.min(260, countWords(grade.passages.join(' ')) * 1.5),
      ...(isReliable(calibration) ? {} : { opening: '"' }),
      isDone: (text) => Date.now() > deadline - 1500 || text.includes('\n'),
    },
    signal,
  );
  if (!draft.trim()) throw new ReviewError('malformed_reply', 'The model gave no rewrite.');
  const passages = grade.passages.filter((_, index) => !grade.concern?.passages.includes(index));
  const kept = splitSentences(draft.replace(/"\s*$/, '')).filter(
    (sentence) => groundingOf(sentence, { passages, steps: [], prompt }) === 'grounded',
  );
  return [...(kept.length > 0 ? kept : passages).map(tidy), ...additions].join(' ');
}
