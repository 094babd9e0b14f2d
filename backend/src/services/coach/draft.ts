import { findBlanks } from '@nursing/shared/text';
import { ReviewError } from '../review-error';
import { evidenceOf } from './calibration';
import { groundingOf, type Sources } from './grounding';
import type { Grader, Limits } from './judge';
import { splitSentences } from './passages';
import { tidy } from './phrasing';
import { readingOf, restructureTask, type RewriteBrief, supportQuestion } from './prompts';
import { contentWordsOf, shareIn } from './words';
import { SPARE_MS, writeInTime } from './writing';

const VOUCHING_MS = 6000;
/** A reply with less of the answer in it than this is not a rewrite of it. */
const LEAST_RELATED = 0.25;
const VOUCHED = 4;
/** No answer supports this, so a model that vouches for it vouches for anything. */
const DECOY = 'The hospital gave me a silver medal for it.';

function sentencesOf(reply: string): string[] {
  const text = reply
    .replace(/```\w*|[*_#]{2,}/g, '')
    .replace(/^.{0,80}\b(?:rewrit\w+|revised|version|answer)\b.{0,40}:\s*/i, '')
    .trim();
  return splitSentences(/^["“]/.test(text) ? text.replace(/^["“]|["”]$/g, '') : text)
    .map((sentence) =>
      sentence.split('"').length % 2 === 0 ? sentence.replace(/"(?=[^"]*$)/, '') : sentence,
    )
    .map(tidy)
    .filter(Boolean);
}

/** Has a reliable model restructure the answer, and returns those of its sentences that state nothing new. */
export async function draftSentences(
  grader: Grader,
  passages: string[],
  sources: Sources,
  brief: RewriteBrief,
  limits: Limits,
): Promise<string[]> {
  const task = restructureTask(brief);
  const { text, wasCut } = await writeInTime(
    grader,
    readingOf(sources.prompt, passages),
    task,
    brief.mostWords,
    limits,
  );
  const material = contentWordsOf([...passages, sources.prompt, ...brief.steps, ...brief.blanks].join(' '));
  if (!wasCut && shareIn(contentWordsOf(text), material) < LEAST_RELATED)
    throw new ReviewError('malformed_reply', 'The model gave no usable rewrite.');

  const isFinished = /[.!?\]]["”`\s]*$/.test(text);
  const checked = sentencesOf(text)
    .slice(0, isFinished ? undefined : -1)
    .filter((sentence) => findBlanks(sentence).length === 0 || brief.blanks.length > 0)
    .map((sentence) => ({ sentence, grounding: groundingOf(sentence, sources) }));
  const reworded = checked
    .filter(({ grounding }) => grounding === 'reworded')
    .map(({ sentence }) => sentence);
  const mayVouch = reworded.length > 0 && limits.deadline - Date.now() > VOUCHING_MS;
  const vouched = mayVouch ? await vouchFor(grader, reworded, sources, limits) : [];
  return checked
    .filter(({ sentence, grounding }) => grounding === 'grounded' || vouched.includes(sentence))
    .map(({ sentence }) => sentence);
}

/** The paraphrases that the model, shown only the safe passages, finds to add no fact. It is worth no failure. */
async function vouchFor(
  { engine, calibration }: Grader,
  sentences: string[],
  sources: Sources,
  limits: Limits,
): Promise<string[]> {
  const timeLeft = Math.min(2 ** 31 - 1, limits.deadline - Date.now() - SPARE_MS);
  const signal = AbortSignal.any([limits.signal, AbortSignal.timeout(timeLeft)]);
  const reading = readingOf(sources.prompt, [...sources.passages, ...sources.steps]);
  const verdicts = await engine.ask(reading, [...sentences, DECOY].map(supportQuestion), signal).catch(() => {
    limits.signal.throwIfAborted();
    return [];
  });
  const evidence = verdicts.map((verdict) => evidenceOf(verdict, calibration.point));
  return (evidence.at(-1) ?? 0) < 0 ? sentences.filter((_, index) => (evidence[index] ?? 0) >= VOUCHED) : [];
}
