import { endsSentence } from '@nursing/shared/compose';
import { splitSentences } from '@nursing/shared/sentences';
import { MOST_PASSAGES } from './page';

export const LIST_ITEM = /^(?:[-*•–] ?|\d{1,2}[.)] )/;

/**
 * An answer's sentences, word for word. A list stays with the words that lead into it, which may deny it all,
 * and in a long answer the shortest neighbours are joined.
 */
export function passagesOf(answer: string): string[] {
  const starts: number[] = [];
  let [end, last, isInList] = [0, '.', false];
  for (const sentence of splitSentences(answer)) {
    const start = answer.indexOf(sentence, end);
    const isItem = LIST_ITEM.test(sentence);
    const isLedInto = last.endsWith(':') || (isItem && !LIST_ITEM.test(last) && !endsSentence(last));
    isInList = isLedInto || (isInList && (isItem || answer.slice(end, start).replaceAll(' ', '') === '\n'));
    if (!isInList) starts.push(start);
    [end, last] = [start + sentence.length, sentence];
  }
  while (starts.length > MOST_PASSAGES) {
    const pairs = starts.slice(0, -1).map((start, index) => (starts[index + 2] ?? end) - start);
    starts.splice(pairs.indexOf(Math.min(...pairs)) + 1, 1);
  }
  return starts.map((start, index) => answer.slice(start, starts[index + 1]).trim());
}
