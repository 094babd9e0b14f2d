import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { openCoach } from '../../src/services/coach/open';
import { aRequest, post } from '../support/requests';
import { testServer } from '../support/servers';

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

export const fixtureLines = (name: string) =>
  readFileSync(new URL(`../fixtures/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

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

export const completion = (content, choice = {}) => ({
  body: { choices: [{ finish_reason: 'stop', message: { content }, ...choice }] },
});

/** The real server and coach, in front of a chat server that answers its nth request with `respond`. */
export async function hosted(respond, options = {}) {
  const requests = [];
  const url = await serve(async (request, response) => {
    requests.push(await json(request));
    const { status = 200, headers, body } = await respond(requests.at(-1), requests.length);
    response
      .writeHead(request.url === '/v1/chat/completions' ? status : 404, headers)
      .end(JSON.stringify(body));
  });
  const coach = openCoach({ modelUrl: `${url}/v1`, modelName: 'capable' }, () => undefined);
  const server = await testServer({ coach, ...options });
  return {
    requests,
    lines: server.lines,
    review: (changes = {}) => post(server.url, aRequest({ ...SUBMISSION, ...changes })),
    health: () => fetch(`${server.url}/healthz`),
  };
}
