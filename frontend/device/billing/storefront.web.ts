import type { Billing } from './billing';

/** A browser has no app store. */
export function openStoreBilling(): Billing | null {
  return null;
}
