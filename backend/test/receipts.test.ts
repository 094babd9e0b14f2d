import { describe, expect, it } from 'vitest';
import { createReceiptCheck } from '../src/services/receipts/receipts';
import { readSettings } from '../src/settings';
import { aRequest, localReceipt, post, tally } from './support/requests';
import { testServer } from './support/servers';
import {
  appleChain,
  appleReceipt,
  googleReceipt,
  newPlayKeys,
  newRoot,
  storeSettings,
} from './support/stores';

const check = (receipt: string) => createReceiptCheck(readSettings(storeSettings()).stores, false)(receipt);
const REFUSED = { code: 'receipt_invalid' };
const encode = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

describe('App Store receipts', () => {
  it('accepts production and sandbox, as separate purchases', async () => {
    expect(await check(await appleReceipt())).toBe('apple:Production:2000001');
    expect(await check(await appleReceipt({ environment: 'Sandbox' }))).toBe('apple:Sandbox:2000001');
  });

  it.each(
    Object.entries({
      'another app': () => appleReceipt({ bundleId: 'other' }),
      'another product': () => appleReceipt({ productId: 'other' }),
      'a revoked purchase': () => appleReceipt({ revocationDate: 1 }),
      'a simulator’s purchase': () => appleReceipt({ environment: 'Xcode' }),
      'no purchase id': () => appleReceipt({ originalTransactionId: undefined }),
      'a date after the certificate’s': () => appleReceipt({ signedDate: Date.parse('2023-01-01') }),
      'a date before the certificate’s': () => appleReceipt({ signedDate: Date.parse('2019-01-01') }),
      'another root': async () => appleReceipt({}, await appleChain({ root: await newRoot() })),
      'a leaf from another chain': async () =>
        appleReceipt({}, [(await appleChain())[0], ...(await appleChain()).slice(1)]),
      'a short chain': async () => appleReceipt({}, (await appleChain()).slice(0, 2)),
      'a leaf not meant for receipts': async () => appleReceipt({}, await appleChain({ leafOid: '1.2.3' })),
      'another kind of intermediate': async () =>
        appleReceipt({}, await appleChain({ intermediateOid: '1.2.3' })),
      'an intermediate that may not issue': async () =>
        appleReceipt({}, await appleChain({ intermediateIsCa: false })),
      'an altered payload': async () => {
        const [header, , signature] = (await appleReceipt()).split('.');
        const [, payload] = (await appleReceipt({ originalTransactionId: '9' })).split('.');
        return [header, payload, signature].join('.');
      },
      'no signature': async () => {
        const x5c = (await appleChain()).map(({ der }) => der);
        return `${encode({ alg: 'none', x5c })}.${(await appleReceipt()).split('.')[1]}.`;
      },
    }),
  )('refuses %s', async (_name, make) => {
    await expect(check(await make())).rejects.toMatchObject(REFUSED);
  });
});

describe('Google Play receipts', () => {
  it('accepts a bought product, under either name for the field', async () => {
    expect(await check(googleReceipt())).toBe('google:token-1');
    expect(await check(googleReceipt({ productId: undefined, productIds: ['pro'] }))).toBe('google:token-1');
  });

  it.each([
    ['another app', googleReceipt({ packageName: 'other' })],
    ['another product', googleReceipt({ productId: 'pro-max' })],
    ['a pending purchase', googleReceipt({ purchaseState: 4 })],
    ['a cancelled purchase', googleReceipt({ purchaseState: 1 })],
    ['an altered purchase', googleReceipt().replace('token-1', 'token-2')],
    ['another key', googleReceipt({}, newPlayKeys())],
  ])('refuses %s', async (_name, receipt) => {
    await expect(check(receipt)).rejects.toMatchObject(REFUSED);
  });
});

it.each(['x', '{', '{}', '{"purchase":1,"signature":[]}', 'a.b.c'])('refuses %s', async (receipt) => {
  await expect(check(receipt)).rejects.toMatchObject(REFUSED);
});

it('accepts a local receipt only in a preview', async () => {
  const receipt = localReceipt();
  expect(await createReceiptCheck({}, true)(receipt)).toBe(receipt);
  await expect(createReceiptCheck({}, true)('local:anything')).rejects.toMatchObject(REFUSED);
  await expect(check(receipt)).rejects.toMatchObject(REFUSED);
});

it('refuses the receipts of a store that is not set up', async () => {
  for (const receipt of [googleReceipt(), await appleReceipt()])
    await expect(createReceiptCheck({}, true)(receipt)).rejects.toMatchObject(REFUSED);
});

it('shares one allowance among all the installs and copies of a purchase', async () => {
  const { url } = await testServer({ env: storeSettings(), preview: false });
  const copies = [await appleReceipt(), await appleReceipt({ transactionId: '2000002' })];
  const results = await Promise.all(
    Array.from({ length: 101 }, (_, index) => post(url, aRequest({ receipt: copies[index % 2] }))),
  );
  // Two months are open for a day around each month's turn.
  const served = 50 * new Set(results.flatMap(({ reply }) => reply.month ?? [])).size;
  expect(tally(results)).toEqual({ 200: served, '402 quota_spent': 101 - served });
  expect((await post(url, aRequest({ receipt: googleReceipt() }))).reply.remaining).toBe(49);
});
