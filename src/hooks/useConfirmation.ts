import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

/** Do not request a confirmation while a `BottomSheet` is open: iOS presents one modal at a time. */
export function useConfirmation() {
  return useStore(useAppContext().stores.confirmation, (state) => state.requestConfirmation);
}
