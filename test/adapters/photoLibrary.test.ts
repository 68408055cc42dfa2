import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { nativePhotoLibrary } from '@/services/native/photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

function setPlatform(name, version) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => requestPermissionsAsync.mockReset().mockResolvedValue({ granted: false }));

describe.each([
  ['ios', '18.0'],
  ['android', 24],
  ['android', 29],
])('requestWritePermission on %s %s', (name, version) => {
  beforeEach(() => setPlatform(name, version));

  it('requests write-only access', async () => {
    await nativePhotoLibrary.requestWritePermission();
    expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
  });

  it.each([true, false])('resolves to granted: %s', async (granted) => {
    requestPermissionsAsync.mockResolvedValue({ granted });
    expect(await nativePhotoLibrary.requestWritePermission()).toBe(granted);
  });
});

describe.each([30, 32, 33, 36])('requestWritePermission on android %i', (version) => {
  it('resolves to true without a prompt', async () => {
    setPlatform('android', version);

    expect(await nativePhotoLibrary.requestWritePermission()).toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('saveImage', () => {
  it('passes no album, which would need read access', async () => {
    await nativePhotoLibrary.saveImage('file:///cache/keepsake.jpg');
    expect(Asset.create.mock.calls).toEqual([['file:///cache/keepsake.jpg']]);
  });
});
