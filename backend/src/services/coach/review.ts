import type { Feedback } from '@nursing/shared/review';
import { describeConcern, whatToImprove, whatWorked } from './advice';
import type { Submission } from './coach';
import { fitsIn } from './excerpt';
import { gradeAnswer } from './grade';
import { type Grader, judgeAnswer, type Limits } from './judge';
import { rewriteAnswer } from './rewrite';

/** The one pipeline, for any engine: the model checks, code scores, the model rewrites, code checks. */
export async function reviewAnswer(
  grader: Grader,
  submission: Submission,
  options: Limits,
): Promise<Feedback> {
  const findings = await judgeAnswer(grader, submission, options.signal);
  const grade = gradeAnswer(submission, findings, grader.calibration);
  return {
    score: grade.score,
    criterionScores: grade.criterionScores,
    worked: whatWorked(submission.rubric, grade),
    improve: whatToImprove(submission, grade, !fitsIn(grade.passages, grader.engine.mostWords)),
    rewrite: await rewriteAnswer(grader, submission, grade, options),
    safetyConcern: describeConcern(grade),
  };
}
