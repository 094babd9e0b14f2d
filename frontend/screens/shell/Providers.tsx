import { StyledProvider } from '@gluestack-style/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { gluestackConfig } from '@/constants/gluestack';
import { color, size } from '@/constants/theme';
import { queryClient } from '@/queries/client';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.ground } };

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.ground}>
      <StyledProvider config={gluestackConfig}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={THEME}>
            <StatusBar style="light" />
            <View style={styles.column}>{children}</View>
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
