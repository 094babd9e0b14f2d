import { asSentence } from '@nursing/shared/compose';
import { countWords, findBlanks } from '@nursing/shared/text';
import type { Limits, Submission } from '../coach';
import { passageFaults } from '../guards/rewrite';
import type { Judgement } from './judge';
import type { Page } from './page';
import type { Gap, Plan, Written } from './rewrite';
import { ADVICE, gapCue, kindCue, polishCue } from './writing';

const LINE_END = /\n/;
const SENTENCE_END = /\n|(?<=\D[.!?])/;
const SECOND_SENTENCE_END = /\n|(?<=[.!?] .*\D[.!?])/;

/** The model's words, most needed first. Whatever fails a check, or finds no time before the deadline, is left out. */
export async function writeFor(
  { gaps, kept }: Plan,
  { supports, unsafe, isOnTopic }: Judgement,
  submission: Submission,
  { completing, polishing, ...limits }: Limits & { completing: Page; polishing: Page },
): Promise<{ written: Written; advice: string | null }> {
  const write = async (page: Page, cue: string[], mostTokens: number, end: RegExp): Promise<string> =>
    (await page.write({ cue, mostTokens, end }, limits))?.trim() ?? '';
  const isClean = (text: string, blanks: number): boolean =>
    countWords(text) > 2 &&
    findBlanks(text).length === blanks &&
    passageFaults(text, submission).length === 0;

  const kind = gaps.length > 0 ? await write(completing, kindCue(submission.prompt), 2, /(?<=\w)$/) : '';
  const isPlan = kind === 'would';
  const cueFor = ({ after, point }: Gap): string[] =>
    gapCue(submission.prompt, isPlan, (after ?? kept[0])?.text ?? '', point.text);

  async function complete(gap: Gap): Promise<string | null> {
    const line = isPlan
      ? `I'd ${await write(completing, [...cueFor(gap), " I'd"], 36, SENTENCE_END)}`
      : await write(completing, cueFor(gap), 36, SENTENCE_END);
    // What she would do claims nothing about her life. Anything else must leave the fact to her.
    const isSound =
      (line.startsWith("I'd ") && isClean(line, 0)) ||
      (!isPlan && isClean(line, 1) && (await supports(line)));
    return isSound ? asSentence(line) : null;
  }

  const written: Written = new Map();
  let advice = '';
  for (const gap of gaps) {
    const line = await complete(gap);
    if (line) written.set(gap, line);
    if (line && gap === gaps[0] && isOnTopic && !unsafe)
      advice = await write(completing, [...cueFor(gap), ` ${line}${ADVICE}`], 64, SECOND_SENTENCE_END);
  }
  for (const piece of kept.filter(({ isRough }) => isRough)) {
    const spoken = await write(polishing, polishCue(piece.text), 16 + piece.text.length / 2, LINE_END);
    if (spoken !== piece.text && isClean(spoken, 0) && (await supports(spoken)))
      written.set(piece, asSentence(spoken));
  }
  return { written, advice: isClean(advice, 0) ? advice : null };
}
