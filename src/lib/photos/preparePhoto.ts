import { lightFormat } from 'date-fns/lightFormat';

import type { Services } from '@/services';
import type { PickedPhoto } from '@/services/photoPicker';
import type { Photo, PhotoSource } from '@/types/journal';

import { UserFacingError } from '../errors';
import { encodeJpeg, limitSize, PHOTO_PRESET, THUMBNAIL_PRESET } from './imageEncoding';

/** A photo whose two files are encoded and still in the cache. */
export interface PreparedPhoto {
  photo: Photo;
  imageUri: string;
  thumbnailUri: string;
}

/** Rejects with a `UserFacingError` that names the cause when the picked file is unusable. */
export async function preparePhoto(
  { device, fileStore, imageProcessor }: Services,
  picked: PickedPhoto,
  source: PhotoSource,
): Promise<PreparedPhoto> {
  const id = device.createId();
  const takenAt = lightFormat(new Date(), "yyyy-MM-dd'T'HH:mm:ss");
  const contentHash = await fileStore.calculateHash(picked.uri);
  const image = await imageProcessor.decodeImage(picked.uri).catch((cause: unknown) => {
    throw new UserFacingError('This file is damaged or isn’t a photo.', { cause });
  });
  try {
    const fileName = `${takenAt.slice(0, 10)}_${id}.jpg`;
    return {
      photo: {
        id,
        fileName,
        takenAt,
        ...limitSize(image, PHOTO_PRESET.maxEdge),
        source,
        contentHash,
      },
      imageUri: await encodeJpeg(image, PHOTO_PRESET),
      thumbnailUri: await encodeJpeg(image, THUMBNAIL_PRESET),
    };
  } finally {
    image.release();
  }
}
