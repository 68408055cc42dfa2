import { createContext, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { ColorScheme } from '@/constants/theme';
import type { AppContext } from '@/lib/appContext';
import { createStores, type Stores } from '@/stores';

export const DependencyContext = createContext<(AppContext & { stores: Stores }) | null>(null);
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function AppProvider({ context, children }: { context: AppContext; children: ReactNode }) {
  const [dependencies] = useState(() => ({ ...context, stores: createStores() }));
  const appearance = useStore(context.database.store, (state) => state.data.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <DependencyContext value={dependencies}>
      <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
        {children}
      </ColorSchemeContext>
    </DependencyContext>
  );
}
