import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cancelReminder } from '@/device/reminders';
import { eraseKinds } from '@/storage/collection';
import { attempts, failInterrupted } from './attempts';
import { days, openDay } from './daily';
import { entitlements, installIds, receipts } from './entitlement';
import { keptAnswers } from './kept';
import { abandonLeftMocks, mocks } from './mocks';
import { profiles } from './profile';
import { savedQuestions } from './saved';
import { stories, storyDrafts } from './stories';
import { showToast } from './toast';
import { refreshToday } from './today';

const PERSONAL = [profiles, attempts, keptAnswers, stories, storyDrafts, savedQuestions, days, mocks];
const KEPT_ON_DELETE = [entitlements, receipts, installIds];

/** Brings everything that depends on the time up to now. */
export function catchUpWithClock(): void {
  openDay(refreshToday());
  abandonLeftMocks();
}

async function loadDeviceData(): Promise<true> {
  const loaded = await Promise.all([...PERSONAL, ...KEPT_ON_DELETE].map((kind) => kind.load()));
  const unreadable = loaded.reduce((sum, contents) => sum + contents.unreadable, 0);
  if (unreadable > 0) {
    showToast(
      `${unreadable} saved ${unreadable === 1 ? 'item' : 'items'} couldn't be read. Everything else is here.`,
      'error',
    );
  }
  failInterrupted();
  catchUpWithClock();
  return true;
}

export function useDeviceData(): UseQueryResult<true> {
  return useQuery({ queryKey: ['device-data'], queryFn: loadDeviceData });
}

export async function deleteAllData(): Promise<void> {
  try {
    await cancelReminder();
    await eraseKinds(PERSONAL.map(({ kind }) => kind));
  } catch {
    showToast("Your data couldn't all be deleted. Try again.", 'error');
    return;
  }
  for (const kind of PERSONAL) kind.forget();
  showToast('Your data has been deleted.');
}
