import type { FileStore } from '@/services/fileStore';
import type { Photo } from '@/types/journal';

import { getPhotoUri, getThumbnailUri } from '../storage/paths';
import type { PreparedPhoto } from './preparePhoto';

/**
 * Moves the files from the cache to the document directory. Call it in the same `database.write`
 * that stores the record, so `runMaintenance` never sees the files unreferenced.
 */
export async function storePhotoFiles(
  fileStore: FileStore,
  prepared: PreparedPhoto,
): Promise<void> {
  const { fileName } = prepared.photo;
  await fileStore.moveFile(prepared.imageUri, getPhotoUri(fileStore, fileName));
  await fileStore.moveFile(prepared.thumbnailUri, getThumbnailUri(fileStore, fileName));
}

/** Never rejects: `runMaintenance` removes the remaining files at the next launch. */
export async function deletePhotoFiles(fileStore: FileStore, photos: Photo[]): Promise<void> {
  for (const { fileName } of photos) {
    await Promise.allSettled([
      fileStore.deleteFile(getPhotoUri(fileStore, fileName)),
      fileStore.deleteFile(getThumbnailUri(fileStore, fileName)),
    ]);
  }
}
