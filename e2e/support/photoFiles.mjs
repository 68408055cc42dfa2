import { Buffer } from 'node:buffer';
import sharp from 'sharp';

const SAMPLE_COUNT = 10;
const MILLISECONDS_PER_DAY = 86_400_000;

export function createFile(name, contents) {
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(contents) };
}

export function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** A sample photo for the file chooser. Each `index` gives different bytes. */
export async function createPhotoFile(index, captureDate) {
  const sampleNumber = String((index % SAMPLE_COUNT) + 1).padStart(2, '0');
  const dateTags = captureDate && {
    DateTimeOriginal: `${captureDate.replaceAll('-', ':')} 12:00:00`,
  };
  const buffer = await sharp(`dev/samples/photo-${sampleNumber}.jpg`)
    .withExif({ IFD0: { ImageDescription: `Photo ${index}` }, IFD2: { ...dateTags } })
    .toBuffer();
  return createFile(`IMG_${4100 + index}.jpg`, buffer);
}

export function truncateFile({ name, buffer }) {
  return createFile(name, buffer.subarray(0, buffer.length / 2));
}
