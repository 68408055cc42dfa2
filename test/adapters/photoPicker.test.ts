import * as ImagePicker from 'expo-image-picker';

import { nativePhotoPicker } from '@/services/native/photoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };
const PICKED_PHOTO = {
  uri: 'file:///cache/ImagePicker/a.jpeg',
  fileName: '1000012345.jpg',
  width: 3000,
  height: 4000,
  exif: { DateTimeOriginal: '2026:11:05 12:00:00' },
};

const buildResult = (asset) => ({ canceled: false, assets: [{ type: 'image', ...asset }] });

beforeEach(() => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
});

describe('pickPhotos', () => {
  it('requests unlimited, unprocessed copies with EXIF', async () => {
    await nativePhotoPicker.pickPhotos();
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      allowsEditing: false,
      exif: true,
      preferredAssetRepresentationMode: 'current',
      allowsMultipleSelection: true,
      selectionLimit: 0,
    });
  });

  it('passes selectionLimit', async () => {
    await nativePhotoPicker.pickPhotos(3);
    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].selectionLimit).toBe(3);
  });

  it('resolves to an empty list on cancel', async () => {
    expect(await nativePhotoPicker.pickPhotos()).toEqual([]);
  });

  it('returns a corrupt file with its non-positive size', async () => {
    const asset = { uri: 'file:///cache/b.jpeg', width: -1, height: -1 };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult(asset));
    expect(await nativePhotoPicker.pickPhotos()).toEqual([
      { ...asset, fileName: null, exif: null },
    ]);
  });

  it('omits the URI of an original that Android did not copy', async () => {
    const asset = { type: null, uri: 'content://documents/7', width: 0, height: 0 };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult(asset));
    expect(await nativePhotoPicker.pickPhotos()).toMatchObject([{ uri: '' }]);
  });
});

describe('the camera', () => {
  it.each([true, false])('reports granted: %p', async (granted) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    expect(await nativePhotoPicker.requestCameraPermission()).toBe(granted);
  });

  it('returns the photo', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(buildResult(PICKED_PHOTO));
    expect(await nativePhotoPicker.takePhoto()).toEqual([PICKED_PHOTO]);
  });
});

describe('getPendingPhotos', () => {
  it('resolves to an empty list without a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    expect(await nativePhotoPicker.getPendingPhotos()).toEqual([]);
  });

  it('returns the pending photos', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildResult(PICKED_PHOTO));
    expect(await nativePhotoPicker.getPendingPhotos()).toEqual([PICKED_PHOTO]);
  });

  it('rejects for an error result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });
    await expect(nativePhotoPicker.getPendingPhotos()).rejects.toThrow('ERR_READ: Failed');
  });
});
