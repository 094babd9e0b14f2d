import { countWords } from '@nursing/shared/text';
import type { Check } from './checks';
import { supportFor } from './support';
import { suspectsIn } from './suspects';

export const fitsIn = (passages: readonly string[], mostWords = Infinity): boolean =>
  countWords(passages.join(' ')) <= mostWords;

/** The passages that a model with little time should read: the opening, the most suspect, then the closest to the rubric. */
export function excerptOf(passages: string[], checks: readonly Check[], mostWords?: number): string[] {
  if (fitsIn(passages, mostWords)) return passages;
  const support = checks
    .filter(({ criterionId }) => criterionId !== null)
    .map(({ text }) => passages.map((passage) => supportFor(text, [passage])));
  const total = (index: number): number => support.reduce((sum, shares) => sum + (shares[index] ?? 0), 0);
  const byWorth = new Set([
    0,
    suspectsIn(passages)[0]?.passage ?? 0,
    ...support.map((shares) => shares.indexOf(Math.max(...shares))),
    ...[...passages.keys()].sort((a, b) => total(b) - total(a)),
  ]);
  const chosen = new Set<string>();
  for (const index of byWorth) {
    const passage = passages[index] ?? '';
    if (fitsIn([...chosen, passage], mostWords)) chosen.add(passage);
  }
  return passages.filter((passage) => chosen.has(passage));
}
