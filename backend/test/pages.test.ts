import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { noticesFor } from '@nursing/shared/notices';
import { Ajv2020 } from 'ajv/dist/2020';
import { describe, expect, it } from 'vitest';
import { compressFolder } from '../../scripts/compress';
import { standIn } from '../src/stand-in/scripted-coach';
import { tempFolder } from './support/folders';
import { aRequest, post } from './support/requests';
import { testServer } from './support/servers';

describe('the web build', () => {
  const HASH = '0123456789abcdef'.repeat(2);
  const BUNDLE = `/entry-${HASH}.js`;
  const FONT = `/assets/node_modules/font.${HASH}.ttf`;

  async function serveBuild() {
    const folder = tempFolder();
    const webRoot = path.join(folder, 'web');
    mkdirSync(path.join(webRoot, path.dirname(FONT)), { recursive: true });
    for (const file of ['/index.html', BUNDLE, FONT, '/../outside.txt']) writeFileSync(webRoot + file, file);
    await compressFolder(webRoot);
    return (await testServer({ webRoot })).url;
  }

  it.each([
    [BUNDLE, 'gzip, br', 'br', 'javascript'],
    [BUNDLE, 'gzip', 'gzip', 'javascript'],
    [BUNDLE, 'identity', null, 'javascript'],
    [FONT, 'br', 'br', 'font/ttf'],
  ])('sends %s for good, to a client that accepts %s', async (file, accepts, encoding, type) => {
    const response = await fetch((await serveBuild()) + file, { headers: { 'accept-encoding': accepts } });
    expect(await response.text()).toBe(file);
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('content-type')).toContain(type);
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
  });

  it.each(['/', '/library', '/assets', '/questions/why?from=a.b'])('opens the app at %s', async (route) => {
    const response = await fetch((await serveBuild()) + route);
    expect([response.status, await response.text()]).toEqual([200, '/index.html']);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  });

  it.each(['/gone.js', '/v1/unknown', '/v1/reviews'])('has nothing at %s', async (route) => {
    const response = await fetch((await serveBuild()) + route);
    expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
  });

  it.each(['/library', BUNDLE, '/privacy', '/v1/unknown'])(
    'sends security headers with %s',
    async (route) => {
      const { headers } = await fetch((await serveBuild()) + route);
      expect(headers.get('x-content-type-options')).toBe('nosniff');
      expect(headers.get('content-security-policy')).toContain("script-src 'self'");
      expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
    },
  );

  it('serves nothing from outside its folder', async () => {
    expect((await fetch(`${await serveBuild()}/..%2foutside.txt`)).ok).toBe(false);
  });
});

it.each(['/privacy', '/terms', '/disclaimer'])('publishes %s with no outside resource', async (route) => {
  const page = await (await fetch((await testServer()).url + route)).text();
  expect(page).toContain(noticesFor().find(({ id }) => id === 'privacy')!.body);
  expect(page).not.toMatch(/src=|href=|url\(/);
});

it.each([
  [{}, 'runs on this server', 'third party'],
  [
    { MODEL_URL: 'https://me:secret@api.example.com/v1' },
    'at api.example.com, which may be a third',
    'secret',
  ],
  [{ MODEL_URL: 'http://127.0.0.1:9/v1' }, 'a separate AI service, which may be a third', '127.0.0.1'],
  [{ MODEL_URL: 'http://127.0.0.1:9/v1', MODEL_PROVIDER: 'A&B <One>' }, '(A&amp;B &lt;One>)', 'runs on this'],
  [{ REPORT_EMAIL: 'help@example.com' }, 'to help@example.com', 'no contact address'],
])('with %j, the privacy policy says "%s"', async (env, said, unsaid) => {
  const page = await (await fetch(`${(await testServer({ env })).url}/privacy`)).text();
  expect(page).toContain(said);
  expect(page).not.toContain(unsaid);
});

it('is unhealthy, with the cause, until the coach is ready', async () => {
  let ready = false;
  const details = { reason: 'preparing', progress: 40 } as const;
  const health = async () => (ready ? { ready } : { ready, cause: 'The model is loading.', details });
  const { url } = await testServer({ coach: { ...standIn().coach, health } });
  const response = await fetch(`${url}/healthz`);
  expect([response.status, (await response.json()).error]).toEqual([
    503,
    { code: 'model_unavailable', message: 'The model is loading.', ...details },
  ]);
  expect((await fetch(`${url}/healthz/`)).status).toBe(503);
  ready = true;
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
});

it('describes in OpenAPI what it really takes and gives', async () => {
  const { url } = await testServer();
  const { requestBody, responses } = (await (await fetch(`${url}/openapi.json`)).json()).paths['/v1/reviews']
    .post;
  const ajv = new Ajv2020({ validateFormats: false });
  const fits = (part: typeof requestBody, value: unknown) =>
    ajv.validate(part.content['application/json'].schema, value);

  expect(fits(requestBody, aRequest())).toBe(true);
  expect(fits(requestBody, aRequest({ rubric: [] }))).toBe(false);
  for (const [body, script] of [[aRequest(), 'unsafe'], [aRequest(), '402'], [aRequest(), '500'], [{}]]) {
    const { outcome, reply } = await post(url, body, { 'x-stand-in': script ?? '' });
    expect(fits(responses[parseInt(outcome)], reply), outcome).toBe(true);
  }
});
