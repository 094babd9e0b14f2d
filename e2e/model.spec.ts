import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ANSWER, expect, test } from './app';

const PORT = '8392';
const baseURL = `http://127.0.0.1:${PORT}`;
const DOWNLOAD_MS = 30 * 60_000;
const PREPARING = '"reason":"preparing"';

test.use({ baseURL });

let server;
let dataDir;

test.beforeAll(() => {
  dataDir = mkdtempSync(path.join(tmpdir(), 'model-test-'));
  const defaults = { DATABASE_URL: '', MODEL: '', MODEL_URL: '', MODEL_PROVIDER: '' };
  const env = { ...process.env, ...defaults, PORT, HOST: '127.0.0.1', DATA_DIR: dataDir };
  server = spawn(process.execPath, ['dist/server/preview.js'], { env, stdio: 'inherit' });
});

test.afterAll(() => {
  server.kill();
  rmSync(dataDir, { recursive: true, force: true });
});

test('a newcomer gets a true review from the default model', async ({ app }) => {
  test.setTimeout(DOWNLOAD_MS + 120_000);
  const health = () =>
    fetch(`${baseURL}/healthz`).then(
      (response) => (response.ok ? 'ready' : response.text()),
      () => ((server.exitCode ?? server.signalCode) === null ? PREPARING : 'The server stopped.'),
    );
  await expect.poll(health, { timeout: DOWNLOAD_MS }).not.toContain(PREPARING);
  expect(await health()).toBe('ready');

  await app.onboard();
  await app.write('difficult-patient');
  await app.tap('Submit');
  await expect(app.score()).toBeVisible({ timeout: 31_000 });
  await app.page.screenshot({ path: '.cache/screens/model/feedback.png' });

  const [{ score, criterionScores, worked, rewrite, safetyConcern }] = await app.records('attempt/');
  const quotes = criterionScores.flatMap(({ evidence }) => evidence ?? []);
  expect(score).toBeGreaterThan(20);
  expect(safetyConcern).toBeNull();
  expect(quotes.length).toBeGreaterThan(0);
  expect(quotes.filter((quote) => !ANSWER.includes(quote))).toEqual([]);
  expect(worked.join(' ')).not.toContain('stand-in');
  expect(rewrite).toMatch(/afraid|falling/);
});
