import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { grantPro } from '@nursing/shared/quota';
import { fetchIsPreview } from '@/api/client';
import type { Billing, Ownership, Purchase, PurchaseResult } from '@/device/billing/billing';
import { createLocalBilling, type LocalBilling } from '@/device/billing/local';
import { openStoreBilling } from '@/device/billing/storefront';
import { IS_PHONE_PREVIEW } from '@/device/config';
import { ONLY } from '@/storage/collection';
import { queryClient } from './client';
import { currentEntitlement, currentReceipt, receipts, updateEntitlement } from './entitlement';
import { showToast } from './toast';

const NEW_PURCHASE_MS = 2 * 60_000;

const STORE_SAYS: Record<Ownership['status'], Parameters<typeof showToast>> = {
  owned: ['Purchase restored. Pro is unlocked.'],
  notOwned: ['No purchase was found for this store account.', 'info'],
  refunded: ['The store refunded your purchase, so Pro has ended. Your writing is all here.', 'info'],
  pending: ['Your purchase is still waiting for approval.', 'info'],
  unknown: ["The store couldn't be checked, so nothing has changed. Try again later.", 'error'],
};

/** Null where purchases are unavailable. */
const billingQuery = queryOptions({
  queryKey: ['billing'],
  async queryFn(): Promise<Billing | LocalBilling | null> {
    const isPreview = Platform.OS === 'web' ? await fetchIsPreview() : IS_PHONE_PREVIEW;
    return isPreview ? createLocalBilling() : openStoreBilling();
  },
});

const openBilling = (): Promise<Billing | null> => queryClient.fetchQuery(billingQuery).catch(() => null);

export function useBilling(): UseQueryResult<Billing | LocalBilling | null> {
  return useQuery(billingQuery);
}

export function usePrice(): string | null {
  const { data } = useQuery({
    queryKey: ['price'],
    queryFn: async () => (await openBilling())?.getPrice() ?? null,
    staleTime: 0,
  });
  return data ?? null;
}

/** `isBought` is false where the purchase was only found, as by Restore. */
async function unlock({ receipt, purchasedAt }: Purchase, isBought: boolean): Promise<void> {
  if (currentEntitlement().isPro && currentReceipt() === receipt) return;
  // Buy also succeeds on a purchase that the account has owned for long.
  const isNew = isBought && Date.now() - Date.parse(purchasedAt) < NEW_PURCHASE_MS;
  await receipts.keep(ONLY, receipt);
  await updateEntitlement((entitlement, month) => grantPro(entitlement, month, { purchasedAt, isNew }));
}

async function lock(): Promise<void> {
  await updateEntitlement((entitlement) => ({ ...entitlement, isPro: false, purchasedAt: null }));
  await receipts.keep(ONLY, null);
}

/** Acts on what the store says unasked. Only a refund ends Pro here: a signed-out store also reports no purchase. */
async function follow(ownership: Ownership, isBought: boolean): Promise<void> {
  if (ownership.status === 'owned') await unlock(ownership, isBought);
  if (ownership.status === 'refunded' && currentEntitlement().isPro) {
    showToast(...STORE_SAYS.refunded);
    await lock();
  }
}

export async function buyPro(): Promise<PurchaseResult['status']> {
  const result = (await (await openBilling())?.purchasePro()) ?? { status: 'failure' };
  if (result.status === 'success') await unlock(result, true);
  return result.status;
}

/** Re-checks the purchase, says what was found, and resolves to whether Pro is owned. */
export async function restorePro(): Promise<boolean> {
  const ownership = (await (await openBilling())?.restore()) ?? { status: 'unknown' };
  showToast(...STORE_SAYS[ownership.status]);
  if (ownership.status === 'owned') await unlock(ownership, false);
  if (ownership.status === 'notOwned' || ownership.status === 'refunded') await lock();
  return ownership.status === 'owned';
}

/** Picks up a purchase or a refund made elsewhere. */
export async function syncPurchase(): Promise<void> {
  const ownership = await (await openBilling())?.getEntitlement();
  if (ownership) await follow(ownership, false);
}

/** Resolves to the way to stop watching. */
export async function watchPurchases(): Promise<(() => void) | undefined> {
  return (await openBilling())?.onChange((ownership) => void follow(ownership, true));
}
