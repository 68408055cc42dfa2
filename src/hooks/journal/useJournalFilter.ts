import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/useAppContext';
import { useStoredData } from '@/hooks/useStoredData';

export function useJournalFilter() {
  return useStore(useAppContext().stores.journalFilter);
}

/** Resets the filter when a pregnancy changes, since the filtered week may no longer be listed. */
export function useJournalFilterReset(): void {
  const { stores } = useAppContext();
  const pregnancyList = useStoredData((data) => data.pregnancyList);
  useEffect(
    () => stores.journalFilter.getState().setFilter({ type: 'all' }),
    [stores, pregnancyList],
  );
}
