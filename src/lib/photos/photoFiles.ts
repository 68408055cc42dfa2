import type { FileStore } from '@/services/fileStore';
import type { Photo } from '@/types/journal';

import { copyFile, deleteCacheFiles } from '../files/fileOperations';
import { getPhotoUri, getThumbnailUri } from '../storage/paths';
import { getLocalDate, type LocalTime } from './localTime';

/** A photo whose two files are encoded and still in the cache. */
export interface PreparedPhoto {
  photo: Photo;
  imageUri: string;
  thumbnailUri: string;
}

/** Starts with the capture day, so Recovery can order the files without their records. */
export function createPhotoFileName(photoId: string, takenAt: LocalTime): string {
  return `${getLocalDate(takenAt)}_${photoId}.jpg`;
}

/**
 * Moves the files from the cache to the document directory. Call it in the same `database.write`
 * that stores the record, so `runMaintenance` never sees the files unreferenced.
 */
export async function storePhotoFiles(
  fileStore: FileStore,
  prepared: PreparedPhoto,
): Promise<void> {
  const { fileName } = prepared.photo;
  try {
    await fileStore.moveFile(prepared.imageUri, getPhotoUri(fileStore, fileName));
    await fileStore.moveFile(prepared.thumbnailUri, getThumbnailUri(fileStore, fileName));
  } catch (error) {
    await deleteCacheFiles(fileStore, [prepared.imageUri, prepared.thumbnailUri]);
    throw error;
  }
}

/** Like `storePhotoFiles`, call it in the `database.write` that stores the record. */
export async function copyPhotoFiles(
  fileStore: FileStore,
  source: Photo,
  destination: Photo,
): Promise<void> {
  for (const getUri of [getPhotoUri, getThumbnailUri]) {
    const sourceUri = getUri(fileStore, source.fileName);
    await copyFile(fileStore, sourceUri, getUri(fileStore, destination.fileName));
  }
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
