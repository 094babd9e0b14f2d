import { createContext, use } from 'react';
import type { Profile } from '@nursing/shared/records';
import { askForRating } from '@/device/rating';
import { ONLY } from '@/storage/collection';
import { KINDS } from '@/storage/kinds';
import { recordQueries } from './records';

export const profiles = recordQueries(KINDS.profile);

/** Provided around every screen that comes after onboarding. */
export const ProfileContext = createContext<Profile | null>(null);

export const storedProfile = (): Profile | undefined => profiles.all()[ONLY];

export function useStoredProfile(): Profile | undefined {
  return profiles.useOne(ONLY);
}

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('This screen needs a finished onboarding.');
  return profile;
}

export function createProfile(
  answers: Pick<Profile, 'track' | 'specialty' | 'disclaimerAcceptedAt'>,
): Promise<boolean> {
  return profiles.save(ONLY, { ...answers, reminderTime: null, ratingAsked: false });
}

export async function updateProfile(changes: Partial<Profile>): Promise<boolean> {
  const profile = storedProfile();
  return profile !== undefined && profiles.save(ONLY, { ...profile, ...changes });
}

export async function askForRatingOnce(): Promise<void> {
  if (storedProfile()?.ratingAsked !== false) return;
  if (await askForRating().catch(() => false)) await updateProfile({ ratingAsked: true });
}
