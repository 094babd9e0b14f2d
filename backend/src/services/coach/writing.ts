import type { Reading } from '../models/engine';
import type { Grader, Limits } from './judge';

const TOKENS_PER_WORD = 1.5;
/** Time kept back for the checks and the reply. */
export const SPARE_MS = 2500;
/** Reading a text takes a small CPU up to this long for each word of it. */
const MS_PER_WORD_READ = 50;

export const hasTimeToRead = (words: number, { deadline }: Limits): boolean =>
  Date.now() + words * MS_PER_WORD_READ + SPARE_MS < deadline;

/** Has the model write about `words` words, and stops it short of the deadline. */
export async function writeInTime(
  { engine }: Grader,
  reading: Reading,
  task: string,
  words: number,
  { signal, deadline }: Limits,
): Promise<{ text: string; wasCut: boolean }> {
  let wasCut = false;
  const maxTokens = Math.ceil(words * TOKENS_PER_WORD) + 10;
  const isDone = (): boolean => (wasCut = Date.now() > deadline - SPARE_MS);
  const text = await engine.write(reading, { task, maxTokens, isDone }, signal);
  return { text, wasCut };
}
