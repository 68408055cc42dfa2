import { createStore } from 'zustand/vanilla';

import type { Entry, JournalFilter } from '@/types/journal';

interface JournalFilterState {
  /** Shared by the Journal and Gallery tabs. */
  filter: JournalFilter;
  /** The entry at which the timeline opens, in place of the current week. */
  revealedEntry: Entry | null;
  setFilter(filter: JournalFilter): void;
  revealEntry(entry: Entry): void;
}

export function createJournalFilterStore() {
  return createStore<JournalFilterState>((set) => ({
    filter: { type: 'all' },
    revealedEntry: null,
    setFilter: (filter) => set({ filter, revealedEntry: null }),
    revealEntry: (entry) => set({ filter: { type: 'all' }, revealedEntry: entry }),
  }));
}
