import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@/constants/limits';
import type { FileStore } from '@/services/fileStore';
import type { PickedPhoto } from '@/services/photoPicker';

import { UserFacingError } from '../errors';
import { openByteSource } from '../files/fileOperations';
import { readCaptureTime } from './captureTime';
import { checkImageIntegrity } from './imageIntegrity';
import { toLocalTime, type LocalTime } from './localTime';

const MAX_BYTE_COUNT = MAX_PHOTO_MEGABYTES * 1_000_000;
const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;

/** A picked file that passed every check that needs no decoding. */
export interface InspectedPhoto {
  uri: string;
  contentHash: string;
  /** The current time unless `hasCaptureTime` is true. */
  takenAt: LocalTime;
  hasCaptureTime: boolean;
  hasImageSignature: boolean;
}

/** Rejects with a `UserFacingError` for an empty, oversized or truncated file. */
export async function inspectPhoto(
  fileStore: FileStore,
  picked: PickedPhoto,
): Promise<InspectedPhoto> {
  const file = await openByteSource(fileStore, picked.uri).catch((cause: unknown) => {
    throw new UserFacingError('This file couldn’t be opened. Try choosing it again.', { cause });
  });
  if (file.size === 0) throw new UserFacingError('This file is empty.');
  if (file.size > MAX_BYTE_COUNT) {
    throw new UserFacingError(`This file is larger than ${MAX_PHOTO_MEGABYTES} MB.`);
  }
  if (picked.width * picked.height > MAX_PIXEL_COUNT) {
    throw new UserFacingError(`This photo is larger than ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }

  const [integrity, contentHash] = await Promise.all([
    checkImageIntegrity(file),
    fileStore.calculateHash(picked.uri),
  ]);
  if (integrity === 'truncated') {
    throw new UserFacingError('Part of this photo is missing. It may not have fully downloaded.');
  }

  const captureTime = readCaptureTime(picked);
  return {
    uri: picked.uri,
    contentHash,
    takenAt: captureTime ?? toLocalTime(new Date()),
    hasCaptureTime: captureTime !== null,
    hasImageSignature: integrity !== 'unknownFormat',
  };
}
