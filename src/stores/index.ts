import { createConfirmationStore } from './confirmationStore';
import { createJournalFilterStore } from './journalFilterStore';
import { createPendingImportStore } from './pendingImportStore';
import { createSnackbarStore } from './snackbarStore';
import { createTodayStore } from './todayStore';

/** Transient interface state. Stored data is in `Database.store`. */
export function createStores() {
  return {
    confirmation: createConfirmationStore(),
    journalFilter: createJournalFilterStore(),
    pendingImport: createPendingImportStore(),
    snackbar: createSnackbarStore(),
    today: createTodayStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;
