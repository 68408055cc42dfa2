import { PhotoProgress } from '@/components/recovery/PhotoProgress';
import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { PageIntroduction } from '@/components/ui/PageIntroduction';
import { Screen } from '@/components/ui/Screen';
import { useAppContext } from '@/hooks/useAppContext';
import { useExitGuard } from '@/hooks/useExitGuard';
import { useProgressAction } from '@/hooks/useProgressAction';
import type { Backup } from '@/lib/backup/openBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { toCalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';

import { BackupContentsCard } from './BackupContentsCard';
import { RestoreHeader } from './RestoreHeader';
import { RestoreReportScreen } from './RestoreReportScreen';

const EXIT_CONFIRMATION = {
  title: 'Stop restoring?',
  message: 'Your backup hasn’t been fully restored yet. You can restore it again later.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep restoring',
};

/** Lists the contents of a validated backup, and restores it on request. */
export function RestoreBackupScreen({ backup, onPick }: { backup: Backup; onPick(): void }) {
  const context = useAppContext();
  const { run, cancel, progress, result, errorMessage } = useProgressAction(
    (options) => restoreBackup(context, backup, options),
    'The restore didn’t finish. Nothing was deleted. Please try again.',
  );
  useExitGuard(Boolean(progress), { confirmation: EXIT_CONFIRMATION });
  const createdDate = toCalendarDate(new Date(backup.manifest.createdAt));

  if (result) return <RestoreReportScreen report={result} />;
  return (
    <Screen
      header={<RestoreHeader />}
      footer={
        progress ? (
          <PhotoProgress label="Restoring" progress={progress} onCancel={cancel} />
        ) : (
          <>
            {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
            <ActionButton label="Restore this backup" size="large" onPress={run} />
            <ActionButton
              label="Choose another file"
              variant="text"
              size="small"
              onPress={onPick}
            />
          </>
        )
      }
    >
      <PageIntroduction
        illustration="keepsake-box"
        title="Here’s what’s inside"
        message={`Backed up on ${formatDate(createdDate, 'longWithYear')}`}
      />
      <BackupContentsCard manifest={backup.manifest} />
      <Notice
        tone="teal"
        icon="shield"
        message="If an entry is also on this phone, its newer words and all of its photos are kept."
      />
    </Screen>
  );
}
