import sharp from 'sharp';

let imageCount = 0;

/** A real JPEG. Each call returns different bytes. */
export function createJpeg({ width = 60, height = 80 } = {}) {
  imageCount += 1;
  return sharp({ create: { width, height, channels: 3, background: '#93528F' } })
    .withExif({ IFD0: { ImageDescription: `Test image ${imageCount}` } })
    .jpeg()
    .toBuffer();
}

/** What the picker returns for a file with `bytes`, by default a new JPEG. */
export async function createPickedPhoto({ fileStore }, { bytes, ...overrides } = {}) {
  const picked = { fileName: null, width: 60, height: 80, exif: null, ...overrides };
  return { ...picked, uri: fileStore.writeCacheFile(bytes ?? (await createJpeg(picked))) };
}
