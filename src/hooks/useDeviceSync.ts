import { useEffect, useMemo } from 'react';

import type { AppContext } from '@/lib/appContext';

import { useAppContext } from './useAppContext';
import { useAppStateListener } from './useAppStateListener';
import { useStoredData } from './useStoredData';

/** Runs a sync after launch, on foreground and when a pregnancy, a setting or Pro changes. */
export function useDeviceSync(createSync: (context: AppContext) => () => Promise<void>): void {
  const context = useAppContext();
  const pregnancyList = useStoredData((data) => data.pregnancyList);
  const settings = useStoredData((data) => data.settings);
  const isProUnlocked = useStoredData((data) => data.entitlement.proUnlocked);

  const runSync = useMemo(() => {
    const syncState = createSync(context);
    // The next run retries a failed sync.
    return () => void syncState().catch(() => {});
  }, [createSync, context]);

  useEffect(() => {
    // The timer lets the screen draw first.
    const timer = setTimeout(runSync);
    return () => clearTimeout(timer);
  }, [runSync, pregnancyList, settings, isProUnlocked]);

  useAppStateListener((status) => status === 'active' && runSync());
}
