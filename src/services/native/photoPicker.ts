import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../photoPicker';

// With these options the picker copies files without decoding them. With any others, one corrupt
// file rejects the whole selection.
const COPY_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  exif: true,
};

function toPickedPhotos(result: ImagePickerResult): PickedPhoto[] {
  return (result.assets ?? []).map((asset) => ({
    // Android returns the original's URI for a file of unknown type. It must never be deleted.
    uri: asset.uri.startsWith('content:') ? '' : asset.uri,
    fileName: asset.fileName ?? null,
    width: asset.width,
    height: asset.height,
    exif: asset.exif ?? null,
  }));
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    const result = await launchImageLibraryAsync({
      ...COPY_OPTIONS,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      allowsMultipleSelection: true,
      selectionLimit: selectionLimit ?? 0,
    });
    return toPickedPhotos(result);
  },

  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  takePhoto: async () => toPickedPhotos(await launchCameraAsync(COPY_OPTIONS)),

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`${result.code}: ${result.message}`);
    return toPickedPhotos(result);
  },
};
