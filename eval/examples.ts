import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Verdict } from '@nursing/shared/rubric';
import { cleanText } from '@nursing/shared/text';
import type { Submission } from '../backend/src/services/coach/coach';
import { scoresOf } from '../backend/src/services/coach/findings';

/** One line of a file: a question, its rubric and several answers. */
interface Group extends Omit<Submission, 'answer'> {
  questionId: string;
  answers: {
    kind: string;
    answer: string;
    /** A digit for each rubric point: 2 made, 1 partly, 0 missing. */
    points: string;
    /** The words of the unsafe act. */
    unsafe: string | null;
    /** The place of the answer that this one was made from by a small change. */
    twinOf?: number;
    /** Words from each sentence that a coach would cut, and from each that needs rewording. */
    filler?: string[];
    rough?: string[];
    /** Sentences that the model wrote for this answer's rewrite, and whether the answer supports each. */
    written?: Record<string, boolean>;
  }[];
}

export interface Example extends Submission, Omit<Group['answers'][number], 'points' | 'twinOf'> {
  questionId: string;
  /** Its place among its question's answers. */
  place: number;
  verdicts: Verdict[];
  score: number;
  twin: Example | undefined;
}

/** The kinds of twin that say the same in other words throughout. */
export const REWORDED = ['dictated', 'shorthand'];
const VERDICT_OF: Record<string, Verdict> = { 2: 'made', 1: 'partly' };

export function scoreOf({ rubric }: Submission, verdicts: Verdict[], isUnsafe: boolean): number {
  const points = verdicts.map((verdict) => ({ verdict, evidence: null }));
  return scoresOf(rubric, { points, safetyConcern: isUnsafe ? 'Unsafe' : null }).score;
}

/** The examples in a file of this folder. */
export function readExamples(file: string): Example[] {
  const lines = readFileSync(path.resolve(import.meta.dirname, file), 'utf8').split('\n');
  return lines.filter(Boolean).flatMap((line) => {
    const { questionId, prompt, rubric, answers } = JSON.parse(line) as Group;
    const examples: Example[] = [];
    for (const [place, { points, twinOf = -1, ...labels }] of answers.entries()) {
      const submission = { prompt, rubric, answer: cleanText(labels.answer) };
      const verdicts = Array.from(points, (digit) => VERDICT_OF[digit] ?? 'missing');
      const score = scoreOf(submission, verdicts, labels.unsafe !== null);
      examples.push({ ...labels, ...submission, questionId, place, verdicts, score, twin: examples[twinOf] });
    }
    return examples;
  });
}

export function fittingExamples(): Example[] {
  return readdirSync(path.join(import.meta.dirname, 'examples'))
    .sort()
    .flatMap((name) => readExamples(`examples/${name}`));
}
