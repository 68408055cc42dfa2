import { useEffect, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { openBackup, type Backup } from '@/lib/backup/openBackup';
import { describeError } from '@/lib/errors';
import { deleteCacheFiles } from '@/lib/files/fileOperations';

/** Picks and validates a backup. The picker's copy is deleted once it is no longer needed. */
export function useBackupPicker() {
  const { documentPicker, fileStore } = useAppContext().services;
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<{ backup?: Backup; errorMessage?: string }>({});

  useEffect(() => {
    if (pickedUri === null) return;
    return () => void deleteCacheFiles(fileStore, [pickedUri]);
  }, [fileStore, pickedUri]);

  const pickAction = useAction(
    async () => {
      const uri = await documentPicker.pickFile();
      if (uri === null) return;
      setOutcome({});
      setPickedUri(uri);
      setOutcome({ backup: await openBackup(fileStore, uri) });
    },
    (error) =>
      setOutcome({
        errorMessage: describeError(error, 'That file couldn’t be opened. Please try again.'),
      }),
  );

  return { ...outcome, pickBackup: pickAction.run, isPicking: pickAction.isRunning };
}
