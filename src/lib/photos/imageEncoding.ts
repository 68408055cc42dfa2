import type { FileStore } from '@/services/fileStore';
import type { DecodedImage } from '@/services/imageProcessor';
import type { Size } from '@/types/common';

import { deleteCacheFiles, openByteSource } from '../files/fileOperations';
import { endsWithJpegMarker } from './imageIntegrity';

interface JpegPreset {
  maxEdge: number;
  quality: number;
}

export const PHOTO_PRESET: JpegPreset = { maxEdge: 4096, quality: 0.9 };
export const THUMBNAIL_PRESET: JpegPreset = { maxEdge: 640, quality: 0.8 };

/** Scales down to `maxEdge`, keeping the aspect ratio. Never scales up. */
export function limitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Writes a cache file of exactly `size` and resolves to its URI. */
export async function encodeJpegAtSize(
  fileStore: FileStore,
  image: DecodedImage,
  { width, height }: Size,
  quality: number,
): Promise<string> {
  const uri = await image.encode({ width, height, format: 'jpeg', quality });
  // On a full disk, Android's encoder leaves a truncated file and reports no error.
  if (await endsWithJpegMarker(await openByteSource(fileStore, uri))) return uri;
  await deleteCacheFiles(fileStore, [uri]);
  throw new Error(`ENOSPC: the encoded JPEG at uri ${uri} has no end marker`);
}

export function encodeJpeg(
  fileStore: FileStore,
  image: DecodedImage,
  { maxEdge, quality }: JpegPreset,
): Promise<string> {
  return encodeJpegAtSize(fileStore, image, limitSize(image, maxEdge), quality);
}
