/**
 * A receipt is one string in one of three forms: Apple's signed transaction (a JWS) as it is, Google's
 * purchase and signature as JSON, or a preview's local receipt.
 */

export const LOCAL_RECEIPT_PREFIX = 'local:';

export interface GoogleReceipt {
  /** The purchase JSON exactly as Play Billing signed it. */
  purchase: string;
  /** Base64. */
  signature: string;
}
