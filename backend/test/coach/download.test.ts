import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { openCoach } from '../../src/services/coach/open';
import { defaultModel } from '../../src/services/models/default-model';
import { fetchModel } from '../../src/services/models/download';
import { LIMITS, serve, SUBMISSION } from './fixtures';

const NAME = 'someone/tiny/tiny.gguf';
const FILE = randomBytes(24 * 1024 * 1024);

afterEach(() => void vi.unstubAllEnvs());

async function useHub(listener: RequestListener) {
  vi.stubEnv('HF_ENDPOINT', await serve(listener));
  vi.stubEnv('HF_TOKEN', 'test');
  const directory = await mkdtemp(path.join(tmpdir(), 'models-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return { directory, signal: LIMITS.signal, onProgress: () => undefined };
}

test('a download resumes where it broke off, and is then served from the cache', async () => {
  let [stallsAt, sent] = [FILE.length / 2, 0];
  const options = await useHub((request, response) => {
    const [, from = '0', to] = /(\d+)-(\d*)/.exec(request.headers.range ?? '') ?? [];
    const [start, end] = [Number(from), Math.min(to ? Number(to) + 1 : Infinity, FILE.length)];
    response.writeHead(request.headers.range ? 206 : 200, {
      'accept-ranges': 'bytes',
      'content-length': end - start,
      'content-range': `bytes ${start}-${end - 1}/${FILE.length}`,
    });
    if (request.method === 'HEAD') return response.end();
    if (end > stallsAt) return response.write(FILE.subarray(start, Math.max(start, stallsAt)));
    if (request.headers.range) sent += end - start;
    return response.end(FILE.subarray(start, end));
  });
  const stopping = new AbortController();
  const onProgress = (percent: number) => void (percent >= 40 && stopping.abort('stopped'));
  await expect(fetchModel(NAME, { ...options, signal: stopping.signal, onProgress })).rejects.toBe('stopped');

  [stallsAt, sent] = [Infinity, 0];
  const file = await fetchModel(NAME, options);
  expect((await readFile(file)).equals(FILE)).toBe(true);
  expect(sent).toBeLessThan(FILE.length);

  sent = 0;
  expect(await fetchModel(`hf:${NAME}`, options)).toBe(file);
  expect(sent).toBe(0);
});

test.each<[string, RequestListener, RegExp]>([
  ['403', (_, response) => response.writeHead(403).end(), /^The model hub refused/],
  ['404', (_, response) => response.writeHead(404).end(), /^The model hub refused/],
  ['nothing', (_, response) => response.destroy(), /^The model hub refused/],
  ['500', (_, response) => response.writeHead(500).end(), /^The download of/],
])('a hub that answers %s is named as the cause', async (_, listener, cause) => {
  await expect(fetchModel(NAME, await useHub(listener))).rejects.toThrow(cause);
});

test('without a model the coach says why, offers ways out and fails reviews', async () => {
  await useHub((_, response) => response.writeHead(403).end());
  const lines: string[] = [];
  const coach = openCoach({ model: NAME }, (line) => lines.push(line));
  onTestFinished(() => coach.close());
  expect(await coach.health()).toEqual({ ready: false, cause: 'Loading the model.' });
  await vi.waitFor(() => expect(lines.join(' ')).toMatch(/^The model hub refused.*MODEL_URL/), 25_000);
  expect(await coach.health()).toEqual({ ready: false, cause: lines[0] });
  await expect(coach.review(SUBMISSION, LIMITS)).rejects.toMatchObject({ code: 'model_unavailable' });
});

test('a missing file is not taken for a hub name', async () => {
  const options = await useHub((_, response) => response.writeHead(403).end());
  await expect(fetchModel('models/gone.gguf', options)).rejects.toThrow(/^MODEL is neither/);
});

test('the default steps down on a slow machine, and says so', () => {
  expect(defaultModel({ cores: 2, gpuBytes: 0 }).notice).toContain('steps down');
  expect(defaultModel({ cores: 4, gpuBytes: 0 }).uri).toContain('SmolLM3-3B');
});
