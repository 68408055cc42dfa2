import { useCallback, useEffect } from 'react';

import { refreshEntitlement } from '@/lib/billing/entitlement';

import { useAppContext } from './useAppContext';
import { useAppStateListener } from './useAppStateListener';

/** Rechecks Pro at launch, on foreground and on each purchase update. No screen waits for it. */
export function useEntitlementSync(): void {
  const context = useAppContext();

  const checkEntitlement = useCallback(() => {
    // The next check repeats a write that failed.
    refreshEntitlement(context).catch(() => {});
  }, [context]);

  useEffect(() => {
    checkEntitlement();
    return context.services.billing.subscribeToPurchaseUpdates(checkEntitlement);
  }, [context, checkEntitlement]);

  useAppStateListener((status) => status === 'active' && checkEntitlement());
}
