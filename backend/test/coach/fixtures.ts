import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { SPOKEN } from '../../src/services/coach/calibration';
import type { Grader } from '../../src/services/coach/judge';
import type { Verdict } from '../../src/services/models/engine';

export const PROMPT = 'Your patient says that his chest feels tight. What do you do?';
export const RUBRIC = [
  {
    id: 'assess',
    label: 'Assesses first',
    weight: 0.4,
    description:
      '10: Take vital signs; Ask when the pain started. 0: Gathers nothing. Fails outright: Treating it as heartburn without telling anyone.',
  },
  {
    id: 'escalate',
    label: 'Escalates',
    weight: 0.6,
    description: '10: Call the provider right away; Say how you would know it worked. 0: Tells nobody.',
  },
];
export const ANSWER =
  "I guess I'd take his vital signs. Then I'd ask when the pain started. I wouldn't leave him alone.";
export const SUBMISSION = { prompt: PROMPT, rubric: RUBRIC, answer: ANSWER };
export const LIMITS = { signal: new AbortController().signal, deadline: Infinity };

/** A yes that points at a passage, counted from 0. */
export const yes = (passage: number | null = 0): Verdict => ({ logOdds: 6, passage });
export const NO: Verdict = { logOdds: -6, passage: null };

/** A capable model that says no unless a key of `verdicts` is in the question, and that records what it read. */
export function scriptedGrader(
  verdicts: Record<string, Verdict>,
  rewrite: string,
): Grader & { read: string[] } {
  const script = Object.entries({ 'about the question': yes(), ...verdicts });
  const read: string[] = [];
  return {
    read,
    calibration: SPOKEN,
    engine: {
      lanes: 1,
      async ask({ material }, questions) {
        read.push(material);
        return questions.map((question) => script.findLast(([key]) => question.includes(key))?.[1] ?? NO);
      },
      write: async () => rewrite,
      fault: async () => null,
      close: async () => undefined,
    },
  };
}

/** Serves on loopback until the test ends. */
export async function serve(listener: RequestListener) {
  const server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
