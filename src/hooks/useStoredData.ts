import { useStore } from 'zustand';

import type { StoredData } from '@/lib/storage/storedData';

import { useAppContext } from './useAppContext';

/** `selector` must return a primitive or a stored object, never a newly created one. */
export function useStoredData<Value>(selector: (data: StoredData) => Value): Value {
  return useStore(useAppContext().database.store, (state) => selector(state.data));
}
