import type { Services } from '@/services';
import type { FileStore } from '@/services/fileStore';
import type { DecodedImage } from '@/services/imageProcessor';
import type { Photo } from '@/types/journal';

import { encodeJpeg } from '../photos/imageEncoding';
import { getPhotoUri } from '../storage/paths';

const MAX_EDGE = 1800;
const MIN_EDGE = 320;
const JPEG_QUALITY = 0.72;
// The file size falls more slowly than the pixel count, so each retry targets less than the limit.
const RETRY_SCALE = 0.9;

async function encodeBase64(fileStore: FileStore, image: DecodedImage, maxEdge: number) {
  const uri = await encodeJpeg(fileStore, image, { maxEdge, quality: JPEG_QUALITY });
  try {
    return await fileStore.readBase64(uri);
  } finally {
    await fileStore.deleteFile(uri);
  }
}

/**
 * Resolves to a data URI of `photo`, downscaled until its base64 text is within `maxByteCount`, or
 * to `null` when the file is missing or cannot be decoded.
 */
export async function inlinePhoto(
  { fileStore, imageProcessor }: Services,
  photo: Photo,
  maxByteCount: number,
): Promise<string | null> {
  const uri = getPhotoUri(fileStore, photo.fileName);
  const image = await imageProcessor.decodeImage(uri).catch(() => null);
  if (!image) return null;

  try {
    let maxEdge = Math.min(MAX_EDGE, Math.max(image.width, image.height));
    let base64 = await encodeBase64(fileStore, image, maxEdge);
    while (base64.length > maxByteCount && maxEdge > MIN_EDGE) {
      const scale = RETRY_SCALE * Math.sqrt(maxByteCount / base64.length);
      maxEdge = Math.max(MIN_EDGE, Math.floor(maxEdge * scale));
      base64 = await encodeBase64(fileStore, image, maxEdge);
    }
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    image.release();
  }
}
