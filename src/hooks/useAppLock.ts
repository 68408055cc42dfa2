import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isLockEnabled, type AppLockState } from '@/lib/lock/appLock';

import { useAppContext } from './useAppContext';

export function useAppLockState<Value>(selector: (state: AppLockState) => Value): Value {
  return useStore(useAppContext().appLock.store, selector);
}

export function useAppSwitcherProtection(): void {
  const { authentication } = useAppContext().services;
  const isEnabled = useAppLockState(isLockEnabled);

  useEffect(() => {
    if (!isEnabled) return;
    authentication.setAppSwitcherProtection(true);
    return () => authentication.setAppSwitcherProtection(false);
  }, [authentication, isEnabled]);
}
