import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useFontsReady } from '@/device/fonts';
import { useDeviceData } from '@/queries/device-data';
import { useStoredProfile } from '@/queries/profile';
import { Providers } from './Providers';

void SplashScreen.preventAutoHideAsync();

function Routes(): ReactElement | null {
  const data = useDeviceData();
  const fontsReady = useFontsReady();
  const isOnboarded = useStoredProfile() !== undefined;
  const isReady = !data.isPending && fontsReady;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (data.isError) {
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Your data couldn't be opened"
          message="This device's storage didn't respond. Nothing has been changed."
          action={{ label: 'Try again', onPress: () => void data.refetch() }}
        />
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
    </Stack>
  );
}

export function Root(): ReactElement {
  return (
    <Providers>
      <Routes />
    </Providers>
  );
}
