import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { loadStoreBilling } from '@/modules/store-billing';
import {
  launchOnboarded,
  press,
  replyWith,
  returnToApp,
  secret,
  settle,
  stored,
  submitAnswer,
} from './launch';

jest.mock('@/modules/store-billing', () => ({ loadStoreBilling: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'app', extra: { productId: 'pro' } } }));

const transaction = (state, purchasedAt = Date.parse('2026-11-01')) => ({
  id: `${state}-${purchasedAt}`,
  productIds: ['pro'],
  signedData: `signed-${purchasedAt}`,
  state,
  purchasedAt,
});

let held;
let report;
beforeEach(() => {
  held = [];
  loadStoreBilling.mockReturnValue({
    getPrice: async () => '$29.99',
    buy: async () => ({
      outcome: 'completed',
      transactions: [held[0] ?? transaction('purchased', Date.now())],
    }),
    getTransactions: async () => held,
    finish: async () => undefined,
    addListener(_, listener) {
      report = (...transactions) => act(async () => listener({ transactions }));
      return { remove() {} };
    },
  });
});

async function openPaywall(params) {
  await launchOnboarded();
  await settle(1000);
  act(() => router.push({ pathname: '/paywall', params }));
}

describe.each(['Buy Pro', 'Restore'])('%s', (button) => {
  test('opens what was locked in place of Paywall', async () => {
    await openPaywall({ next: '/resume-tips' });
    held = [transaction('purchased')];
    await press(button);
    expect(screen).toHavePathname('/resume-tips');
    await press('Back');
    expect(screen).toHavePathname('/');
  });

  test('of an old purchase shows no count until the server gives one', async () => {
    await openPaywall({ next: '/question/teamwork' });
    held = [transaction('purchased')];
    await press(button);
    await press('Practice');
    expect(screen.queryByText(/reviews left/)).toBeNull();
    await press('Back');
    replyWith(7, { remaining: 4, month: '2027-01' });
    await submitAnswer();
    expect(screen.getByText('4 reviews left this month')).toBeOnTheScreen();
  });
});

test.each(['https://example.com', '//example.com', '/\\example.com', 'mailto:a@example.com'])(
  'a new purchase has 50 reviews, and does not lead to %s',
  async (next) => {
    await openPaywall({ next });
    await press('Buy Pro');
    expect(screen.getByTestId('reviews-value')).toHaveTextContent('50');
  },
);

describe('a refund', () => {
  beforeEach(async () => {
    held = [transaction('purchased')];
    await launchOnboarded('/settings');
    await settle(1000);
  });

  test.each([
    ['reported while the app is open', () => report(...held)],
    ['found on coming back', returnToApp],
  ])('%s ends Pro', async (_, learn) => {
    held = [transaction('revoked')];
    await learn();
    await settle();
    expect(screen.getByText(/refunded your purchase/)).toBeOnTheScreen();
    expect(secret('entitlement').isPro).toBe(false);
    expect(await stored('receipt')).toEqual([]);
  });

  test('of an earlier purchase leaves Pro, as does a store that knows of none', async () => {
    await report(transaction('revoked', 1));
    held = [];
    await returnToApp();
    expect(secret('entitlement').isPro).toBe(true);
  });
});
