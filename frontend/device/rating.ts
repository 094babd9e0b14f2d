import * as StoreReview from 'expo-store-review';

/** Shows the store's own rating prompt. False where there is none. */
export async function askForRating(): Promise<boolean> {
  if (!(await StoreReview.isAvailableAsync())) return false;
  await StoreReview.requestReview();
  return true;
}
