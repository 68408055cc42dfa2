import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IllustratedText } from '@/components/ui/IllustratedText';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { usePhotoFileCount } from '@/hooks/recovery/usePhotoFileCount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { useProgressAction } from '@/hooks/useProgressAction';
import {
  savePhotosToLibrary,
  sharePhotoArchive,
  type PhotoExportResult,
} from '@/lib/recovery/exportPhotos';
import { describePhotoExport } from '@/lib/recovery/recoveryMessages';
import { formatCount } from '@/lib/text';

import { PhotoProgress } from './PhotoProgress';

function ResultNotice({ result, verb }: { result: PhotoExportResult; verb: 'saved' | 'exported' }) {
  const message = describePhotoExport(result, verb);
  useAnnouncement(message);
  if (result.failedCount > 0) return <Notice message={message} />;
  return (
    <AppText color="teal" align="center">
      {message}
    </AppText>
  );
}

export function PhotoExportCard() {
  const { services } = useAppContext();
  const photoCount = usePhotoFileCount();
  const saveAction = useProgressAction(
    (options) => savePhotosToLibrary(services, options),
    'Your photos couldn’t be saved. Please try again.',
  );
  const exportAction = useProgressAction(
    (options) => sharePhotoArchive(services, options),
    'Your photos couldn’t be exported. Please try again.',
  );
  const { progress, cancel } = saveAction.isRunning ? saveAction : exportAction;
  const errorMessage = saveAction.errorMessage ?? exportAction.errorMessage;

  if (photoCount === 0) return null;
  return (
    <SurfaceCard>
      <IllustratedText
        illustration="photo-prints"
        title={
          photoCount ? `${formatCount(photoCount, 'photo is', 'photos are')} safe` : 'Your photos'
        }
        message="Keep a copy in your photo library, or share them as one zip file."
      />
      {progress ? (
        <PhotoProgress
          label={saveAction.isRunning ? 'Saving' : 'Exporting'}
          progress={progress}
          onCancel={cancel}
        />
      ) : (
        <Column gap="sm">
          <ActionButton
            label="Save all photos to library"
            icon="download"
            variant="tonal"
            size="small"
            onPress={saveAction.run}
          />
          <ActionButton
            label="Export photos"
            icon="share"
            variant="tonal"
            size="small"
            onPress={exportAction.run}
          />
        </Column>
      )}
      {saveAction.result === 'denied' ? (
        <PermissionNotice message="Plumlet isn’t allowed to add to your photo library. You can still export your photos." />
      ) : (
        saveAction.result && <ResultNotice result={saveAction.result} verb="saved" />
      )}
      {exportAction.result && exportAction.result.failedCount > 0 && (
        <ResultNotice result={exportAction.result} verb="exported" />
      )}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </SurfaceCard>
  );
}
