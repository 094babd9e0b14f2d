import { LOCAL_RECEIPT_PREFIX } from '@nursing/shared/receipt';
import { ReviewError } from '../review-error';
import { applePurchaseId, type AppleStore } from './apple';
import { googlePurchaseId, type GoogleStore } from './google';

export interface Stores {
  apple?: AppleStore;
  google?: GoogleStore;
}

/** Resolves to the purchase's own id, the same on every install, or rejects with `receipt_invalid`. */
export type CheckReceipt = (receipt: string) => Promise<string>;

const LOCAL_RECEIPT = new RegExp(`^${LOCAL_RECEIPT_PREFIX}[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}$`, 'i');

export function createReceiptCheck({ apple, google }: Stores, preview: boolean): CheckReceipt {
  async function purchaseId(receipt: string): Promise<string | null | undefined> {
    if (LOCAL_RECEIPT.test(receipt)) return preview ? receipt.toLowerCase() : null;
    if (receipt.startsWith('{')) return google && googlePurchaseId(receipt, google);
    return apple && applePurchaseId(receipt, apple);
  }

  return async (receipt) => {
    const id = await purchaseId(receipt).catch(() => null);
    if (!id) throw new ReviewError('receipt_invalid', 'The purchase could not be verified. Try Restore.');
    return id;
  };
}
