import { parse } from 'exifr';

import type { PhotoPicker, PickedPhoto } from '@/services/photoPicker';
import type { Size } from '@/types/common';

import { chooseFiles } from './chooseFiles';
import { getDevOption } from './devOptions';
import { writeCacheFile } from './fileStore';

/** Reads the header without decoding. Like iOS, it reports 0 x 0 for an unreadable file. */
async function readImageSize(file: File): Promise<Size> {
  const image = new Image();
  await new Promise((resolve) => {
    image.onload = image.onerror = resolve;
    image.src = URL.createObjectURL(file);
  });
  URL.revokeObjectURL(image.src);
  return { width: image.naturalWidth, height: image.naturalHeight };
}

/** The date tags as unparsed text, under the names that the phones use. */
async function readExifDates(file: File): Promise<PickedPhoto['exif']> {
  const tags = await parse(file, {
    pick: ['DateTimeOriginal', 'CreateDate', 'ModifyDate'],
    reviveValues: false,
  }).catch(() => undefined);
  if (!tags) return null;
  return {
    DateTimeOriginal: tags.DateTimeOriginal,
    DateTimeDigitized: tags.CreateDate,
    DateTime: tags.ModifyDate,
  };
}

async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  const [uri, size, exif] = await Promise.all([
    writeCacheFile(file),
    readImageSize(file),
    readExifDates(file),
  ]);
  return { uri, fileName: file.name, ...size, exif };
}

async function choosePhotos(multiple: boolean): Promise<PickedPhoto[]> {
  if (getDevOption('picker') === 'rejects') throw new Error('Failed to read picked image');
  const pickedPhotos = [];
  for (const file of await chooseFiles({ accept: 'image/*', multiple })) {
    pickedPhotos.push(await toPickedPhoto(file));
  }
  return pickedPhotos;
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: () => choosePhotos(true),
  requestCameraPermission: async () => getDevOption('camera') === 'granted',
  takePhoto: () => choosePhotos(false),
  getPendingPhotos: async () => [],
};
