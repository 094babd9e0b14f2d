import { request as httpRequest } from 'node:http';
import { LIMITS } from '@nursing/shared/review';
import { parseReviewReply } from '@nursing/shared/review-reply';
import { describe, expect, it } from 'vitest';
import { ReviewError } from '../src/services/review-error';
import { sampleFeedback } from '../src/stand-in/sample';
import { aRequest, localReceipt, MARKER, post } from './support/requests';
import { eventually, heldCoach, testServer } from './support/servers';

const KEY = { 'idempotency-key': 'attempt' };

it('returns feedback that the app accepts, and counts down to 402', async () => {
  const { url } = await testServer();
  const request = aRequest();
  for (const remaining of [2, 1, 0])
    expect(parseReviewReply((await post(url, request)).reply, request.rubric)).toMatchObject({
      ...sampleFeedback(request),
      remaining,
      month: null,
    });
  expect((await post(url, request)).outcome).toBe('402 quota_spent');
  const shouted = { ...request, installId: request.installId.toUpperCase() };
  expect((await post(url, shouted)).outcome).toBe('402 quota_spent');
  expect((await post(url, { ...request, receipt: localReceipt() })).reply).toMatchObject({
    remaining: 49,
    month: expect.stringMatching(/^\d{4}-\d\d$/),
  });
});

describe('refuses, before the coach and without quoting the body,', () => {
  const nested = '['.repeat(30_000) + ']'.repeat(30_000);
  it.each([
    ['an identifier', aRequest({ answer: `${MARKER} MRN 4481923` }), '400 privacy'],
    ['a short answer', aRequest({ answer: MARKER }), '400 too_short'],
    ['a long answer', aRequest({ answer: `${MARKER} `.repeat(400) }), '400 invalid_request'],
    ['a wrong type', { ...aRequest(), rubric: MARKER }, '400 invalid_request'],
    ['too many lost keys', aRequest({ undelivered: Array(11).fill(MARKER) }), '400 invalid_request'],
    ['a lost key that is not text', { ...aRequest(), undelivered: [{ MARKER }] }, '400 invalid_request'],
    ['broken JSON', `{"answer": ${MARKER}}`, '400 invalid_request'],
    ['no body', '', '400 invalid_request'],
    ['null', 'null', '400 invalid_request'],
    ['a deeply nested body', nested, '400 invalid_request'],
    ['a deeply nested field', `{"answer":${nested}}`, '400 invalid_request'],
    ['a huge rubric', { ...aRequest(), rubric: Array(20_000).fill({}) }, '400 invalid_request'],
    ['an oversized body', aRequest({ answer: MARKER.padEnd(LIMITS.bodyBytes) }), '413 too_large'],
    ['a bad receipt', aRequest({ receipt: MARKER }), '403 receipt_invalid'],
  ])('%s', async (_name, body, expected) => {
    const { coach, reviews } = heldCoach();
    const { url, lines } = await testServer({ coach });
    const { outcome, reply } = await post(url, body);
    expect(outcome).toBe(expected);
    expect(JSON.stringify([reply, lines])).not.toContain(MARKER);
    expect(reviews).toEqual([]);
  });

  it.each(['text/plain', 'application/xml'])('a body sent as %s', async (type) => {
    const { url } = await testServer();
    expect((await post(url, aRequest(), { 'content-type': type })).outcome).toBe('400 invalid_request');
  });
});

it('refuses an oversized body on its declared length, without waiting for it', async () => {
  const { url } = await testServer();
  const headers = { 'content-type': 'application/json', 'content-length': 1e9 };
  const status = await new Promise((resolve, reject) =>
    httpRequest(`${url}/v1/reviews`, { method: 'POST', headers }, (response) => resolve(response.statusCode))
      .on('error', reject)
      .flushHeaders(),
  );
  expect(status).toBe(413);
});

it.each([
  [new ReviewError('malformed_reply', 'Unusable.'), '422 malformed_reply'],
  [new ReviewError('model_unavailable', 'Down.'), '503 model_unavailable'],
  [new ReviewError('busy', 'Busy.'), '503 busy'],
  [new SyntaxError(`Unexpected "${MARKER}"\n    at ${MARKER}`), '500 internal'],
  [Object.assign(new Error(MARKER), { code: 20 }), '500 internal'],
  [MARKER, '500 internal'],
])('neither counts nor quotes a failure of the coach (%#)', async (error, expected) => {
  const { coach, arrived } = heldCoach();
  const { url, lines } = await testServer({ coach });
  const request = aRequest();
  const failed = post(url, request);
  (await arrived(0)).fail(error);
  expect((await failed).outcome).toBe(expected);
  expect(JSON.stringify([(await failed).reply, lines])).not.toContain(MARKER);

  const next = post(url, request);
  (await arrived(1)).finish();
  expect((await next).reply.remaining).toBe(2);
});

it('gives 504 at the deadline, and counts nothing', async () => {
  const { url } = await testServer({ deadlineMs: 1500 });
  const request = aRequest();
  expect((await post(url, request, { 'x-stand-in': 'delay' })).outcome).toBe('504 timeout');
  expect((await post(url, request)).reply.remaining).toBe(2);
});

it('stops the coach when the client leaves, and counts nothing', async () => {
  const { coach, arrived } = heldCoach();
  const { url } = await testServer({ coach });
  const request = aRequest();
  const client = new AbortController();
  const left = post(url, request, {}, client.signal);
  const { signal } = await arrived(0);
  expect(signal.aborted).toBe(false);
  client.abort();
  await expect(left).rejects.toThrow();
  await eventually(() => expect(signal.aborted).toBe(true));

  const next = post(url, request);
  (await arrived(1)).finish();
  expect((await next).reply.remaining).toBe(2);
});

it('serves a Retry free while the first try runs and after it, but charges for other content', async () => {
  const { coach, arrived } = heldCoach();
  const { url } = await testServer({ coach });
  const request = aRequest();
  const both = [post(url, request, KEY), post(url, request, KEY)];
  for (const index of [1, 0]) (await arrived(index)).finish();
  expect((await Promise.all(both)).map(({ reply }) => reply.remaining)).toEqual([2, 2]);

  const retry = post(url, request, KEY);
  (await arrived(2)).finish();
  expect((await retry).reply.remaining).toBe(2);
  const edited = post(url, { ...request, answer: `${request.answer} It helped.` }, KEY);
  (await arrived(3)).finish();
  expect((await edited).reply.remaining).toBe(1);
});

it('charges nothing for lost replies when she edits her answer and sends it again', async () => {
  const { url } = await testServer();
  const request = aRequest({ undelivered: ['attempt'] });
  for (const word of ['', ' One.', ' Two.', ' Three.'])
    expect((await post(url, { ...request, answer: request.answer + word }, KEY)).reply.remaining).toBe(2);
});

it('says that it is the daily cap that makes it busy', async () => {
  const { url } = await testServer({ env: { FREE_REVIEWS_PER_DAY: '0' } });
  expect((await post(url, aRequest())).reply.error).toMatchObject({ code: 'busy', reason: 'daily_cap' });
});

it('gives a waiting request the place of a review that fails, not a 402', async () => {
  const { coach, arrived, reviews } = heldCoach();
  const { url } = await testServer({ coach });
  const request = aRequest();
  const all = Array.from({ length: 4 }, () => post(url, request));
  (await arrived(2)).fail(new ReviewError('malformed_reply', 'Unusable.'));
  await arrived(3);
  for (const review of reviews) review.finish();
  const outcomes = (await Promise.all(all)).map(({ outcome }) => outcome);
  expect(outcomes.sort()).toEqual(['200', '200', '200', '422 malformed_reply']);
});

describe('the rate limit', () => {
  async function outcomes(env: Record<string, string>, forwardedFor: string[]) {
    const { url } = await testServer({ env: { RATE_LIMIT_PER_MINUTE: '1', ...env } });
    const results = [];
    for (const address of forwardedFor)
      results.push((await post(url, aRequest(), { 'x-forwarded-for': address })).outcome);
    return results;
  }

  it('says when to come back, and leaves other routes alone', async () => {
    const { url } = await testServer({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
    await post(url, aRequest());
    expect((await post(url, aRequest())).headers.get('retry-after')).toMatch(/^\d+$/);
    expect((await fetch(`${url}/healthz`)).status).toBe(200);
  });

  it.each([{}, { TRUST_PROXY: '10.0.0.0/8' }])('ignores what a stranger forwards, with %j', async (env) => {
    expect(await outcomes(env, ['192.0.2.1', '192.0.2.2'])).toEqual(['200', '429 rate_limited']);
  });

  it.each([
    [['192.0.2.1:50001', '192.0.2.1:50002', '192.0.2.2:50001']],
    [['[2001:db8::1]:50001', '2001:db8::2', '[2001:db8:1::1]:50001']],
    [['192.0.2.1:1, 127.0.0.1:2', '192.0.2.1', '192.0.2.2:1, 127.0.0.1:2']],
  ])('ignores the ports in %j', async (forwardedFor) => {
    expect(await outcomes({ TRUST_PROXY: 'loopback' }, forwardedFor)).toEqual([
      '200',
      '429 rate_limited',
      '200',
    ]);
  });

  it('counts each client behind a trusted proxy, whatever address it claims', async () => {
    const forwardedFor = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1', '2001:db8::1', '2001:db8::2'];
    expect(await outcomes({ TRUST_PROXY: '127.0.0.1' }, forwardedFor)).toEqual([
      '200',
      '200',
      '429 rate_limited',
      '200',
      '429 rate_limited',
    ]);
  });
});
