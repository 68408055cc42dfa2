import { ChooseBackupScreen } from '@/components/backup/ChooseBackupScreen';
import { RestoreBackupScreen } from '@/components/backup/RestoreBackupScreen';
import { useBackupPicker } from '@/hooks/backup/useBackupPicker';

export default function RestoreRoute() {
  const { backup, errorMessage, isPicking, pickBackup } = useBackupPicker();

  if (backup) return <RestoreBackupScreen backup={backup} onPick={pickBackup} />;
  return (
    <ChooseBackupScreen errorMessage={errorMessage} isPicking={isPicking} onPick={pickBackup} />
  );
}
