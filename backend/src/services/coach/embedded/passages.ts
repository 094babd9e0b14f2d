import { splitSentences } from '@nursing/shared/sentences';
import { MOST_PASSAGES } from './page';

export const LIST_ITEM = /^(?:[-*•–]|\d{1,2}[.)]) /;

/**
 * An answer's sentences, word for word. A list stays with the words that lead into it, which may deny it all,
 * and in a long answer the shortest neighbours are joined.
 */
export function passagesOf(answer: string): string[] {
  const starts: number[] = [];
  let [end, isInList] = [0, false];
  for (const sentence of splitSentences(answer)) {
    const start = answer.indexOf(sentence, end);
    isInList = answer[end - 1] === ':' || (isInList && LIST_ITEM.test(sentence));
    if (!isInList) starts.push(start);
    end = start + sentence.length;
  }
  while (starts.length > MOST_PASSAGES) {
    const pairs = starts.slice(0, -1).map((start, index) => (starts[index + 2] ?? end) - start);
    starts.splice(pairs.indexOf(Math.min(...pairs)) + 1, 1);
  }
  return starts.map((start, index) => answer.slice(start, starts[index + 1]).trim());
}
