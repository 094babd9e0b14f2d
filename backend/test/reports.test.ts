import { expect, it } from 'vitest';
import { aRequest, MARKER, post } from './support/requests';
import { testServer } from './support/servers';

const REPORT = { questionId: 'above-and-beyond', reason: 'unsafe' };

async function report(url: string, body: unknown) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${url}/v1/reports`, { method: 'POST', headers, body: JSON.stringify(body) });
  return { status: response.status, text: await response.text() };
}

it('logs a report as one line', async () => {
  const { url, lines } = await testServer();
  expect(await report(url, REPORT)).toEqual({ status: 204, text: '' });
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ msg: 'report', ...REPORT }]);
});

it.each([
  [{ ...REPORT, questionId: MARKER }, 204],
  [{ ...REPORT, note: MARKER }, 204],
  [{ ...REPORT, questionId: `I saw ${MARKER}\n` }, 400],
  [{ ...REPORT, reason: MARKER }, 400],
  [{ ...REPORT, reason: [MARKER] }, 400],
  [MARKER, 400],
])('neither logs nor echoes the words in %j', async (body, status) => {
  const { url, lines } = await testServer();
  const reply = await report(url, body);
  expect(reply.status).toBe(status);
  expect(reply.text + lines.join()).not.toContain(MARKER);
});

it('limits reports apart from reviews', async () => {
  const { url } = await testServer({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
  for (const status of [204, 429]) expect((await report(url, REPORT)).status).toBe(status);
  expect((await post(url, aRequest())).outcome).toBe('200');
});
