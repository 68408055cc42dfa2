import { JournalCountTiles } from '@/components/recovery/JournalCountTiles';
import { PhotoProgress } from '@/components/recovery/PhotoProgress';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { useAppContext } from '@/hooks/useAppContext';
import { useProgressAction } from '@/hooks/useProgressAction';
import { useStoredData } from '@/hooks/useStoredData';
import { createBackup } from '@/lib/backup/createBackup';
import { countPhotos } from '@/lib/journal/journalCounts';
import { formatCount } from '@/lib/text';

export function CreateBackupCard() {
  const context = useAppContext();
  const entries = useStoredData((data) => data.entries);
  const { run, cancel, isRunning, progress, result, errorMessage } = useProgressAction(
    async (options) => {
      const backup = await createBackup(context, options);
      await context.services.sharing.shareFile(backup.uri, 'zip');
      return backup;
    },
    'The backup couldn’t be made. Please try again.',
  );

  return (
    <SurfaceCard>
      <JournalCountTiles entryCount={entries.length} photoCount={countPhotos(entries)} />
      {progress ? (
        <PhotoProgress label="Backing up" progress={progress} onCancel={cancel} />
      ) : (
        <ActionButton label="Create backup" icon="archive" isLoading={isRunning} onPress={run} />
      )}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      {result && result.missingPhotoCount > 0 && (
        <Notice
          message={`${formatCount(result.missingPhotoCount, 'photo')} couldn’t be read and had to be left out.`}
        />
      )}
      {result ? (
        // The share sheet does not report whether the user saved the file.
        <Notice
          tone="teal"
          icon="check"
          message="Backup created. Check that you saved it somewhere other than this phone."
        />
      ) : (
        <AppText variant="caption" color="textMuted" align="center">
          It has no password, so keep it private.
        </AppText>
      )}
    </SurfaceCard>
  );
}
