import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LockBoundary } from '@/components/lock/LockBoundary';
import { ConfirmationModal } from '@/components/ui/ConfirmationModal';
import { Snackbar } from '@/components/ui/Snackbar';
import { useAppSwitcherProtection } from '@/hooks/lock/useAppSwitcherProtection';
import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';
import { useAppColorScheme, useColors } from '@/hooks/useTheme';

/** The appearance, the gesture and keyboard roots, the app lock and the overlay hosts. */
export function AppShell({ children }: { children: ReactNode }) {
  const { device } = useAppContext().services;
  const appearance = useStoredData((data) => data.settings.appearance);
  const isDark = useAppColorScheme() === 'dark';
  const { background } = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  useEffect(() => device.setAppearance(appearance), [device, appearance]);
  useAppSwitcherProtection();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider preload={false}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <LockBoundary>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
          <Snackbar />
        </LockBoundary>
        <ConfirmationModal />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
