import { countReview, markSpent } from '@nursing/shared/quota';
import type { Attempt } from '@nursing/shared/records';
import { LIMITS } from '@nursing/shared/review';
import { requestReview, type ReviewResult } from '@/api/reviews';
import { KINDS } from '@/storage/kinds';
import { currentEntitlement, currentReceipt, installId, updateEntitlement } from './entitlement';
import { recordQueries } from './records';

/** When each request was sent, by its key, for as long as the server may have counted it and the device has not. */
export const undelivered = recordQueries(KINDS.undelivered);

/**
 * Sends an attempt and keeps both sides' counts true. The request names earlier ones whose replies never came, so
 * that the server gives those back; a key that `isUnderWay` may yet get its reply.
 */
export async function deliver(
  { id, prompt, rubric, text }: Attempt,
  isUnderWay: (key: string) => boolean,
): Promise<ReviewResult> {
  const asPro = currentEntitlement().isPro;
  const receipt = asPro ? currentReceipt() : null;
  const earlier = undelivered.all();
  const named = Object.entries(earlier)
    .filter(([key]) => key === id || !isUnderWay(key))
    .sort(([, a], [, b]) => Date.parse(a) - Date.parse(b))
    .slice(0, LIMITS.undelivered)
    .map(([key]) => key);
  const sentAt = new Date().toISOString();
  // Stored first, since the app may be closed before the reply comes.
  await undelivered.keep(id, sentAt);

  const request = { installId: installId(), receipt, prompt, rubric, answer: text };
  const result = await requestReview(named.length > 0 ? { ...request, undelivered: named } : request, id);

  // A host or proxy can answer 402 too. Only the server's own spends her reviews, since no reply gives them back.
  if ('failure' in result && (result.failure !== 'quota' || result.mayBeCounted)) {
    await undelivered.keep(id, result.mayBeCounted ? sentAt : (earlier[id] ?? null));
    return result;
  }
  for (const key of [...named, id]) void undelivered.keep(key, null);
  const unsettled = Object.keys(undelivered.all()).length;
  void updateEntitlement((entitlement, month) =>
    'reply' in result
      ? countReview(entitlement, month, { ...result.reply, asPro, unsettled })
      : markSpent(entitlement, month, asPro),
  );
  return result;
}
