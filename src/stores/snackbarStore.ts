import { createStore } from 'zustand/vanilla';

type SnackbarType = 'success' | 'error';

interface SnackbarState {
  snackbar: { message: string; type: SnackbarType } | null;
  showSnackbar(message: string, type?: SnackbarType): void;
  hideSnackbar(): void;
}

export function createSnackbarStore() {
  return createStore<SnackbarState>((set) => ({
    snackbar: null,
    showSnackbar: (message, type = 'success') => set({ snackbar: { message, type } }),
    hideSnackbar: () => set({ snackbar: null }),
  }));
}
