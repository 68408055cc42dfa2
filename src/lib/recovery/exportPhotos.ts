import type { Services } from '@/services';

import { writeArchive } from '../archive/archiveWriter';
import { getExportUri, getPhotoUri } from '../storage/paths';
import { listPhotoFileNames } from '../storage/photoDirectory';
import { processItems, type TaskOptions } from '../taskProgress';

// Both functions list the photo directory and read no record.

export interface PhotoExportResult {
  totalCount: number;
  failedCount: number;
}

export async function savePhotosToLibrary(
  { fileStore, photoLibrary }: Services,
  options: TaskOptions = {},
): Promise<PhotoExportResult | 'denied'> {
  if (!(await photoLibrary.requestWritePermission())) return 'denied';
  const fileNames = await listPhotoFileNames(fileStore);
  let failedCount = 0;
  await processItems(fileNames, options, (fileName) =>
    photoLibrary.saveImage(getPhotoUri(fileStore, fileName)).catch(() => {
      failedCount += 1;
    }),
  );
  return { totalCount: fileNames.length, failedCount };
}

export async function sharePhotoArchive(
  { fileStore, sharing }: Services,
  options: TaskOptions = {},
): Promise<PhotoExportResult> {
  const fileNames = await listPhotoFileNames(fileStore);
  const archiveUri = getExportUri(fileStore, 'Plumlet-photos.zip');
  let failedCount = 0;
  await writeArchive(fileStore, archiveUri, (writer) =>
    processItems(fileNames, options, async (fileName) => {
      if (!(await writer.addFile(fileName, getPhotoUri(fileStore, fileName)))) failedCount += 1;
    }),
  );
  await sharing.shareFile(archiveUri, 'zip');
  return { totalCount: fileNames.length, failedCount };
}
