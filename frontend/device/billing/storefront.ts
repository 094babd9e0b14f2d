import Constants from 'expo-constants';
import type { GoogleReceipt } from '@nursing/shared/receipt';
import { loadStoreBilling, type StoreBillingModule, type StoreTransaction } from '@/modules/store-billing';
import type { Billing, Ownership, Purchase, PurchaseResult } from './billing';

function toPurchase({ signedData, signature, purchasedAt }: StoreTransaction): Purchase {
  return {
    receipt:
      signature === undefined
        ? signedData
        : JSON.stringify({ purchase: signedData, signature } satisfies GoogleReceipt),
    purchasedAt: new Date(purchasedAt).toISOString(),
  };
}

function ownershipOf(transactions: StoreTransaction[]): Ownership {
  const bought = transactions.find(({ state }) => state === 'purchased');
  if (bought) return { status: 'owned', ...toPurchase(bought) };
  const holds = (wanted: StoreTransaction['state']): boolean =>
    transactions.some(({ state }) => state === wanted);
  if (holds('pending')) return { status: 'pending' };
  // An unverified transaction proves nothing either way, so it must not cost a buyer Pro.
  if (holds('unverified')) return { status: 'unknown' };
  return { status: holds('revoked') ? 'refunded' : 'notOwned' };
}

function needsFinishing({ state, isFinished }: StoreTransaction): boolean {
  return !isFinished && (state === 'purchased' || state === 'revoked');
}

function createStoreBilling(store: StoreBillingModule, productId: string): Billing {
  let openPurchase: Promise<PurchaseResult> | undefined;

  /**
   * Google refunds a purchase that goes three days unacknowledged. Every sighting tries, so a failure is
   * made good at the next launch or resume, and Pro never waits for it.
   */
  function accept(transactions: StoreTransaction[]): Ownership {
    const ours = transactions.filter(({ productIds }) => productIds.includes(productId));
    for (const { id } of ours.filter(needsFinishing)) store.finish(id).catch(() => undefined);
    return ownershipOf(ours);
  }

  function getEntitlement(): Promise<Ownership> {
    return store
      .getTransactions()
      .then(accept)
      .catch(() => ({ status: 'unknown' }));
  }

  async function buy(): Promise<PurchaseResult> {
    const result = await store.buy(productId).catch(() => null);
    if (result?.outcome === 'cancelled') return { status: 'cancel' };
    if (result?.outcome === 'pending') return { status: 'pending' };
    // An error can mean "already owned", or that the reply was lost after the charge.
    const ownership = result?.transactions.length ? accept(result.transactions) : await getEntitlement();
    if (ownership.status === 'owned') return { ...ownership, status: 'success' };
    return { status: ownership.status === 'pending' ? 'pending' : 'failure' };
  }

  return {
    getPrice: () => store.getPrice(productId).catch(() => null),
    getEntitlement,
    purchasePro() {
      openPurchase ??= buy()
        .catch((): PurchaseResult => ({ status: 'failure' }))
        .finally(() => (openPurchase = undefined));
      return openPurchase;
    },
    async restore() {
      const isSynced = await Promise.resolve(store.sync?.()).then(
        () => true,
        () => false,
      );
      const ownership = await getEntitlement();
      // Offline or signed out, the phone's own records can show a purchase but cannot rule one out.
      return ownership.status === 'notOwned' && !isSynced ? { status: 'unknown' } : ownership;
    },
    onChange(listener) {
      const subscription = store.addListener('onTransactions', ({ transactions }) => {
        const ownership = accept(transactions);
        if (ownership.status === 'owned') listener(ownership);
        // She may have bought again since the purchase that was refunded.
        if (ownership.status === 'refunded')
          void getEntitlement().then((now) => listener(now.status === 'owned' ? now : ownership));
      });
      return () => subscription.remove();
    },
  };
}

/** The phone's own store, or null in a build without the native module. */
export function openStoreBilling(): Billing | null {
  const store = loadStoreBilling();
  const productId: unknown = Constants.expoConfig?.extra?.productId;
  return store && typeof productId === 'string' ? createStoreBilling(store, productId) : null;
}
