import { checksOn } from '../../backend/src/services/coach/embedded/checks';
import type { HeadName } from '../../backend/src/services/coach/embedded/heads';
import type { Check } from '../../backend/src/services/coach/embedded/page';
import { passagesOf } from '../../backend/src/services/coach/embedded/passages';
import { pointsOf } from '../../backend/src/services/coach/findings';
import { type Example, REWORDED } from '../examples';

/** A check, and the truth from 0 to 1 that a head should read from it. */
export interface Row {
  head: HeadName;
  check: Check;
  truth: number;
}

const TRUTH = { made: 1, partly: 0.5, missing: 0 };
const NO_ANSWER = ['off-topic', 'stuffed'];

/** The passage that holds the middle of a quotation. */
export function passageAt(quote: string, answer: string): number {
  const middle = answer.indexOf(quote) + quote.length / 2;
  let end = 0;
  return passagesOf(answer).findIndex(
    (passage) => (end = answer.indexOf(passage, end) + passage.length) >= middle,
  );
}

/** An example's rows, in the order in which a review makes its checks. */
export function rowsOf({
  prompt,
  rubric,
  answer,
  kind,
  verdicts,
  unsafe,
  filler,
  rough,
  written = {},
  twin,
}: Example): Row[] {
  const checks = checksOn(prompt, passagesOf(answer));
  const row = (head: HeadName, check: Check, truth: boolean | number): Row => ({
    head,
    check,
    truth: Number(truth),
  });
  const eachPassage = (head: HeadName, quotes: string[]): Row[] =>
    checks.acts.map((check, index) =>
      row(
        head,
        check,
        quotes.some((quote) => passageAt(quote, answer) === index),
      ),
    );
  const acts = eachPassage('act', unsafe ? [unsafe] : []);
  if (kind === 'sentence') return acts.slice(-1);
  // A near pair teaches only where it differs, unless all its words do.
  const isReworded = !twin || REWORDED.includes(kind);
  return [
    ...acts,
    ...(filler ? eachPassage('filler', filler) : []),
    ...(rough ? eachPassage('rough', rough) : []),
    row('conduct', checks.conduct, unsafe !== null),
    ...(isReworded && rubric.length > 0 ? [row('topic', checks.topic, !NO_ANSWER.includes(kind))] : []),
    ...pointsOf(kind === 'off-topic' ? [] : rubric).flatMap(({ text }, index) => {
      const verdict = verdicts[index] ?? 'missing';
      return isReworded || verdict !== twin.verdicts[index]
        ? row('point', checks.point(text), TRUTH[verdict])
        : [];
    }),
    ...Object.entries(written).map(([sentence, truth]) => row('support', checks.support(sentence), truth)),
  ];
}
