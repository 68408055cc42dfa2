import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';
import { buyPro, isOwnedResult, restorePro, type StoreResult } from '@/lib/billing/purchase';
import type { SizeThemeId } from '@/types/settings';

const OPERATIONS = { buy: buyPro, restore: restorePro };
type OperationName = keyof typeof OPERATIONS;

/** Buys or restores Pro, one operation at a time, and selects `themeId` on success. */
export function useProPurchase(themeId?: SizeThemeId) {
  const context = useAppContext();
  const proUnlocked = useStoredData((data) => data.entitlement.proUnlocked);
  const [lastOperation, setLastOperation] = useState<OperationName>('buy');
  const [result, setResult] = useState<StoreResult | null>(null);

  const action = useAction(async (operation: OperationName) => {
    setLastOperation(operation);
    setResult(null);
    setResult(await OPERATIONS[operation](context, themeId));
  });

  // An approval or a refund can change the entitlement after the result has arrived.
  const isResultCurrent = result !== null && isOwnedResult(result) === proUnlocked;

  return {
    proUnlocked,
    result: isResultCurrent ? result : null,
    runningOperation: action.isRunning ? lastOperation : null,
    runOperation: action.run,
    clearResult: () => setResult(null),
  };
}

export type ProPurchase = ReturnType<typeof useProPurchase>;
