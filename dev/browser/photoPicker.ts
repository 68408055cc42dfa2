import type { PhotoPicker, PickedPhoto } from '@/services/photoPicker';

import { chooseFiles } from './chooseFiles';
import { getDevOption } from './devOptions';
import { writeCacheFile } from './fileStore';

async function toPickedPhoto(file: File): Promise<PickedPhoto> {
  const { width, height } = await createImageBitmap(file).catch(() => ({ width: 0, height: 0 }));
  return { uri: await writeCacheFile(file), fileName: file.name, width, height, exif: null };
}

async function choosePhotos(multiple: boolean): Promise<PickedPhoto[]> {
  if (getDevOption('picker') === 'rejects') throw new Error('Failed to read picked image');
  return Promise.all((await chooseFiles({ accept: 'image/*', multiple })).map(toPickedPhoto));
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: () => choosePhotos(true),
  requestCameraPermission: async () => getDevOption('camera') === 'granted',
  takePhoto: () => choosePhotos(false),
  getPendingPhotos: async () => [],
};
