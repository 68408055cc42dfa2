import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/useAppContext';
import type { AppLockState } from '@/lib/lock/appLock';

export function useAppLockState<Value>(selector: (state: AppLockState) => Value): Value {
  return useStore(useAppContext().appLock.store, selector);
}
