import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { ColorScheme } from '@/constants/theme';
import type { AppContext } from '@/lib/appContext';
import { createAppLock, type AppLock } from '@/lib/lock/appLock';
import { exemptSystemSheets } from '@/lib/lock/exemptSystemSheets';
import { createStores, type Stores } from '@/stores';

interface Dependencies extends AppContext {
  appLock: AppLock;
  stores: Stores;
}

export const DependencyContext = createContext<Dependencies | null>(null);
export const ColorSchemeContext = createContext<ColorScheme>('light');

function createDependencies({ services, database }: AppContext): Dependencies {
  const appLock = createAppLock(services);
  return {
    services: exemptSystemSheets(services, appLock),
    database,
    appLock,
    stores: createStores(),
  };
}

export function AppProvider({ context, children }: { context: AppContext; children: ReactNode }) {
  const [dependencies] = useState(() => createDependencies(context));
  const { appLock } = dependencies;
  const appearance = useStore(context.database.store, (state) => state.data.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // This is above the router's error boundary, so the app also locks while the crash screen shows.
  useEffect(() => {
    appLock.handleAppStateChange(AppState.currentState);
    void appLock.load();
    const subscription = AppState.addEventListener('change', appLock.handleAppStateChange);
    return () => subscription.remove();
  }, [appLock]);

  return (
    <DependencyContext value={dependencies}>
      <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </DependencyContext>
  );
}
