import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useLifecycle } from '@/queries/lifecycle';
import { ProfileContext, useStoredProfile } from '@/queries/profile';

export function AppStack(): ReactElement {
  useLifecycle();
  const stored = useStoredProfile();
  // After "Delete all data" these screens stay up for the moment that it takes to leave them.
  const [profile, setProfile] = useState(stored ?? null);
  if (stored && stored !== profile) setProfile(stored);

  return (
    <ProfileContext value={profile}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </ProfileContext>
  );
}
