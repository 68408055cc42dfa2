import type { Services } from '@/services';
import type { FileStore } from '@/services/fileStore';
import type { DecodedImage } from '@/services/imageProcessor';
import type { PickedPhoto } from '@/services/photoPicker';
import type { PhotoSource } from '@/types/journal';

import { UserFacingError } from '../errors';
import { deleteCacheFiles, openByteSource } from '../files/fileOperations';
import {
  encodeJpeg,
  limitSize,
  PHOTO_PRESET,
  THUMBNAIL_PRESET,
  type JpegPreset,
} from './imageEncoding';
import { endsWithJpegMarker } from './imageIntegrity';
import { inspectPhoto, type InspectedPhoto } from './inspectPhoto';
import { createPhotoFileName, type PreparedPhoto } from './photoFiles';

async function decodePhoto(services: Services, inspected: InspectedPhoto): Promise<DecodedImage> {
  try {
    return await services.imageProcessor.decodeImage(inspected.uri);
  } catch (cause) {
    const message = inspected.hasImageSignature
      ? 'This photo is damaged, or in a format this phone can’t open.'
      : 'This file isn’t a photo.';
    throw new UserFacingError(message, { cause });
  }
}

/** On a full disk, Android's encoder leaves a truncated file and reports no error. */
async function encodeVerifiedJpeg(fileStore: FileStore, image: DecodedImage, preset: JpegPreset) {
  const uri = await encodeJpeg(image, preset);
  if (await endsWithJpegMarker(await openByteSource(fileStore, uri))) return uri;
  await deleteCacheFiles(fileStore, [uri]);
  throw new Error(`ENOSPC: the encoded JPEG at uri ${uri} has no end marker`);
}

/** Resolves to the URI of a cache file. */
export async function encodeThumbnail(
  services: Services,
  inspected: InspectedPhoto,
): Promise<string> {
  const image = await decodePhoto(services, inspected);
  try {
    return await encodeVerifiedJpeg(services.fileStore, image, THUMBNAIL_PRESET);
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
    imageUri = await encodeVerifiedJpeg(fileStore, image, PHOTO_PRESET);
    const thumbnailUri = await encodeVerifiedJpeg(fileStore, image, THUMBNAIL_PRESET);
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
