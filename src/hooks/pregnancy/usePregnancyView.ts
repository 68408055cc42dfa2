import { useMemo } from 'react';

import { useStoredData } from '@/hooks/useStoredData';
import { useToday } from '@/hooks/useToday';
import { findPregnancyView, isAppQuiet, type PregnancyView } from '@/lib/pregnancy/pregnancyView';

export function usePregnancyView(pregnancyId: string | null | undefined): PregnancyView | null {
  const list = useStoredData((data) => data.pregnancyList);
  const today = useToday();
  return useMemo(() => findPregnancyView(list, pregnancyId, today), [list, pregnancyId, today]);
}

export function useActivePregnancyView(): PregnancyView | null {
  return usePregnancyView(useStoredData((data) => data.pregnancyList.activePregnancyId));
}

/** The pregnancy of a route's optional `pregnancyId` parameter, by default the active one. */
export function useRoutePregnancyView(pregnancyId: string | undefined): PregnancyView | null {
  const activePregnancyId = useStoredData((data) => data.pregnancyList.activePregnancyId);
  return usePregnancyView(pregnancyId ?? activePregnancyId);
}

export function useIsAppQuiet(): boolean {
  const today = useToday();
  return useStoredData((data) => isAppQuiet(data.pregnancyList, today));
}
