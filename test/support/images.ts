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

/** The `createPickedPhoto` options for a photo taken on `date`. */
export function buildCaptureOptions(date, time = '12:00:00') {
  return { exif: { DateTimeOriginal: `${date.replaceAll('-', ':')} ${time}` } };
}

/** Makes the picker return one photo for each `createPickedPhoto` options object. */
export async function mockPickerSelection(services, optionsList) {
  const pickedPhotos = await createPickedPhotos(services, optionsList);
  services.photoPicker.pickPhotos.mockResolvedValueOnce(pickedPhotos);
}

export function createPickedPhotos(services, optionsList) {
  return Promise.all(optionsList.map((options) => createPickedPhoto(services, options)));
}

/** Noise compresses badly, so most of the file is image data. */
export function createNoiseImage(format, formatOptions) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width: 600, height: 450, channels: 3, noise } })
    .toFormat(format, formatOptions)
    .toBuffer();
}

export function truncateBytes(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/** Returns a list that receives `decode` and `release` for each bitmap. */
export function recordBitmapEvents({ imageProcessor }) {
  const { decodeImage } = imageProcessor;
  const events = [];
  imageProcessor.decodeImage = async (uri) => {
    events.push('decode');
    return { ...(await decodeImage(uri)), release: () => events.push('release') };
  };
  return events;
}
