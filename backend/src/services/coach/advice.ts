import type { Criterion } from '@nursing/shared/bank';
import type { Submission } from './coach';
import { gapsOf, type Grade, type GradedPoint } from './grade';
import { asksForPlan, isImperative, isSpeakingPoint, quoted } from './phrasing';
import { substanceOf } from './substance';
import { lowerFirst } from './words';

const MOST_LINES = 3;
/** Below this total, one matching phrase is more likely chance than merit. */
const LEAST_PRAISED_SCORE = 21;
const PRAISED_CREDIT = 0.75;
const NEARLY_FULL = 0.9;
const PARTLY_THERE = 0.3;

const REPLACE_THE_ACT =
  'Replace the part quoted in the safety concern with what you would do instead, and who you would tell. It holds every score down.';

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
  const lines = points
    .filter(
      (point) =>
        point.credit >= PRAISED_CREDIT &&
        point.passage !== null &&
        point.criterionId !== concern?.criterionId,
    )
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
  if (lines.length > 0 || concern) return lines;
  const [mostConcrete = ''] = passages.toSorted((a, b) => substanceOf([b]) - substanceOf([a]));
  return [`You gave the panel something concrete: ${quoted(mostConcrete)}.`];
}

function adviceOn(point: GradedPoint, { prompt, rubric }: Submission, { passages }: Grade): string {
  const { text, credit, passage } = point;
  const start = credit >= PARTLY_THERE ? passages[passage ?? -1] : undefined;
  const action = lowerFirst(text);
  let ask = `if you did this, say so: ${action}`;
  if (!isImperative(text)) ask = `show this: ${action}`;
  else if (isSpeakingPoint(text)) ask = action;
  else if (asksForPlan(prompt)) ask = `say ${start ? 'more plainly ' : ''}that you would ${action}`;
  return `For “${labelOf(rubric, point)}”, ${ask}.${start ? ` Build on ${quoted(start, text)}.` : ''}`;
}

/** What to change, costliest first. An answer with no gap hears about its least convincing point. */
export function whatToImprove(submission: Submission, grade: Grade, wasExcerpted: boolean): string[] {
  const { flaw, concern, hadBlanks, hadInstructions, points } = grade;
  const gaps = gapsOf(grade);
  const weakest = points.reduce((least, point) => (point.cost > least.cost ? point : least));
  const { rubric } = submission;
  const lines = [
    ...(concern ? [REPLACE_THE_ACT] : []),
    ...(flaw ? [FLAW_ADVICE[flaw]] : []),
    ...(gaps.length > 0 || weakest.credit >= NEARLY_FULL ? gaps : [weakest]).map((point) =>
      adviceOn(point, submission, grade),
    ),
  ].slice(0, MOST_LINES);
  if (wasExcerpted && !flaw)
    lines.push(
      'Cut this to about 200 words. It is too long for a panel, so only the parts closest to the rubric were scored.',
    );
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
  const act = concern.act ? lowerFirst(concern.act) : 'unsafe or dishonest practice';
  const said = `You said ${quoted(passages[concern.passages[0] ?? -1] ?? '')}.`;
  return concern.isPlaced
    ? `${said} A panel would hear that as ${act}, which fails a candidate outright.`
    : `${said} A panel could hear that as ${act}, which fails a candidate outright. If you meant something else, say it so that it cannot be misheard.`;
}
