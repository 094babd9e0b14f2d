import type { Criterion } from './bank';
import type { Balance, Feedback } from './review';
import { balanceSchema, feedbackSchema } from './review-schema';
import { overallScore } from './rubric';

/** The app keeps its own count, so it can do without the server's. */
const usableReply = feedbackSchema.concat(balanceSchema.partial());

export type ParsedReply = Feedback & Partial<Balance>;

/** A reply that scores exactly this rubric, with its total computed afresh; otherwise null. */
export function parseReviewReply(body: unknown, rubric: readonly Criterion[]): ParsedReply | null {
  if (!usableReply.isValidSync(body)) return null;
  const reply = usableReply.cast(body, { stripUnknown: true });
  const criterionScores = rubric.flatMap(
    ({ id }) => reply.criterionScores.find(({ criterionId }) => criterionId === id) ?? [],
  );
  if (criterionScores.length !== rubric.length || reply.criterionScores.length !== rubric.length) return null;
  return { ...reply, criterionScores, score: overallScore(rubric, criterionScores) };
}
