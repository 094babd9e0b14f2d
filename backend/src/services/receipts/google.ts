import { type KeyObject, verify } from 'node:crypto';
import type { GoogleReceipt } from '@nursing/shared/receipt';

export interface GoogleStore {
  publicKey: KeyObject;
  packageName: string;
  productId: string;
}

/** Google signs pending purchases too; their state is 4. */
const BOUGHT = 0;

/** The purchase's id, or null for a receipt that does not prove one. Throws on one that cannot be read. */
export function googlePurchaseId(receipt: string, store: GoogleStore): string | null {
  const { purchase, signature } = JSON.parse(receipt) as GoogleReceipt;
  if (typeof purchase !== 'string' || typeof signature !== 'string') return null;
  if (!verify('RSA-SHA1', Buffer.from(purchase), store.publicKey, Buffer.from(signature, 'base64')))
    return null;

  const signed = JSON.parse(purchase) as Record<string, unknown>;
  const proven =
    signed.packageName === store.packageName &&
    [signed.productIds ?? signed.productId].flat().includes(store.productId) &&
    signed.purchaseState === BOUGHT &&
    typeof signed.purchaseToken === 'string';
  return proven ? `google:${signed.purchaseToken}` : null;
}
