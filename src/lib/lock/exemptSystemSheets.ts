import type { Services } from '@/services';

import type { AppLock } from './appLock';

/** Returns `services` with every method that opens a system sheet exempted from the app lock. */
export function exemptSystemSheets(services: Services, { runSystemSheet }: AppLock): Services {
  const { billing, documentPicker, photoLibrary, photoPicker, reminders, sharing } = services;
  return {
    ...services,
    billing: {
      ...billing,
      buy: () => runSystemSheet(() => billing.buy()),
      restore: () => runSystemSheet(() => billing.restore()),
    },
    documentPicker: {
      ...documentPicker,
      pickFile: () => runSystemSheet(() => documentPicker.pickFile()),
    },
    photoLibrary: {
      ...photoLibrary,
      requestWritePermission: () => runSystemSheet(() => photoLibrary.requestWritePermission()),
    },
    photoPicker: {
      ...photoPicker,
      pickPhotos: (...parameters) => runSystemSheet(() => photoPicker.pickPhotos(...parameters)),
      requestCameraPermission: () => runSystemSheet(() => photoPicker.requestCameraPermission()),
      takePhoto: () => runSystemSheet(() => photoPicker.takePhoto()),
    },
    reminders: {
      ...reminders,
      requestPermission: () => runSystemSheet(() => reminders.requestPermission()),
    },
    sharing: {
      ...sharing,
      shareFile: (...parameters) => runSystemSheet(() => sharing.shareFile(...parameters)),
    },
  };
}
