import { ReviewError } from '../../review-error';
import type { Complete } from './chat-server';

const PROBE_TIMEOUT_MS = 10_000;
const TRUSTED_MS = { well: 60_000, unwell: 5000 };

/**
 * Watches a server's completions. Only a completion shows that the key, the model's name and the account all work,
 * so when there has been none for a while, `fault` asks for a tiny one.
 */
export function watch(unwatched: Complete): { complete: Complete; fault: () => Promise<string | null> } {
  let last: { fault: string | null; until: number } = { fault: null, until: 0 };
  let probing: Promise<unknown> | undefined;
  const note = (fault: string | null): void => {
    last = { fault, until: Date.now() + (fault ? TRUSTED_MS.unwell : TRUSTED_MS.well) };
  };

  async function probe(): Promise<void> {
    const limits = { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS), deadline: Date.now() };
    try {
      await unwatched([{ role: 'user', content: 'Reply with the word OK.' }], null, limits);
      note(null);
    } catch (error) {
      if (error instanceof ReviewError) note(error.code === 'busy' ? null : error.message);
      else note('The model server did not answer in time.');
    }
  }

  return {
    async complete(...request) {
      try {
        const choice = await unwatched(...request);
        note(null);
        return choice;
      } catch (error) {
        last.until = 0;
        throw error;
      }
    },
    async fault() {
      if (Date.now() >= last.until) await (probing ??= probe().finally(() => (probing = undefined)));
      return last.fault;
    },
  };
}
