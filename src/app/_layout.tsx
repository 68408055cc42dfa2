import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { AppShell } from '@/components/shell/AppShell';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { ICON_FONT_ASSETS } from '@/components/ui/Icon';
import { FONT_ASSETS } from '@/constants/fonts';
import { useAppLockState } from '@/hooks/lock/useAppLockState';
import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const status = useStore(useAppContext().database.store, (state) => state.status);
  const isDisclaimerAccepted = useStoredData((data) => data.settings.disclaimerAccepted);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isLockLoading = useAppLockState((state) => state.status === 'loading');
  const isLoading = status === 'loading' || isLockLoading || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'failed'}>
          <Stack.Screen name="recovery" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'ready' && !isDisclaimerAccepted}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={isDisclaimerAccepted}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
      </Stack>
      {status === 'ready' && <BackgroundTasks />}
    </AppShell>
  );
}
