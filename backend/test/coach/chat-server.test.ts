import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openCoach } from '../../src/services/coach/open';
import { ANSWER, LIMITS, serve, SUBMISSION } from './fixtures';

type Body = { messages: { content: string }[] } & Record<string, unknown>;

const send = (response: ServerResponse, status: number, body: unknown) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const say = (response: ServerResponse, content: string | null) =>
  send(response, 200, { choices: [{ message: { content } }] });

function goodReply({ messages }: Body): string {
  const checks = [...(messages[1]?.content ?? '').matchAll(/^(\d+)\. (.*)/gm)].map(
    ([, number, question = '']) =>
      /vital|pain started|about the question/.test(question)
        ? { number: Number(number), sentence: 1, verdict: 'yes' }
        : { number: Number(number), sentence: 0, verdict: 'no' },
  );
  return checks.length > 0
    ? JSON.stringify(Object.fromEntries(checks.map((check) => [`check${check.number}`, check])))
    : "I'd take his vital signs and ask when the pain started.";
}

async function coachOn(handle: (body: Body, response: ServerResponse) => unknown) {
  const url = await serve(async (request, response) =>
    request.method === 'GET' ? send(response, 404, {}) : handle((await json(request)) as Body, response),
  );
  const coach = openCoach({ modelUrl: `${url}/v1` }, () => undefined);
  onTestFinished(() => coach.close());
  return coach;
}

test.each<[string, (reply: string) => string]>([
  ['plainly', (reply) => reply],
  ['in a fence', (reply) => `Here is the answer:\n\`\`\`json\n${reply}\n\`\`\``],
  ['after thinking', (reply) => `<think>Maybe {"number":1,"verdict":"no"}.</think>\n${reply}`],
])('a review is two requests to a model that replies %s', async (_, wrap) => {
  const handle = vi.fn((body: Body, response: ServerResponse) => say(response, wrap(goodReply(body))));
  const coach = await coachOn(handle);
  expect(await coach.health()).toEqual({ ready: true });
  const feedback = await coach.review(SUBMISSION, LIMITS);
  expect(feedback.score).toBe(40);
  expect(feedback.rewrite).toMatch(/^I'd take his vital signs and ask when the pain started\./);
  expect(handle).toHaveBeenCalledTimes(2);
});

test('a yes that points at a sentence the answer does not have earns nothing', async () => {
  const coach = await coachOn((body, response) =>
    say(response, goodReply(body).replaceAll('"sentence":1', '"sentence":4')),
  );
  const { score, criterionScores } = await coach.review(SUBMISSION, LIMITS);
  expect(score).toBeLessThan(30);
  expect(criterionScores.map(({ evidence }) => evidence)).toEqual([null, null]);
});

test('leaves out the parameters that a server rejects', async () => {
  const coach = await coachOn((body, response) => {
    const field = ['temperature', 'max_tokens', 'response_format'].find((name) => name in body);
    return field
      ? send(response, 400, { error: { message: `Unsupported: ${field}` } })
      : say(response, goodReply(body));
  });
  expect((await coach.review(SUBMISSION, LIMITS)).score).toBe(40);
});

test.each<[string, string, (body: Body, response: ServerResponse) => unknown]>([
  ['a refusal', 'malformed_reply', (_, response) => say(response, null)],
  ['prose', 'malformed_reply', (_, response) => say(response, 'A fine answer: 9 out of 10.')],
  ['a cut-off reply', 'malformed_reply', (body, response) => say(response, goodReply(body).slice(0, 150))],
  ['endless thinking', 'malformed_reply', (body, response) => say(response, `<think>${goodReply(body)}`)],
  ['no choices', 'malformed_reply', (_, response) => send(response, 200, {})],
  [
    'an error that quotes the answer',
    'model_unavailable',
    (_, response) => send(response, 500, { error: { message: ANSWER } }),
  ],
  ['a rate limit', 'busy', (_, response) => send(response, 429, {})],
  ['a dropped connection', 'model_unavailable', (_, response) => response.destroy()],
])('%s is %s', async (_, code, handle) => {
  const error = await (await coachOn(handle)).review(SUBMISSION, LIMITS).catch((thrown) => thrown);
  expect(error.code).toBe(code);
  expect(error.message).not.toContain('vital');
});

test('an abort hangs up on the model', async () => {
  const [leaving, hungUp] = [new AbortController(), vi.fn()];
  const coach = await coachOn((_, response) => {
    response.on('close', hungUp);
    leaving.abort('left');
  });
  await expect(coach.review(SUBMISSION, { ...LIMITS, signal: leaving.signal })).rejects.toBe('left');
  await vi.waitFor(() => expect(hungUp).toHaveBeenCalled(), 10_000);
});
