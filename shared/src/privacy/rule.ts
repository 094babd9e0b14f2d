import type { PlainText, Range } from './plain';

/** A match and what stands around it, in lower case. */
export interface Hit {
  words: string;
  /** The pattern's groups, with '' for one that took no part. */
  parts: string[];
  /** The rest of the sentence on each side, as far as `REACH`. */
  before: string;
  after: string;
  /** `before` with the sentences ahead of it. */
  earlier: string;
  /** `words` and what follows them, in the case in which they were typed. */
  cased: string;
}

/** A shape that may be an identifier, and the test of its context. Every repeat in a pattern is bounded. */
export interface Rule {
  pattern: RegExp;
  /** A small pattern that every match contains. It spares most texts the cost of compiling a large one. */
  needs?: RegExp;
  when?: (hit: Hit) => boolean;
}

/** A rule sees only this far from its match, which keeps the check linear in time. */
const REACH = 140;
const SENTENCE_END = /(?<!\b(?:mrs?|ms|dr|st|pt|no|[a-z]))\.(?: |$)|[!?;](?: |$)/;

export const pattern = (source: string): RegExp => new RegExp(source, 'g');

/** A pattern for any one of the words, which are parted by white space. */
export const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

/** Where the last match of a global pattern ends, or -1. */
export function lastEnd(cue: RegExp, text: string): number {
  const match = [...text.matchAll(cue)].at(-1);
  return match ? match.index + match[0].length : -1;
}

export function applyRules(rules: Rule[], { text, lower }: PlainText): Range[] {
  return rules
    .filter(({ needs }) => needs?.test(lower) ?? true)
    .flatMap(({ pattern: shape, when }) =>
      [...lower.matchAll(shape)].flatMap((match) => {
        const [start, end] = [match.index, match.index + match[0].length];
        const earlier = lower.slice(Math.max(0, start - REACH), start);
        const isIdentifier = when?.({
          words: match[0],
          parts: match.slice(1).map((part: string | undefined) => part ?? ''),
          before: earlier.split(SENTENCE_END).at(-1) ?? '',
          after: lower.slice(end, end + REACH).split(SENTENCE_END, 1)[0] ?? '',
          earlier,
          cased: text.slice(start, end + REACH),
        });
        return isIdentifier === false ? [] : [{ start, end }];
      }),
    );
}
