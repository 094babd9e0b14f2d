export interface Purchase {
  /** In one of the forms that `@nursing/shared/receipt` describes. */
  receipt: string;
  purchasedAt: string;
}

export type PurchaseResult =
  ({ status: 'success' } & Purchase) | { status: 'cancel' | 'failure' | 'pending' };

/** `unknown` means that the store could not be asked. */
export type Ownership =
  ({ status: 'owned' } & Purchase) | { status: 'notOwned' | 'refunded' | 'pending' | 'unknown' };

/** The one lifetime purchase. No method rejects. */
export interface Billing {
  /** In the store's own words, or null if it cannot be had. */
  getPrice(): Promise<string | null>;
  purchasePro(): Promise<PurchaseResult>;
  /** May ask the user to sign in, so it runs only on a tap. */
  restore(): Promise<Ownership>;
  /** Silent. It runs at launch and on each return to the app. */
  getEntitlement(): Promise<Ownership>;
  /** Reports a refund, or a purchase that completes later. Returns the way to stop. */
  onChange(listener: (ownership: Ownership) => void): () => void;
}
