import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { isLockEnabled } from '@/lib/lock/appLock';

import { useAppLockState } from './useAppLockState';

export function useAppSwitcherProtection(): void {
  const { authentication } = useAppContext().services;
  const isEnabled = useAppLockState(isLockEnabled);

  useEffect(() => {
    if (!isEnabled) return;
    authentication.setAppSwitcherProtection(true);
    return () => authentication.setAppSwitcherProtection(false);
  }, [authentication, isEnabled]);
}
