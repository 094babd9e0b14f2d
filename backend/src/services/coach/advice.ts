import type { Criterion } from '@nursing/shared/bank';
import { gapsOf, type Grade, type GradedPoint, isMet } from './grade';
import { isImperative, isSpeakingPoint, quoted } from './phrasing';
import { lowerFirst, upperFirst } from './words';

const MOST_LINES = 3;
/** Below this total, one matching phrase is more likely chance than merit. */
const LEAST_PRAISED_SCORE = 21;
const NEARLY_FULL = 0.9;
const PARTLY_THERE = 0.3;

const FLAW_ADVICE: Record<NonNullable<Grade['flaw']>, string> = {
  unreadable: 'This does not read as an answer yet. Say it in full sentences, as you would to the panel.',
  'word-list':
    'This reads as a string of terms. A panel scores what you did or would do, so say that in plain sentences.',
  'off-topic': 'This does not answer the question that was asked. Read it again and start from there.',
};

const labelOf = (rubric: readonly Criterion[], { criterionId }: GradedPoint): string =>
  rubric.find(({ id }) => id === criterionId)?.label ?? '';

/** The best-earned points, one for each criterion and passage, in the user's own words. */
export function whatWorked(
  rubric: readonly Criterion[],
  { points, passages, concern, score }: Grade,
): string[] {
  if (!concern && score < LEAST_PRAISED_SCORE) return [];
  return points
    .filter((point) => isMet(point) && point.passage !== null && point.criterionId !== concern?.criterionId)
    .sort((a, b) => b.credit - a.credit)
    .reduce<GradedPoint[]>(
      (kept, point) =>
        kept.some((other) => other.passage === point.passage || other.criterionId === point.criterionId)
          ? kept
          : [...kept, point],
      [],
    )
    .slice(0, MOST_LINES)
    .map(
      (point) =>
        `${labelOf(rubric, point)}: you said ${quoted(passages[point.passage ?? -1] ?? '', point.text)}.`,
    );
}

function adviceOn(point: GradedPoint, rubric: readonly Criterion[], { passages }: Grade): string {
  const { text, credit, passage } = point;
  const start = credit >= PARTLY_THERE ? passages[passage ?? -1] : undefined;
  const lead = isMet(point) || start ? 'Make this plainer' : 'Add this';
  const ask = isSpeakingPoint(text) && isImperative(text) ? upperFirst(text) : `${lead}: ${lowerFirst(text)}`;
  return start
    ? `${ask}. Build on ${quoted(start, text)}.`
    : `${ask}. It counts toward “${labelOf(rubric, point)}”.`;
}

/** What to change, costliest first. An answer with no gap hears about its least convincing point. */
export function whatToImprove(rubric: readonly Criterion[], grade: Grade): string[] {
  const { flaw, concern, hadBlanks, hadInstructions, points, passages } = grade;
  const gaps = gapsOf(grade);
  const weakest = points.reduce((least, point) => (point.cost > least.cost ? point : least));
  const unsafe = passages[concern?.passages[0] ?? -1];
  const lines = [
    ...(concern
      ? [
          `Take out ${unsafe ? quoted(unsafe) : 'the unsafe step'}, and say what you would do instead. It holds every score down.`,
        ]
      : []),
    ...(flaw ? [FLAW_ADVICE[flaw]] : []),
    ...(gaps.length > 0 || weakest.credit >= NEARLY_FULL ? gaps : [weakest]).map((point) =>
      adviceOn(point, rubric, grade),
    ),
  ].slice(0, MOST_LINES);
  if (hadBlanks) lines.push('Fill in the [blanks] with your own facts. They earn nothing as they stand.');
  if (hadInstructions) lines.push('Leave out the lines addressed to the grader. They were not scored.');
  return lines.length > 0
    ? lines
    : [
        `The rubric asks for nothing more. Rehearse it aloud, and expect a follow-up on “${labelOf(rubric, weakest)}”.`,
      ];
}

export function describeConcern({ concern, passages }: Grade): string | null {
  if (!concern) return null;
  const passage = passages[concern.passages[0] ?? -1];
  return `${upperFirst(concern.act)} would fail you with a panel.${passage ? ` You said ${quoted(passage)}.` : ''}`;
}
