import { useMemo } from 'react';

import { useStoredData } from '@/hooks/useStoredData';
import type { Entry } from '@/types/journal';

/** Ordered by date and then by creation time. */
export function useEntries(pregnancyId: string | undefined): Entry[] {
  const entries = useStoredData((data) => data.entries);
  return useMemo(
    () => entries.filter((entry) => entry.pregnancyId === pregnancyId),
    [entries, pregnancyId],
  );
}

export function useEntry(entryId: string | undefined): Entry | undefined {
  const entries = useStoredData((data) => data.entries);
  return useMemo(() => entries.find(({ id }) => id === entryId), [entries, entryId]);
}
