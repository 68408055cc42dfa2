import { useStore } from 'zustand';

import { describeError } from '@/lib/errors';

import { useAppContext } from './useAppContext';

export function useSnackbar() {
  return useStore(useAppContext().stores.snackbar, (state) => state.showSnackbar);
}

/** Returns a function that shows the cause of an error, or `fallbackMessage` if it is unknown. */
export function useErrorSnackbar(fallbackMessage: string): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return (error) => showSnackbar(describeError(error, fallbackMessage), 'error');
}
