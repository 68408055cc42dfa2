import type { Size } from '@/types/common';

export interface EncodeOptions extends Size {
  format: 'jpeg' | 'png';
  /** From 0 to 1. */
  quality: number;
}

/** An upright bitmap in memory. The caller must release it. */
export interface DecodedImage extends Size {
  /** Writes a cache file of exactly the given size, without EXIF, and resolves to its URI. */
  encode(options: EncodeOptions): Promise<string>;
  release(): void;
}

export interface ImageProcessor {
  decodeImage(uri: string): Promise<DecodedImage>;
}
