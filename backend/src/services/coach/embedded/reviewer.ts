import { ReviewError } from '../../review-error';
import type { Reviewer } from '../coach';
import { levelled, levelsOf } from './anchor';
import { JUDGING } from './checks';
import type { Engine } from './engine';
import { FITTED, type Heads, readerOf } from './heads';
import { judge } from './judge';
import type { Page } from './page';
import { remarksOn } from './remarks';
import { joinRewrite, planRewrite } from './rewrite';
import { writeFor } from './writer';
import { COMPLETING, POLISHING } from './writing';

/** Writing stops this many checks' time before the deadline, which covers the line under way and its check. */
const RESERVED_CHECKS = 4;

async function headsFor(engine: Engine, judging: Page, signal: AbortSignal): Promise<Heads> {
  const fitted = FITTED[engine.family];
  if (!fitted) return {};
  const found = await engine.once(fitted, () =>
    levelsOf(fitted.heads, (check) => judging.look(check, signal)),
  );
  return levelled(fitted.heads, fitted.levels, found);
}

/** A small model in this process. It judges first, then writes what matters most for as long as there is time. */
export async function embeddedReviewer(engine: Engine, closing: AbortSignal): Promise<Reviewer> {
  const judging = await engine.open(JUDGING);
  const pages = { completing: await engine.open(COMPLETING), polishing: await engine.open(POLISHING) };
  const read = readerOf(await headsFor(engine, judging, closing));

  return {
    lanes: 1,
    async review(submission, { signal, deadline }) {
      const startedAt = Date.now();
      const judgement = await judge(submission, (check) => judging.look(check, signal), read);
      const msPerCheck = (Date.now() - startedAt) / (judgement.passages.length + judgement.points.length);
      const plan = planRewrite(judgement, submission);
      const limits = { signal, deadline: deadline - RESERVED_CHECKS * msPerCheck };
      const { written, advice } = await writeFor(plan, judgement, submission, { ...pages, ...limits });
      const rewrite = joinRewrite(plan, written, judgement, submission);
      if (rewrite === null) throw new ReviewError('malformed_reply', 'The model gave no usable rewrite.');
      const points = judgement.points.map(({ verdict, passage }) => ({
        verdict,
        evidence: passage?.text ?? null,
      }));
      return { points, rewrite, ...remarksOn(judgement, plan, advice) };
    },
    fault: async () => null,
    close: engine.close,
  };
}
