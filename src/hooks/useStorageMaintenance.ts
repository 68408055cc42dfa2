import { useEffect } from 'react';

import { runMaintenance } from '@/lib/storage/runMaintenance';

import { useAppContext } from './useAppContext';

export function useStorageMaintenance(): void {
  const context = useAppContext();
  useEffect(() => {
    // A failure loses nothing, and the next launch repeats the work.
    runMaintenance(context).catch(() => {});
  }, [context]);
}
