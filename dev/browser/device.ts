import { Asset } from 'expo-asset';

import type { Device } from '@/services/device';

import { setDevOption } from './devOptions';

export const browserDevice: Device = {
  createId: () => crypto.randomUUID(),

  getLocalePreferences: () =>
    navigator.language.startsWith('en-US')
      ? { units: 'imperial', firstDayOfWeek: 0, uses24HourClock: false }
      : { units: 'metric', firstDayOfWeek: 1, uses24HourClock: true },

  getAssetUri: async (assetModule) => Asset.fromModule(assetModule).uri,

  setAppearance(appearance) {
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },

  playPressHaptic() {},

  /** Acts as if the user granted every permission and came back to the app. */
  openSystemSettings() {
    for (const name of ['camera', 'photoLibrary', 'notifications']) setDevOption(name, 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
