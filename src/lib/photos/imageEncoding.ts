import type { DecodedImage } from '@/services/imageProcessor';
import type { Size } from '@/types/common';

export interface JpegPreset {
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

/** Resolves to the URI of a cache file. */
export function encodeJpeg(image: DecodedImage, { maxEdge, quality }: JpegPreset): Promise<string> {
  return image.encode({ ...limitSize(image, maxEdge), format: 'jpeg', quality });
}
