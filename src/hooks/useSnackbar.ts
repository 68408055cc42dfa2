import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

export function useSnackbar() {
  return useStore(useAppContext().stores.snackbar, (state) => state.showSnackbar);
}
