import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openCoach } from '../../src/services/coach/open';
import { LIMITS, SUBMISSION } from '../coach/fixtures';
import { fakeHub } from './fake-hub';

const NAME = 'someone/tiny/tiny.gguf';
const FILE = randomBytes(24 * 1024 * 1024);

test('a download resumes where it broke off, and is then served from the cache', async () => {
  const hub = await fakeHub({ [NAME]: FILE });
  const half = FILE.length / 2;
  hub.intercept = ({ response, start, body }) => {
    if (response.req.method === 'HEAD' || start + body.length <= half) return false;
    response.setHeader('content-length', body.length).write(body.subarray(0, Math.max(0, half - start)));
    return true;
  };
  await expect(hub.obtainUpTo(40, NAME)).rejects.toBe('stopped');

  Object.assign(hub, { intercept: () => false, sent: 0 });
  const file = await hub.obtain(NAME);
  expect(readFileSync(file).equals(FILE)).toBe(true);
  expect(hub.sent).toBeLessThan(FILE.length);

  hub.requests = [];
  expect(await hub.obtain(`hf:${NAME}`)).toBe(file);
  expect(hub.requests).toEqual([]);
});

test.each([
  ['403', (response) => response.writeHead(403).end(), /^The model hub refused .* 403/],
  ['404', (response) => response.writeHead(404).end(), /^The model hub refused .* 404/],
  ['nothing', (response) => response.destroy(), /^The download of .* could not be reached/],
  ['500', (response) => response.writeHead(500).end(), /^The download of .* answered 500/],
])('a hub that answers %s is named as the cause', async (_, answer, cause) => {
  const hub = await fakeHub({ [NAME]: FILE });
  hub.intercept = ({ response }) => answer(response);
  await expect(hub.obtain(NAME)).rejects.toThrow(cause);
});

test('a file is used where it is, and a missing one is not taken for a hub name', async () => {
  const hub = await fakeHub({});
  const file = fileURLToPath(import.meta.url);
  expect(await hub.obtain(file)).toBe(file);
  await expect(hub.obtain('models/gone.gguf')).rejects.toThrow(/^MODEL is neither/);
  expect(hub.requests).toEqual([]);
});

test('without a model the coach says why, offers ways out and fails reviews', async () => {
  await fakeHub({});
  const lines: string[] = [];
  const coach = openCoach({ model: NAME }, (line) => lines.push(line));
  onTestFinished(() => coach.close());
  expect(await coach.health()).toMatchObject({ ready: false, details: { reason: 'preparing' } });
  await expect(coach.review(SUBMISSION, LIMITS)).rejects.toMatchObject({ details: { reason: 'preparing' } });
  await vi.waitFor(() => expect(lines.join(' ')).toMatch(/^The model hub refused.*MODEL_URL/), 25_000);
  expect(await coach.health()).toEqual({ ready: false, cause: lines[0] });
  await expect(coach.review(SUBMISSION, LIMITS)).rejects.toMatchObject({ code: 'model_unavailable' });
});
