import { useJournalFilterReset } from '@/hooks/useJournalFilter';
import { useStorageMaintenance } from '@/hooks/useStorageMaintenance';
import { useTodayRefresh } from '@/hooks/useTodayRefresh';

/** Work that belongs to no screen. Mounted only after the stored data has loaded. */
export function BackgroundTasks() {
  useTodayRefresh();
  useJournalFilterReset();
  useStorageMaintenance();
  return null;
}
