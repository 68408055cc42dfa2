import type { Services } from '@/services';
import type { FileStore } from '@/services/fileStore';
import { photoSchema } from '@/types/journal';

import { encodeJpeg, THUMBNAIL_PRESET } from '../photos/imageEncoding';
import { getPhotoUri, getThumbnailUri } from './paths';

/** The stored photo files by capture day. It reads no record. */
export async function listPhotoFileNames(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFileNames(getPhotoUri(fileStore));
  return fileNames.filter((name) => photoSchema.shape.fileName.safeParse(name).success).sort();
}

/** A photo file that cannot be decoded is left without a thumbnail. */
export async function createMissingThumbnails({
  fileStore,
  imageProcessor,
}: Services): Promise<void> {
  const thumbnailFileNames = new Set(await fileStore.listFileNames(getThumbnailUri(fileStore)));
  for (const fileName of await listPhotoFileNames(fileStore)) {
    if (thumbnailFileNames.has(fileName)) continue;
    const photoUri = getPhotoUri(fileStore, fileName);
    const image = await imageProcessor.decodeImage(photoUri).catch(() => null);
    if (!image) continue;
    try {
      const encodedUri = await encodeJpeg(fileStore, image, THUMBNAIL_PRESET);
      await fileStore.moveFile(encodedUri, getThumbnailUri(fileStore, fileName));
    } finally {
      image.release();
    }
  }
}
