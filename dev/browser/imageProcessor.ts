import type { ImageProcessor } from '@/services/imageProcessor';

import { readBlob, writeCacheFile } from './fileStore';

export const browserImageProcessor: ImageProcessor = {
  async decodeImage(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    return {
      width: bitmap.width,
      height: bitmap.height,
      async encode({ width, height, format, quality }) {
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d');
        if (!context) throw new Error(`No 2D context is available for a ${width}x${height} canvas`);
        if (format === 'jpeg') {
          // iOS composites transparent areas on white.
          context.fillStyle = 'white';
          context.fillRect(0, 0, width, height);
        }
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, width, height);
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
        // The file store writes a blob without a MIME type faster.
        return writeCacheFile(new Blob([blob]));
      },
      release: () => bitmap.close(),
    };
  },
};
