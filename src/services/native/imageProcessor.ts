import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Size } from '@/types/common';

import type { EncodeOptions, ImageProcessor } from '../imageProcessor';

async function renderImage(source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveImage(image: ImageRef, { format, quality }: EncodeOptions): Promise<string> {
  const result = await image.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: quality,
  });
  return result.uri;
}

async function encodeImage(image: ImageRef, options: EncodeOptions): Promise<string> {
  const { width, height } = options;
  if (width === image.width && height === image.height) return saveImage(image, options);

  const resizedImage = await renderImage(image, { width, height });
  try {
    return await saveImage(resizedImage, options);
  } finally {
    resizedImage.release();
  }
}

export const nativeImageProcessor: ImageProcessor = {
  async decodeImage(uri) {
    const image = await renderImage(uri);
    return {
      width: image.width,
      height: image.height,
      encode: (options) => encodeImage(image, options),
      release: () => image.release(),
    };
  },
};
