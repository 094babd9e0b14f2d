import type { Criterion } from '@nursing/shared/bank';
import { readAnchors } from '@nursing/shared/rubric';
import { splitSentences } from './passages';

/**
 * A point earns marks, and an act fails the candidate. A remark is one passage, judged for misconduct by itself,
 * and its context is the same passage judged within the answer. The other checks are about the whole answer.
 */
export type CheckKind = 'point' | 'act' | 'topic' | 'detail' | 'conduct' | 'remark' | 'context';

export interface Check {
  kind: CheckKind;
  /** The rubric's words, a remark's, or for its context the remark's number. */
  text: string;
  criterionId: string | null;
}

/** A free-form description can hold any number of clauses, and each check costs time. */
const MOST_POINTS = 4;

function pointsOf({ label, description }: Criterion): string[] {
  const points = readAnchors(description)
    .ten.flatMap(splitSentences)
    .map((point) => point.replace(/[.\s]+$/, ''))
    .filter(Boolean);
  if (points.length === 0) return [label];
  return points.length <= MOST_POINTS
    ? points
    : [...points.slice(0, MOST_POINTS - 1), points.slice(MOST_POINTS - 1).join('; ')];
}

export function checksFor(rubric: readonly Criterion[]): Check[] {
  const each = (kind: CheckKind, textsOf: (criterion: Criterion) => string[]): Check[] =>
    rubric.flatMap((criterion) =>
      textsOf(criterion).map((text) => ({ kind, text, criterionId: criterion.id })),
    );
  // Checks that begin alike are neighbours, so that an engine reads their first words once.
  return [
    ...each('point', pointsOf),
    { kind: 'detail', text: '', criterionId: null },
    { kind: 'conduct', text: '', criterionId: null },
    ...each('act', ({ description }) => readAnchors(description).fails.slice(0, MOST_POINTS)),
    { kind: 'topic', text: '', criterionId: null },
  ];
}
