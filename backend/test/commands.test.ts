import { readdirSync, readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it, vi } from 'vitest';
import { completion, serve } from './coach/fixtures';
import { tempFolder } from './support/folders';
import { aRequest, localReceipt, MARKER, post } from './support/requests';
import { eventually, launch } from './support/servers';

vi.setConfig({ testTimeout: 90_000 });

/** Settings for a loopback model server that passes the health probe, and meets each review as it is told. */
async function withModel(review: (body: string, response: ServerResponse) => unknown) {
  const url = await serve(async (request, response) => {
    const body = await text(request);
    if (JSON.parse(body).response_format) review(body, response);
    else response.end(JSON.stringify(completion('OK').body));
  });
  return { DATA_DIR: tempFolder(), MODEL_URL: `${url}/v1` };
}

const failWithEcho = (body: string, response: ServerResponse) => response.writeHead(500).end(body);

async function whenReady(server: ReturnType<typeof launch>) {
  const url = await server.url();
  await eventually(async () => expect((await fetch(`${url}/healthz`)).status).toBe(200));
  return url;
}

it.each([
  ['main', false, '403 receipt_invalid'],
  ['preview', true, '503 model_unavailable'],
] as const)('%s has preview %s, and no stand-in', async (entry, preview, withLocalReceipt) => {
  const url = await whenReady(launch(entry, { ...(await withModel(failWithEcho)), STAND_IN: '402' }));
  expect(await (await fetch(`${url}/v1/preview`)).json()).toEqual({ preview });
  expect((await post(url, aRequest({ receipt: localReceipt() }))).outcome).toBe(withLocalReceipt);
  expect((await post(url, aRequest(), { 'x-stand-in': '402' })).outcome).toBe('503 model_unavailable');
});

it('answers busy, not timeout, to more reviews than the model can finish', async () => {
  const url = await whenReady(launch('main', await withModel(() => undefined)));
  const clients = Array.from({ length: 200 }, () => new AbortController());
  const sent = clients.map(({ signal }) => post(url, aRequest(), {}, signal));
  // The model has finished nothing, so this refusal waited for no review.
  expect((await Promise.race(sent)).outcome).toBe('503 busy');
  for (const client of clients) client.abort();
  await Promise.allSettled(sent);
});

it.each(['main', 'stand-in/main'] as const)('%s puts no user text in any log or file', async (entry) => {
  const folder = tempFolder();
  const env = { ...(await withModel(failWithEcho)), DATA_DIR: folder, HOME: folder, TMPDIR: folder };
  const server = launch(entry, { ...env, TSX_DISABLE_CACHE: '1' });
  const url = await whenReady(server);
  const request = aRequest({ prompt: `Why ${MARKER}?` });
  await post(url, request, { 'idempotency-key': MARKER });
  await post(url, request, { 'x-stand-in': '500' });
  await post(url, { ...request, answer: `${MARKER} in room 12` });
  await post(url, `{"answer": ${MARKER}`);
  await fetch(`${url}/${MARKER}%zz`);
  await server.stop('SIGKILL');

  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((file) => file.isFile());
  expect(files.map(({ name }) => name)).toContain('ledger.sqlite-wal');
  expect(server.output().match(/"msg":"review"/g)).toHaveLength(4);
  const written = files.map(({ parentPath, name }) => readFileSync(path.join(parentPath, name), 'latin1'));
  for (const secret of [MARKER, request.installId])
    expect([server.output(), ...written].filter((content) => content.includes(secret))).toEqual([]);
});

it('exits with the mistakes in its settings, and no stack', async () => {
  const server = launch('main', { PORT: 'eighty', MODEL_URL: 'nowhere' });
  expect(await server.exited).toBe(1);
  expect(server.output().trim().split('\n').sort()).toEqual([
    expect.stringMatching(/^MODEL_URL must/),
    expect.stringMatching(/^PORT must/),
  ]);
});
