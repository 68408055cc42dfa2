import { useState } from 'react';

import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { RepairReportScreen } from '@/components/recovery/RepairReportScreen';
import { ResetScreen } from '@/components/recovery/ResetScreen';
import type { RepairReport } from '@/lib/recovery/repairJournal';

export default function RecoveryRoute() {
  const [report, setReport] = useState<RepairReport | null>(null);
  const [isResetRequested, setIsResetRequested] = useState(false);

  if (report) return <RepairReportScreen report={report} onLoadFailure={() => setReport(null)} />;
  if (isResetRequested) return <ResetScreen onCancel={() => setIsResetRequested(false)} />;
  return (
    <RecoveryScreen onRepaired={setReport} onResetRequested={() => setIsResetRequested(true)} />
  );
}
