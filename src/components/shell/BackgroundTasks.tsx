import { useEntitlementSync } from '@/hooks/useEntitlementSync';
import { useJournalFilterReset } from '@/hooks/useJournalFilter';
import { usePendingPhotos } from '@/hooks/usePendingPhotos';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useScreenTracking } from '@/hooks/useScreenTracking';
import { useStorageMaintenance } from '@/hooks/useStorageMaintenance';
import { useTodayRefresh } from '@/hooks/useTodayRefresh';
import { useWidgetSync } from '@/hooks/useWidgetSync';

/** Work that belongs to no screen. Mounted only after the stored data has loaded. */
export function BackgroundTasks() {
  useTodayRefresh();
  useJournalFilterReset();
  useStorageMaintenance();
  usePendingPhotos();
  useEntitlementSync();
  useReminderSync();
  useWidgetSync();
  useScreenTracking();
  return null;
}
