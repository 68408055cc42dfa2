import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

import { createFakeAnalytics } from '../fakes/analytics';
import { createFakeWidgets } from '../fakes/widgets';
import { browserAuthentication } from './authentication';
import { createBrowserBilling } from './billing';
import { chooseFiles } from './chooseFiles';
import { browserDevice } from './device';
import { getDevOption } from './devOptions';
import { browserFileStore, downloadFile, writeCacheFile } from './fileStore';
import { browserImageProcessor } from './imageProcessor';
import { browserPhotoPicker } from './photoPicker';
import { browserPrinter } from './printer';
import { createBrowserReminders } from './reminders';
import { browserViewCapture } from './viewCapture';

export function createBrowserServices(): Services {
  return {
    analytics: createFakeAnalytics(),
    authentication: browserAuthentication,
    billing: createBrowserBilling(),
    device: browserDevice,
    documentPicker: {
      async pickFile() {
        const [file] = await chooseFiles({ accept: '', multiple: false });
        return file ? writeCacheFile(file) : null;
      },
    },
    fileStore: browserFileStore,
    imageProcessor: browserImageProcessor,
    keyValueStore: AsyncStorage,
    photoLibrary: {
      requestWritePermission: async () => getDevOption('photoLibrary') === 'granted',
      saveImage: downloadFile,
    },
    photoPicker: browserPhotoPicker,
    printer: browserPrinter,
    reminders: createBrowserReminders(),
    sharing: { shareFile: downloadFile },
    viewCapture: browserViewCapture,
    widgets: createFakeWidgets(),
  };
}
