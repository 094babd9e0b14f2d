import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it, vi } from 'vitest';
import { testServer } from './support/servers';

// Shorter than both the review deadline and Node's default check for timeouts, which these must not wait for.
vi.setConfig({ testTimeout: 20_000 });

const HALF_HEADERS = 'POST /v1/reviews HTTP/1.1\r\nHost: test\r\n';
const HALF_BODY = `${HALF_HEADERS}Content-Type: application/json\r\nContent-Length: 99\r\n\r\n{`;

async function stall(url: string, sent: string) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  await once(socket, 'connect');
  socket.write(sent);
  return socket;
}

it.each([HALF_HEADERS, HALF_BODY])('ends a stalled upload (%#)', async (sent) => {
  const { url } = await testServer({ uploadTimeoutMs: 200 });
  expect(await text(await stall(url, sent))).toContain('408 Request Timeout');
});

it('closes without waiting for connections that have no review under way', async () => {
  const { url, close } = await testServer({ uploadTimeoutMs: 60_000 });
  const sockets = await Promise.all(['', HALF_HEADERS, HALF_BODY].map((sent) => stall(url, sent)));
  await fetch(`${url}/healthz`);
  await close();
  expect(await Promise.all(sockets.map(text))).toEqual(['', '', '']);
});
