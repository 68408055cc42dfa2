import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { createDatabase } from '@/lib/storage/database';
import { AppProvider } from '@/providers/AppProvider';
import type { Services } from '@/services';

const routes = require.context('./app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  const context = { services, database: createDatabase(services) };
  void preventAutoHideAsync();

  registerRootComponent(function App() {
    // Not at module level, which also runs for Android's headless widget task.
    useEffect(() => void context.database.load(), []);

    return (
      <AppProvider context={context}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  });
}
