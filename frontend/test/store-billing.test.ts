import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { openStoreBilling } from '@/device/billing/storefront';
import type { BuyResult, StoreTransaction } from '@/modules/store-billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { productId: 'pro' } } }));

const isApple = Platform.OS === 'ios';
const GOOGLE_JSON = '{"productId":"pro",  "purchaseState":0}';
const PURCHASE = {
  receipt: isApple ? 'head.body.mark' : JSON.stringify({ purchase: GOOGLE_JSON, signature: 'c2ln' }),
  purchasedAt: '2027-01-05T10:00:00.000Z',
};

const transaction = (changes: Partial<StoreTransaction> = {}): StoreTransaction => ({
  id: 'first',
  productIds: ['pro'],
  state: 'purchased',
  purchasedAt: Date.parse(PURCHASE.purchasedAt),
  ...(isApple
    ? { signedData: 'head.body.mark' }
    : { signedData: GOOGLE_JSON, signature: 'c2ln', isFinished: false }),
  ...changes,
});

function open(held: StoreTransaction[] = []) {
  type Listener = (update: { transactions: StoreTransaction[] }) => void;
  const listeners = new Set<Listener>();
  const native = {
    getPrice: jest.fn<Promise<string | null>, [string]>().mockResolvedValue('$29.99'),
    buy: jest
      .fn<Promise<BuyResult>, [string]>()
      .mockResolvedValue({ outcome: 'completed', transactions: [transaction()] }),
    getTransactions: jest.fn().mockResolvedValue(held),
    finish: jest.fn().mockResolvedValue(undefined),
    sync: isApple ? jest.fn().mockResolvedValue(undefined) : undefined,
    addListener(event: string, listener: Listener) {
      if (event === 'onTransactions') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => (name === 'StoreBilling' ? native : null));
  const emit = (...transactions: StoreTransaction[]) => listeners.forEach((hear) => hear({ transactions }));
  return { native, emit, billing: openStoreBilling()! };
}

test('there is no billing without the native module', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  expect(openStoreBilling()).toBeNull();
});

test('the price is the store’s own text', async () => {
  const { native, billing } = open();
  expect(await billing.getPrice()).toBe('$29.99');
  expect(native.getPrice).toHaveBeenCalledWith('pro');
});

test('no method rejects when the store is down', async () => {
  const { native, billing } = open();
  for (const call of [native.getPrice, native.buy, native.getTransactions, native.sync]) {
    call?.mockRejectedValue(new Error('down'));
  }
  expect(await billing.getPrice()).toBeNull();
  expect(await billing.purchasePro()).toEqual({ status: 'failure' });
  expect(await billing.restore()).toEqual({ status: 'unknown' });
  expect(await billing.getEntitlement()).toEqual({ status: 'unknown' });
});

describe('buying', () => {
  test('gives the receipt in the server’s form and finishes the transaction', async () => {
    const { native, billing } = open();
    expect(await billing.purchasePro()).toEqual({ status: 'success', ...PURCHASE });
    expect(native.buy).toHaveBeenCalledWith('pro');
    expect(native.finish.mock.calls).toEqual([['first']]);
  });

  test.each<[string, string, BuyResult]>([
    ['a cancelled sheet', 'cancel', { outcome: 'cancelled', transactions: [] }],
    ['Ask to Buy', 'pending', { outcome: 'pending', transactions: [] }],
    [
      'a slow payment',
      'pending',
      { outcome: 'completed', transactions: [transaction({ state: 'pending' })] },
    ],
    ['a forgery', 'failure', { outcome: 'completed', transactions: [transaction({ state: 'unverified' })] }],
    [
      'another product',
      'failure',
      { outcome: 'completed', transactions: [transaction({ productIds: ['x'] })] },
    ],
    ['an empty reply', 'failure', { outcome: 'completed', transactions: [] }],
  ])('%s ends in %s and finishes nothing', async (_, status, result) => {
    const { native, billing } = open();
    native.buy.mockResolvedValue(result);
    expect(await billing.purchasePro()).toEqual({ status });
    expect(native.finish).not.toHaveBeenCalled();
  });

  test.each([
    ['purchased', { status: 'success', ...PURCHASE }],
    ['pending', { status: 'pending' }],
  ] as const)('"already owned" follows the %s transaction that the store holds', async (state, expected) => {
    const { native, billing } = open([transaction({ state })]);
    native.buy.mockRejectedValue(new Error('already owned'));
    expect(await billing.purchasePro()).toEqual(expected);
  });

  test('a double tap opens one sheet, and a later tap opens another', async () => {
    const { native, billing } = open();
    await Promise.all([billing.purchasePro(), billing.purchasePro()]);
    expect(native.buy).toHaveBeenCalledTimes(1);
    await billing.purchasePro();
    expect(native.buy).toHaveBeenCalledTimes(2);
  });

  test('does not wait for the transaction to be finished', async () => {
    const { native, billing } = open();
    native.finish.mockReturnValue(new Promise(() => undefined));
    expect((await billing.purchasePro()).status).toBe('success');
  });

  test('a failed acknowledgement is retried on resume until the store has it', async () => {
    const { native, billing } = open([transaction()]);
    native.finish.mockRejectedValueOnce(new Error('offline'));
    expect((await billing.purchasePro()).status).toBe('success');
    await billing.getEntitlement();
    expect(native.finish).toHaveBeenCalledTimes(2);

    native.getTransactions.mockResolvedValue([transaction({ isFinished: true })]);
    await billing.getEntitlement();
    expect(native.finish).toHaveBeenCalledTimes(2);
  });
});

describe.each(['getEntitlement', 'restore'] as const)('%s', (method) => {
  test.each([
    ['nothing', [], { status: 'notOwned' }],
    ['a purchase', [transaction()], { status: 'owned', ...PURCHASE }],
    ['a pending purchase', [transaction({ state: 'pending' })], { status: 'pending' }],
    ['a refund', [transaction({ state: 'revoked' })], { status: 'refunded' }],
    [
      'a refund, then a purchase',
      [transaction({ state: 'revoked' }), transaction()],
      { status: 'owned', ...PURCHASE },
    ],
    ['an unverified purchase', [transaction({ state: 'unverified' })], { status: 'unknown' }],
    ['another product', [transaction({ productIds: ['x'] })], { status: 'notOwned' }],
  ])('when the store holds %s', async (_, held, expected) => {
    expect(await open(held).billing[method]()).toEqual(expected);
  });
});

if (isApple) {
  test('only a restore asks the user to sign in, and it reads what that brought', async () => {
    const { native, billing } = open();
    native.sync!.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      native.getTransactions.mockResolvedValue([transaction()]);
    });
    expect((await billing.getEntitlement()).status).toBe('notOwned');
    expect(native.sync).not.toHaveBeenCalled();
    expect((await billing.restore()).status).toBe('owned');
  });

  test.each([
    ['unknown', []],
    ['owned', [transaction()]],
  ])('a restore whose sign-in fails can be %s, but never "not owned"', async (status, held) => {
    const { native, billing } = open(held);
    native.sync!.mockRejectedValue(new Error('cancelled'));
    expect((await billing.restore()).status).toBe(status);
  });
}

describe('updates', () => {
  test('an approved purchase is reported and finished, until the listener stops', () => {
    const { native, emit, billing } = open();
    const listener = jest.fn();
    const stop = billing.onChange(listener);
    emit(transaction());
    stop();
    emit(transaction({ id: 'second' }));
    expect(listener.mock.calls).toEqual([[{ status: 'owned', ...PURCHASE }]]);
    expect(native.finish.mock.calls).toEqual([['first']]);
  });

  test('of the rest, only a refund is reported and finished', async () => {
    const { native, emit, billing } = open();
    const listener = jest.fn();
    billing.onChange(listener);
    for (const state of ['pending', 'unverified', 'revoked'] as const)
      emit(transaction({ id: state, state }));
    emit(transaction({ productIds: ['x'] }));
    await new Promise((resolve) => setTimeout(resolve));
    expect(listener.mock.calls).toEqual([[{ status: 'refunded' }]]);
    expect(native.finish.mock.calls).toEqual([['revoked']]);
  });
});
