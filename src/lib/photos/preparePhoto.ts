import type { Services } from '@/services';
import type { DecodedImage } from '@/services/imageProcessor';
import type { PickedPhoto } from '@/services/photoPicker';
import type { PhotoSource } from '@/types/journal';

import { UserFacingError } from '../errors';
import { deleteCacheFiles } from '../files/fileOperations';
import { encodeJpeg, limitSize, PHOTO_PRESET, THUMBNAIL_PRESET } from './imageEncoding';
import { inspectPhoto, type InspectedPhoto } from './inspectPhoto';
import { createPhotoFileName, type PreparedPhoto } from './photoFiles';

async function decodePhoto(services: Services, inspected: InspectedPhoto): Promise<DecodedImage> {
  try {
    return await services.imageProcessor.decodeImage(inspected.uri);
  } catch (cause) {
    const message = inspected.hasImageSignature
      ? 'This photo is damaged, or in a format this phone can’t open.'
      : 'This file isn’t a photo that this phone can open.';
    throw new UserFacingError(message, { cause });
  }
}

/** Resolves to the URI of a cache file. */
export async function encodeThumbnail(
  services: Services,
  inspected: InspectedPhoto,
): Promise<string> {
  const image = await decodePhoto(services, inspected);
  try {
    return await encodeJpeg(services.fileStore, image, THUMBNAIL_PRESET);
  } finally {
    image.release();
  }
}

export async function encodePhoto(
  services: Services,
  inspected: InspectedPhoto,
  source: PhotoSource,
): Promise<PreparedPhoto> {
  const { device, fileStore } = services;
  const { takenAt, contentHash } = inspected;
  const id = device.createId();
  const fileName = createPhotoFileName(id, takenAt);
  const image = await decodePhoto(services, inspected);
  let imageUri: string | undefined;
  try {
    const size = limitSize(image, PHOTO_PRESET.maxEdge);
    imageUri = await encodeJpeg(fileStore, image, PHOTO_PRESET);
    const thumbnailUri = await encodeJpeg(fileStore, image, THUMBNAIL_PRESET);
    const photo = { id, fileName, takenAt, ...size, source, contentHash };
    return { photo, imageUri, thumbnailUri };
  } catch (error) {
    if (imageUri) await deleteCacheFiles(fileStore, [imageUri]);
    throw error;
  } finally {
    image.release();
  }
}

/** Rejects with a `UserFacingError` that names the cause when the picked file is unusable. */
export async function preparePhoto(
  services: Services,
  picked: PickedPhoto,
  source: PhotoSource,
): Promise<PreparedPhoto> {
  return encodePhoto(services, await inspectPhoto(services.fileStore, picked), source);
}
