import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../photoLibrary';

const WRITE_ONLY = true;
const ANDROID_11_API_LEVEL = 30;

export const nativePhotoLibrary: PhotoLibrary = {
  async requestWritePermission() {
    // From Android 11, `Asset.create` inserts through MediaStore, which needs no permission. The
    // package would still prompt for WRITE_EXTERNAL_STORAGE on Android 11 and 12.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    return (await requestPermissionsAsync(WRITE_ONLY)).granted;
  },

  async saveImage(uri) {
    await Asset.create(uri);
  },
};
