import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { createHttpAnalytics } from './analytics';
import { nativeAuthentication } from './authentication';
import { createNativeBilling } from './billing';
import { nativeDevice } from './device';
import { nativeDocumentPicker } from './documentPicker';
import { createNativeFileStore } from './fileStore';
import { nativeImageProcessor } from './imageProcessor';
import { nativePhotoLibrary } from './photoLibrary';
import { nativePhotoPicker } from './photoPicker';
import { nativePrinter } from './printer';
import { nativeReminders } from './reminders';
import { nativeSharing } from './sharing';
import { nativeViewCapture } from './viewCapture';
import { createNativeWidgets } from './widgets';

export function createNativeServices(): Services {
  const services = {
    analytics: createHttpAnalytics(process.env.EXPO_PUBLIC_ANALYTICS_URL),
    authentication: nativeAuthentication,
    billing: createNativeBilling(),
    device: nativeDevice,
    documentPicker: nativeDocumentPicker,
    fileStore: createNativeFileStore(),
    imageProcessor: nativeImageProcessor,
    keyValueStore: AsyncStorage,
    photoLibrary: nativePhotoLibrary,
    photoPicker: nativePhotoPicker,
    printer: nativePrinter,
    reminders: nativeReminders,
    sharing: nativeSharing,
    viewCapture: nativeViewCapture,
  };
  return { ...services, widgets: createNativeWidgets(services) };
}
