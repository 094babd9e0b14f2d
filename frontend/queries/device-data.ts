import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { cancelReminder } from '@/device/reminders';
import { eraseKinds } from '@/storage/collection';
import { attempts, failInterrupted } from './attempts';
import { queryClient } from './client';
import { days, openDay } from './daily';
import { undelivered } from './delivery';
import { loadSecureRecords, receipts } from './entitlement';
import { keptAnswers } from './kept';
import { abandonLeftMocks, mocks } from './mocks';
import { profiles } from './profile';
import { recordKeys } from './records';
import { savedQuestions } from './saved';
import { stories, storyDrafts } from './stories';
import { showToast } from './toast';
import { refreshToday } from './today';

const PERSONAL = [profiles, attempts, keptAnswers, stories, storyDrafts, savedQuestions, days, mocks];
const KEPT_ON_DELETE = [receipts, undelivered];

/** Brings everything that depends on the time up to now. */
export function catchUpWithClock(): void {
  openDay(refreshToday());
  abandonLeftMocks();
}

async function loadDeviceData(): Promise<true> {
  const [loaded] = await Promise.all([
    Promise.all([...PERSONAL, ...KEPT_ON_DELETE].map((kind) => kind.load())),
    loadSecureRecords(),
  ]);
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
    // Forgotten first, so that nothing under way can write a record back.
    for (const kind of PERSONAL) kind.forget();
    await eraseKinds(PERSONAL.map(({ kind }) => kind));
  } catch {
    showToast("Your data couldn't all be deleted. Try again.", 'error');
    for (const { kind } of PERSONAL) void queryClient.refetchQueries({ queryKey: recordKeys.kind(kind) });
    return;
  }
  showToast('Your data has been deleted.');
}
