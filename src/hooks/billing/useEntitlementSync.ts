import { useCallback, useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { refreshEntitlement } from '@/lib/billing/entitlement';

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
