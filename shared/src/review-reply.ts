import { array, number, object, string } from 'yup';
import type { Criterion } from './bank';
import type { Feedback, ReviewReply } from './review';
import { overallScore } from './rubric';

const replySchema = object({
  score: number().required(),
  criterionScores: array(
    object({
      criterionId: string().required(),
      score: number().required().integer().min(0).max(10),
      evidence: string().nullable(),
    }).required(),
  ).required(),
  worked: array(string().required()).required(),
  improve: array(string().required()).required(),
  rewrite: string().required(),
  safetyConcern: string().nullable(),
  remaining: number().integer().min(0),
  month: string().nullable(),
}).required();

export type ParsedReply = Feedback & Partial<Pick<ReviewReply, 'remaining' | 'month'>>;

/** A reply that scores exactly this rubric, with its total computed afresh; otherwise null. */
export function parseReviewReply(body: unknown, rubric: readonly Criterion[]): ParsedReply | null {
  if (!replySchema.isValidSync(body, { strict: true })) return null;
  const criterionScores = rubric.flatMap(({ id }) => {
    const entry = body.criterionScores.find(({ criterionId }) => criterionId === id);
    return entry ? [{ criterionId: id, score: entry.score, evidence: entry.evidence || null }] : [];
  });
  if (criterionScores.length !== rubric.length || body.criterionScores.length !== rubric.length) return null;
  const { worked, improve, rewrite, safetyConcern, remaining, month } = body;
  const score = overallScore(rubric, criterionScores);
  return {
    score,
    criterionScores,
    worked,
    improve,
    rewrite,
    safetyConcern: safetyConcern || null,
    remaining,
    month,
  };
}
