import { router } from 'expo-router';

import { ReportScreen } from '@/components/recovery/ReportScreen';
import { useStoredData } from '@/hooks/useStoredData';
import type { RestoreReport } from '@/lib/backup/restoreBackup';
import { describeRestore, listRestoreNotes } from '@/lib/backup/restoreMessages';
import { countPhotos } from '@/lib/journal/journalCounts';

export function RestoreReportScreen({ report }: { report: RestoreReport }) {
  const entries = useStoredData((data) => data.entries);

  return (
    <ReportScreen
      title="Your backup is restored"
      message={describeRestore(report)}
      counts={{
        entryCount: entries.length,
        photoCount: countPhotos(entries),
        lostEntryCount: report.repair?.lostEntryCount ?? 0,
      }}
      notes={listRestoreNotes(report)}
      onContinue={() => router.dismissTo('/')}
    />
  );
}
