import sharp from 'sharp';

/** Decodes real files. Like the decoders of both phones, it accepts a truncated JPEG. */
export function createFakeImageProcessor(fileStore) {
  return {
    async decodeImage(uri) {
      const image = sharp(fileStore.readFile(uri), { failOn: 'none' }).autoOrient();
      const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
      return {
        width: info.width,
        height: info.height,
        async encode({ width, height, format }) {
          const resizedImage = sharp(data, { raw: info }).resize(width, height, { fit: 'fill' });
          return fileStore.writeCacheFile(await resizedImage.toFormat(format).toBuffer());
        },
        release() {},
      };
    },
  };
}
