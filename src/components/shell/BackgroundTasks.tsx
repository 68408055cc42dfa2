import { useScreenTracking } from '@/hooks/analytics/useScreenTracking';
import { useEntitlementSync } from '@/hooks/billing/useEntitlementSync';
import { usePendingPhotos } from '@/hooks/import/usePendingPhotos';
import { useJournalFilterReset } from '@/hooks/journal/useJournalFilter';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import { useStorageMaintenance } from '@/hooks/useStorageMaintenance';
import { useTodayRefresh } from '@/hooks/useTodayRefresh';
import { useWidgetSync } from '@/hooks/widgets/useWidgetSync';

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
