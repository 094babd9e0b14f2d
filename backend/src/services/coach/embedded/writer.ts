import { asSentence } from '@nursing/shared/compose';
import { countWords, findBlanks } from '@nursing/shared/text';
import type { Limits, Submission } from '../coach';
import { wordsOf } from '../guards/quotes';
import { passageFaults } from '../guards/rewrite';
import type { Judgement } from './judge';
import type { Page } from './page';
import type { Gap, Plan, Written } from './rewrite';
import { gapCues, kindCue, polishCue } from './writing';

const STEM = 4;
const LINE_END = /\n/;
/** A full stop that is in no number, abbreviation or open quotation. */
const SENTENCE_END = /\n|(?<=^(?:[^"]|"[^"]*")*[\p{L}\]]{2}[.!?])/u;
const SECOND_SENTENCE_END = /\n|(?<=[.!?] [^"]*\p{L}{2}[.!?])/u;

/** A small model's own clinical detail can be wrong, so a step is kept only as far as it quotes the rubric's point. */
function stepWithin(line: string, point: string): string | undefined {
  const given = new Set(wordsOf(point).map((word) => word.slice(0, STEM)));
  const isQuoted = (text: string): boolean => {
    const stems = wordsOf(text).flatMap((word) => (word.length >= STEM ? word.slice(0, STEM) : []));
    const added = stems.filter((stem) => !given.has(stem)).length;
    return added <= 1 && stems.length > 2 * added;
  };
  return [line, line.replace(/(?:,| because | so ).*/, '')].find(isQuoted);
}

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

  const rough = kept.filter(({ isRough }) => isRough);
  const isPlan =
    gaps.length + rough.length > 0 &&
    (await write(completing, kindCue(submission.prompt), 2, /(?<=\w)$/)) === 'would';

  /** The rubric's step as something that she would do, or else a sentence that leaves the fact to her. */
  async function complete(cue: string[], { point }: Gap): Promise<string | null> {
    const line = isPlan
      ? `I'd ${await write(polishing, [...polishCue(point.text, true), " I'd"], 36, SENTENCE_END)}`
      : await write(completing, cue, 36, SENTENCE_END);
    const step = line.startsWith("I'd ") && stepWithin(line, point.text);
    if (step && isClean(step, 0)) return asSentence(step);
    return !isPlan && isClean(line, 1) && (await supports(line)) ? asSentence(line) : null;
  }

  const written: Written = new Map();
  let advice = '';
  for (const gap of gaps) {
    const cues = gapCues(submission.prompt, isPlan, (gap.after ?? kept[0])?.text ?? '', gap.point.text);
    const line = await complete(cues.line, gap);
    if (line && ![...written.values()].includes(line)) written.set(gap, line);
    if (line && gap === gaps[0] && isOnTopic && !unsafe)
      advice = await write(completing, [...cues.line, ` ${line}${cues.advice}`], 64, SECOND_SENTENCE_END);
  }
  for (const piece of rough) {
    const spoken = await write(
      polishing,
      polishCue(piece.text, isPlan),
      24 + piece.text.length / 2,
      LINE_END,
    );
    if (spoken !== piece.text && isClean(spoken, 0) && (await supports(spoken)))
      written.set(piece, asSentence(spoken));
  }
  return { written, advice: isClean(advice, 0) ? advice : null };
}
