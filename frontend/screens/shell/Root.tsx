import { StyledProvider } from '@gluestack-style/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { gluestackConfig } from '@/constants/gluestack';
import { color, size } from '@/constants/theme';
import { useFontsReady } from '@/device/fonts';
import { queryClient } from '@/queries/client';
import { useDeviceData } from '@/queries/device-data';
import { useStoredProfile } from '@/queries/profile';

void SplashScreen.preventAutoHideAsync();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground } };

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
    <GestureHandlerRootView style={styles.ground}>
      <StyledProvider config={gluestackConfig}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={THEME}>
            <StatusBar style="light" />
            <View style={styles.column}>
              <Routes />
            </View>
          </ThemeProvider>
        </QueryClientProvider>
      </StyledProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: color.ground },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
