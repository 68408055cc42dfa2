import { useReloadAction } from '@/hooks/recovery/useReloadAction';
import { listRepairNotes } from '@/lib/recovery/recoveryMessages';
import type { RepairReport } from '@/lib/recovery/repairJournal';

import { ReportScreen } from './ReportScreen';

interface RepairReportScreenProps {
  report: RepairReport;
  onLoadFailure(): void;
}

export function RepairReportScreen({ report, onLoadFailure }: RepairReportScreenProps) {
  const reloadAction = useReloadAction(onLoadFailure);
  const notes = listRepairNotes(report);

  return (
    <ReportScreen
      title="Your journal is repaired"
      message={
        notes.length === 0
          ? 'Every entry and photo came back.'
          : 'Here’s what could be brought back.'
      }
      counts={report}
      notes={notes}
      onContinue={reloadAction.run}
    />
  );
}
