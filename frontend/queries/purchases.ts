import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { fetchIsPreview } from '@/api/client';
import type { Billing, Ownership, Purchase, PurchaseResult } from '@/device/billing/billing';
import { createLocalBilling, type LocalBilling } from '@/device/billing/local';
import { openStoreBilling } from '@/device/billing/storefront';
import { IS_PHONE_PREVIEW } from '@/device/config';
import { ONLY } from '@/storage/collection';
import { queryClient } from './client';
import { currentEntitlement, currentReceipt, receipts, updateEntitlement } from './entitlement';
import { showToast } from './toast';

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

async function unlock({ receipt, purchasedAt }: Purchase): Promise<void> {
  if (currentEntitlement().isPro && currentReceipt() === receipt) return;
  await receipts.keep(ONLY, receipt);
  await updateEntitlement((entitlement) => ({ ...entitlement, isPro: true, purchasedAt }));
}

export async function buyPro(): Promise<PurchaseResult['status']> {
  const result = (await (await openBilling())?.purchasePro()) ?? { status: 'failure' };
  if (result.status === 'success') await unlock(result);
  return result.status;
}

const RESTORE_RESULTS: Record<Ownership['status'], Parameters<typeof showToast>> = {
  owned: ['Purchase restored. Pro is unlocked.'],
  notOwned: ['No purchase was found for this store account.', 'info'],
  pending: ['Your purchase is still waiting for approval.', 'info'],
  unknown: ["The store couldn't be checked, so nothing has changed. Try again later.", 'error'],
};

/** Re-checks the purchase, says what was found, and resolves to whether Pro is owned. */
export async function restorePro(): Promise<boolean> {
  const ownership = (await (await openBilling())?.restore()) ?? { status: 'unknown' };
  showToast(...RESTORE_RESULTS[ownership.status]);
  if (ownership.status === 'owned') await unlock(ownership);
  if (ownership.status === 'notOwned') {
    await updateEntitlement((entitlement) => ({ ...entitlement, isPro: false, purchasedAt: null }));
    await receipts.keep(ONLY, null);
  }
  return ownership.status === 'owned';
}

/** Picks up a purchase made elsewhere. It never takes Pro away: a signed-out store also reports none. */
export async function syncPurchase(): Promise<void> {
  const ownership = await (await openBilling())?.getEntitlement();
  if (ownership?.status === 'owned') await unlock(ownership);
}

/** Resolves to the way to stop watching. */
export async function watchPurchases(): Promise<(() => void) | undefined> {
  return (await openBilling())?.onPurchase((purchase) => void unlock(purchase));
}
