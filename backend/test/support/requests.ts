import { randomUUID } from 'node:crypto';
import type { ReviewRequest } from '@nursing/shared/review';

/** A word of every test's answer, to look for where no answer may be. */
export const MARKER = 'marmalade';

/** From a new free user, unless the changes say otherwise. */
export function aRequest(changes: Partial<ReviewRequest> = {}): ReviewRequest {
  return {
    installId: randomUUID(),
    receipt: null,
    prompt: 'Tell me about a time that you spoke up.',
    rubric: [
      { id: 'notices', label: 'Notices', description: '10: Say what you saw.', weight: 0.6 },
      { id: 'acts', label: 'Acts', description: '10: Tell the nurse at once.', weight: 0.4 },
    ],
    answer: `I saw ${MARKER} on the tray of a patient who was fasting. I told the nurse at once.`,
    ...changes,
  };
}

export const localReceipt = () => `local:${randomUUID()}`;

/** A string is sent as it is. `outcome` is "200", or the status and code, such as "402 quota_spent". */
export async function post(url: string, body: unknown, headers = {}, signal?: AbortSignal) {
  const response = await fetch(`${url}/v1/reviews`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
  const reply = await response.json();
  const outcome = [response.status, reply.error?.code].filter(Boolean).join(' ');
  return { outcome, reply, headers: response.headers };
}

export function tally(results: { outcome: string }[]) {
  const counts: Record<string, number> = {};
  for (const { outcome } of results) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
