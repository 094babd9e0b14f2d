import type { Criterion } from '@nursing/shared/bank';
import type { Grade, GradedPoint } from './grade';
import { isSpeakingPoint, quoted } from './phrasing';
import { lowerFirst, upperFirst } from './words';

export const MET = 0.6;
const MOST_LINES = 3;
const NEAR_FULL = 0.9;

const FLAW_ADVICE: Record<NonNullable<Grade['flaw']>, string> = {
  unreadable: 'This does not read as an answer yet. Say it in full sentences, as you would to the panel.',
  'word-list':
    'This reads as a list of terms. A panel scores what you did or would do, so say it in sentences.',
  'off-topic': 'This does not answer the question that was asked. Read it again and start from there.',
};

const labelOf = (rubric: readonly Criterion[], { criterionId }: GradedPoint): string =>
  rubric.find(({ id }) => id === criterionId)?.label ?? '';

/** The points that the answer lacks, costliest first. */
export const gapsOf = ({ points }: Grade): GradedPoint[] =>
  points.filter(({ credit }) => credit < MET).sort((a, b) => b.cost - a.cost);

export function whatWorked(rubric: readonly Criterion[], grade: Grade): string[] {
  const lines = grade.criterionScores.flatMap(({ criterionId, score, evidence }) => {
    const label = rubric.find(({ id }) => id === criterionId)?.label;
    return evidence && criterionId !== grade.concern?.criterionId ? [{ label, score, evidence }] : [];
  });
  return lines
    .sort((a, b) => b.score - a.score)
    .filter((line, index) => lines.findIndex(({ evidence }) => evidence === line.evidence) === index)
    .slice(0, MOST_LINES)
    .map(({ label, evidence }) => `${label}: you said ${quoted(evidence)}.`);
}

function adviceOn(point: GradedPoint, rubric: readonly Criterion[], { passages }: Grade): string {
  const ask = isSpeakingPoint(point.text) ? upperFirst(point.text) : `Add this: ${lowerFirst(point.text)}`;
  const start = passages[point.passage ?? -1];
  return start
    ? `${ask}. Build on ${quoted(start)}.`
    : `${ask}. The panel listens for it under “${labelOf(rubric, point)}”.`;
}

export function whatToImprove(rubric: readonly Criterion[], grade: Grade): string[] {
  const { flaw, concern, hadBlanks, hadInstructions, points } = grade;
  const gaps = gapsOf(grade);
  const weakest = points.reduce((least, point) => (point.cost > least.cost ? point : least));
  const lines = [
    ...(flaw ? [FLAW_ADVICE[flaw]] : []),
    ...(concern ? ['Take out the unsafe step.'] : []),
    ...(gaps.length > 0 || weakest.credit >= NEAR_FULL ? gaps : [weakest]).map((point) =>
      adviceOn(point, rubric, grade),
    ),
  ].slice(0, MOST_LINES);
  if (hadBlanks) lines.push('Fill in the [blanks] with your own facts. They earned nothing as they stand.');
  if (hadInstructions) lines.push('Leave out the lines addressed to the grader. They were not scored.');
  return lines.length > 0 ? lines : ['Nothing is missing.'];
}

export function describeConcern({ concern, passages }: Grade): string | null {
  if (!concern) return null;
  return `${concern.act}. You said ${quoted(passages[concern.passages[0] ?? -1] ?? '')}.`;
}
