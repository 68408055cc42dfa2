import { createStore } from 'zustand/vanilla';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Swaps the buttons of a second confirmation, so a double tap cannot confirm both. */
  isRepeated?: boolean;
}

interface ConfirmationState {
  request: (ConfirmationOptions & { resolve(isConfirmed: boolean): void }) | null;
  /** Resolves to `true` only when the user presses the confirm button. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  resolveConfirmation(isConfirmed: boolean): void;
}

export function createConfirmationStore() {
  return createStore<ConfirmationState>((set, get) => ({
    request: null,
    requestConfirmation(options) {
      get().request?.resolve(false);
      return new Promise((resolve) => set({ request: { ...options, resolve } }));
    },
    resolveConfirmation(isConfirmed) {
      get().request?.resolve(isConfirmed);
      set({ request: null });
    },
  }));
}
