import { randomUUID } from 'node:crypto';

import { createFakeAnalytics } from '../../dev/fakes/analytics';
import { createFakeReminders } from '../../dev/fakes/reminders';
import { createFakeWidgets } from '../../dev/fakes/widgets';
import { createFakeBilling } from '../fakes/billing';
import { createFakeFileStore } from '../fakes/fileStore';
import { createFakeImageProcessor } from '../fakes/imageProcessor';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { createFakeAuthentication } from '../fakes/authentication';
import { createFakePrinter } from '../fakes/printer';
import { createJpeg } from './images';

/** One simulated phone. Pass the same object to a second launch to simulate a restart. */
export function createTestServices({ fileStore = createFakeFileStore(), ...overrides } = {}) {
  return {
    analytics: createFakeAnalytics(),
    authentication: createFakeAuthentication(),
    billing: createFakeBilling(),
    device: {
      createId: () => randomUUID(),
      getLocalePreferences: () => ({
        units: 'imperial',
        firstDayOfWeek: 0,
        uses24HourClock: false,
      }),
      getAssetUri: async () => fileStore.writeCacheFile(await createJpeg()),
      setAppearance: jest.fn(),
      playPressHaptic: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    documentPicker: { pickFile: jest.fn(async () => null) },
    fileStore,
    imageProcessor: createFakeImageProcessor(fileStore),
    keyValueStore: createFakeKeyValueStore(),
    photoLibrary: {
      requestWritePermission: jest.fn(async () => true),
      saveImage: jest.fn(async () => {}),
    },
    photoPicker: {
      pickPhotos: jest.fn(async () => []),
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => []),
      getPendingPhotos: jest.fn(async () => []),
    },
    printer: createFakePrinter(fileStore),
    reminders: createFakeReminders(),
    sharing: { shareFile: jest.fn(async () => {}) },
    viewCapture: { captureView: jest.fn(async () => fileStore.writeCacheFile(await createJpeg())) },
    widgets: createFakeWidgets(),
    ...overrides,
  };
}
