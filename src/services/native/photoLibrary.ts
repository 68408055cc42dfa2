import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photoLibrary';

const WRITE_ONLY = true;

export const nativePhotoLibrary: PhotoLibrary = {
  requestWritePermission: async () => (await requestPermissionsAsync(WRITE_ONLY)).granted,

  async saveImage(uri) {
    await Asset.create(uri);
  },
};
