/** A cookie, so that the purchase outlives the app's storage as a store's record would. */
const PREFIX = 'local-store-purchase=';
const YEAR_SECONDS = 365 * 24 * 60 * 60;

export function readLocalPurchase(): Promise<string | null> {
  const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(PREFIX));
  return Promise.resolve(cookie ? decodeURIComponent(cookie.slice(PREFIX.length)) : null);
}

export function writeLocalPurchase(record: string): Promise<void> {
  document.cookie = `${PREFIX}${encodeURIComponent(record)}; path=/; max-age=${YEAR_SECONDS}; samesite=strict`;
  return Promise.resolve();
}
